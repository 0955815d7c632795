import type { HttpResponse } from '../../core/runner/types';

/** One `name: value` line for each value in `headers`. */
export function formatHeaderLines(headers: HttpResponse['headers']): string[] {
  return Object.entries(headers).flatMap(([name, values]) =>
    values.map(value => `${name}: ${value}`),
  );
}
