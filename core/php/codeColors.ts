/** Code is dark in both themes. The app's code blocks and the editor page share these colours. */
export const codeColors = {
  background: '#0A0D14',
  panel: '#11151F',
  key: '#1B1F2A',
  border: '#2A2F3A',
  muted: '#94A3B8',
  accent: '#34D399',
  error: '#F87171',
  text: '#D4D4D4',
  keyword: '#569CD6',
  string: '#CE9178',
  variable: '#9CDCFE',
  number: '#B5CEA8',
  call: '#DCDCAA',
  comment: '#6A9955',
} as const;
