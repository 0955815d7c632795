import { URL } from 'whatwg-url-minimum';
import { SITE_HOST, SITE_ORIGIN } from '../runner/site';

const LEADING_HOST = /^(localhost|www\.[\w.-]+|[\w.-]+\.(com|org|net|io|uk|test))(:\d+)?([/?#]|$)/i;

export interface SiteLocation {
  /** Path and query string, percent-encoded. */
  path: string;
  /** The text after `#`, or null if the URL has no `#`. */
  fragment: string | null;
}

/** Resolves `href` against `basePath`. Returns null if it is malformed or leaves localhost. */
export function resolveHref(href: string, basePath: string): SiteLocation | null {
  const url = URL.parse(href, SITE_ORIGIN + basePath);
  if (url?.hostname !== SITE_HOST || !/^https?:$/.test(url.protocol)) return null;
  return {
    path: url.pathname + url.search,
    fragment: url.href.includes('#') ? url.hash.slice(1) : null,
  };
}

/** Resolves typed `address`, whose scheme, host and leading slash are optional. */
export function resolveAddress(address: string, currentPath: string): SiteLocation | null {
  const text = address.trim();
  if (LEADING_HOST.test(text)) return resolveHref(`http://${text}`, '/');
  return resolveHref(text, /^[?#]/.test(text) ? currentPath : '/');
}

export function formatAddress({ path, fragment }: SiteLocation): string {
  return SITE_HOST + path + (fragment ? `#${fragment}` : '');
}
