import { formatNumber } from '../format';

const WARNING_PATTERN = /^(Warning|Notice|Deprecated): /;

/** Shows each of PHP's warnings once, with a count. Lines that the script wrote itself all stay. */
export function collapseRepeatedWarnings(stderr: string): string {
  const lines: string[] = [];
  const countsByWarning = new Map<string, number>();
  for (const line of stderr.split('\n')) {
    const previousCount = countsByWarning.get(line) ?? 0;
    if (previousCount === 0) lines.push(line);
    if (WARNING_PATTERN.test(line)) countsByWarning.set(line, previousCount + 1);
  }
  return lines
    .map(line => {
      const count = countsByWarning.get(line) ?? 1;
      return count > 1 ? `${line} (${formatNumber(count)} times)` : line;
    })
    .join('\n');
}
