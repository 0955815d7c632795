import type { HttpExchange, HttpRequest } from '../runner/types';
import { resolveHref } from './addresses';

export const MAX_REDIRECTS = 10;

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export interface Redirect {
  /** The value of the Location header. */
  location: string;
  /** Null if `location` leaves localhost. */
  request: HttpRequest | null;
  fragment: string | null;
}

/** The method rules of the Fetch standard's HTTP-redirect fetch. */
function shouldSwitchToGet(method: string, status: number): boolean {
  if (status === 303) return method !== 'GET' && method !== 'HEAD';
  return method === 'POST' && (status === 301 || status === 302);
}

function convertToGet({ path, headers }: HttpRequest): HttpRequest {
  const keptHeaders = Object.entries(headers ?? {}).filter(([name]) => !/^content-/i.test(name));
  if (keptHeaders.length === 0) return { method: 'GET', path };
  return { method: 'GET', path, headers: Object.fromEntries(keptHeaders) };
}

/** Returns null if `response` is not a redirect. */
export function findRedirect({
  request,
  response,
}: Pick<HttpExchange, 'request' | 'response'>): Redirect | null {
  const location = response.headers.location?.[0];
  if (!location || !REDIRECT_STATUSES.includes(response.status)) return null;

  const target = resolveHref(location, request.path);
  if (!target) return { location, request: null, fragment: null };

  const repeatedRequest = { ...request, path: target.path };
  const isGet = shouldSwitchToGet(request.method, response.status);
  return {
    location,
    request: isGet ? convertToGet(repeatedRequest) : repeatedRequest,
    fragment: target.fragment,
  };
}
