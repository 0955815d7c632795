const WEEKDAY = '(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun)[a-z]*';
const MONTH = '(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*';

const VOLATILE_PATTERNS: [pattern: RegExp, mask: string][] = [
  [/\$2y\$\d\d\$[./\\A-Za-z\d]+/g, '<password hash>'],
  [new RegExp(`(?:${WEEKDAY},? )?\\d{1,2}[ -]${MONTH}[ -]\\d{4}`, 'g'), '<date>'],
  [/\d{4}-\d\d-\d\d/g, '<date>'],
  [/\d\d:\d\d(?::\d\d)?/g, '<time>'],
  // Session ids, tokens, digests and Unix timestamps.
  [/[\da-f]{8,}/g, '<hex>'],
  // Both count down from the clock, so they change when a second ticks over.
  [/(?<=Max-Age=|retry-after: )[1-9]\d*/g, '<seconds>'],
];

/** Replaces the values that differ from one run of the same code to the next. */
export function maskVolatileValues(text: string): string {
  return VOLATILE_PATTERNS.reduce((masked, [pattern, mask]) => masked.replace(pattern, mask), text);
}
