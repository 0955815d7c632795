/** Returns undefined, which no JSON text denotes, when `text` is not valid JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** True for a JSON object or array. */
export function isJsonContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Reads a dotted `path` such as `data.0.id`. */
export function getJsonValue(data: unknown, path: string): unknown {
  return path
    .split('.')
    .reduce((value, key) => (isJsonContainer(value) ? value[key] : undefined), data);
}
