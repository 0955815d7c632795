export type EditorCommand =
  'undo' | 'redo' | 'indent' | 'outdent' | 'moveLeft' | 'moveRight' | 'moveUp' | 'moveDown';

export interface SymbolKey {
  /** What a screen reader says. */
  name: string;
  text: string;
  /** Makes the key a pair: the caret or the selection ends up between `text` and `closingText`. */
  closingText?: string;
}

/** The key bar's symbols, in display order. */
export const SYMBOL_KEYS: SymbolKey[] = [
  { name: 'PHP opening tag', text: '<?php ' },
  { name: 'Dollar sign', text: '$' },
  { name: 'Semicolon', text: ';' },
  { name: 'Curly braces', text: '{', closingText: '}' },
  { name: 'Object arrow', text: '->' },
  { name: 'Double arrow', text: '=>' },
  { name: 'Double quotes', text: '"', closingText: '"' },
  { name: 'Single quotes', text: "'", closingText: "'" },
  { name: 'Newline escape', text: '\\n' },
  { name: 'Round brackets', text: '(', closingText: ')' },
  { name: 'Square brackets', text: '[', closingText: ']' },
  { name: 'Equals sign', text: '=' },
  { name: 'Dot', text: '.' },
  { name: 'Comma', text: ',' },
  { name: 'Underscore', text: '_' },
  { name: 'Plus', text: '+' },
  { name: 'Minus', text: '-' },
  { name: 'Asterisk', text: '*' },
  { name: 'Slash', text: '/' },
  { name: 'Per cent sign', text: '%' },
  { name: 'Less than', text: '<' },
  { name: 'Greater than', text: '>' },
  { name: 'Identical to', text: '===' },
  { name: 'Exclamation mark', text: '!' },
  { name: 'Logical and', text: '&&' },
  { name: 'Logical or', text: '||' },
  { name: 'Question mark', text: '?' },
  { name: 'Colon', text: ':' },
  { name: 'Ampersand', text: '&' },
  { name: 'Vertical bar', text: '|' },
  { name: 'Backslash', text: '\\' },
  { name: 'Hash', text: '#' },
  { name: 'Echo tags', text: '<?= ', closingText: ' ?>' },
  { name: 'PHP closing tag', text: '?>' },
];

export function getKeyLabel({ text, closingText = '' }: SymbolKey): string {
  return text.trim() + closingText;
}
