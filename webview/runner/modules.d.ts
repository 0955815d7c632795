/** The build loads PHP files as text. */
declare module '*.php' {
  const source: string;
  export default source;
}

/** The asyncify glue of @php-wasm/web-8-5, which the package's `exports` does not list. */
declare module '*/asyncify/php_8_5.js' {
  export const dependencyFilename: string;
  export const dependenciesTotalSize: number;
  export function init(environment: string, options: object): unknown;
}
