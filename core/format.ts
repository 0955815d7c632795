export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

/** `noun` must take a regular plural: "1 lesson", "1,200 lessons". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
