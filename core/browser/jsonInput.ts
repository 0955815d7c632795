import { parseJson } from '../grading/json';

const STRAIGHT_STRING = /"(?:[^"\\\n]|\\.)*"/g;
const STRING_OR_SPACE = /("(?:[^"\\]|\\.)*")|[“”„]((?:[^"“”\\]|\\.)*)["“”]|[^\S\r\n]/g;

/** Each pattern is tested against the text with every complete string replaced by `0`. */
const JSON_MISTAKES: [pattern: RegExp, advice: string][] = [
  [
    /^[\w%[\]]+=/,
    'For form fields, add the header Content-Type: application/x-www-form-urlencoded.',
  ],
  [/"/, 'A double quote is not closed.'],
  [/['‘’]/, 'Use double quotes, not single ones.'],
  [/,\s*[}\]]/, 'Remove the comma after the last item.'],
  [/=/, 'Put a colon between a name and its value.'],
  [/[{,]\s*[a-z_]\w*\s*:/i, 'Put each name in double quotes.'],
  [
    /\b(?!(true|false|null)\b)[a-zA-Z]/,
    'Put text in double quotes. Only numbers, true, false and null go without.',
  ],
  [/[\w}\]]\s+[\w{[]/, 'A comma or a colon is missing between two items.'],
];

/** Straightens the curly quotes that delimit strings in `text`, and its no-break spaces. */
export function repairJson(text: string): string {
  if (parseJson(text) !== undefined) return text;
  const repairedText = text.replace(
    STRING_OR_SPACE,
    (_, straightString?: string, curlyContent?: string) =>
      straightString ?? (curlyContent === undefined ? ' ' : `"${curlyContent}"`),
  );
  if (parseJson(repairedText) !== undefined) return repairedText;
  // Covers a string that opens with a straight quote and closes with a curly one.
  return text.replace(/[“”„]/g, '"');
}

/** Returns a message for the learner, or null if `text` is valid JSON. */
export function findJsonMistake(text: string): string | null {
  if (parseJson(text) !== undefined) return null;
  const structure = text.replace(STRAIGHT_STRING, '0');
  const advice = JSON_MISTAKES.find(([pattern]) => pattern.test(structure))?.[1];
  return `This isn’t valid JSON. ${advice ?? 'Check its brackets, colons and commas.'}`;
}
