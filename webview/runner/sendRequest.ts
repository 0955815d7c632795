import { CookieJar } from 'tough-cookie';
import type {
  HttpExchange,
  HttpRequest,
  HttpResponse,
  RequestOptions,
} from '../../core/runner/types';
import { encodeRequest } from './encodeRequest';
import type { JobOutcome } from './phpWorker';
import type { RequestJob } from './workerProtocol';

function parseResponse({ headersJson, result }: JobOutcome): HttpResponse {
  // The script was stopped before PHP sent its headers.
  if (!headersJson) return { status: 500, headers: {}, body: result.stdout };

  // The SAPI escapes quotes and backslashes, but not a header's control characters.
  const validJson = headersJson.replace(/(?!\n)\p{Cc}/gu, text =>
    JSON.stringify(text).slice(1, -1),
  );
  const head = JSON.parse(validJson) as { status: number; headers: string[] };
  const headers = new Map<string, string[]>();
  for (const line of head.headers) {
    const colonIndex = line.indexOf(':');
    if (colonIndex < 1) continue;
    const name = line.slice(0, colonIndex).trim().toLowerCase();
    headers.set(name, [...(headers.get(name) ?? []), line.slice(colonIndex + 1).trim()]);
  }
  return { status: head.status, headers: Object.fromEntries(headers), body: result.stdout };
}

function storeCookies(cookieJar: CookieJar, response: HttpResponse, url: string): void {
  for (const header of response.headers['set-cookie'] ?? []) {
    const cookie = cookieJar.setCookieSync(header, url, { ignoreError: true });
    // tough-cookie counts Max-Age from a cookie's last use; browsers count from its arrival.
    if (typeof cookie?.maxAge === 'number') {
      cookie.expires = cookie.expiryDate(new Date()) ?? null;
      cookie.maxAge = null;
    }
  }
}

/** Emulates a browser for one `request`: encodes it, and sends and stores cookies. */
export async function sendRequest(
  executeJob: (job: RequestJob) => Promise<JobOutcome>,
  code: string,
  request: HttpRequest,
  { workspace, visit }: RequestOptions,
): Promise<HttpExchange> {
  const cookieJar = visit?.cookieJar ? CookieJar.fromJSON(visit.cookieJar) : new CookieJar();
  const encodedRequest = await encodeRequest(request);
  const { url, headers } = encodedRequest;
  const cookieHeader = [headers.cookie, cookieJar.getCookieStringSync(url)]
    .filter(Boolean)
    .join('; ');
  if (cookieHeader) headers.cookie = cookieHeader;

  const fileSnapshot = visit?.fileSnapshot ?? '';
  const outcome = await executeJob({
    mode: 'request',
    code,
    workspace,
    request: encodedRequest,
    fileSnapshot,
  });
  const response = parseResponse(outcome);
  storeCookies(cookieJar, response, url);

  return {
    request,
    response,
    result: outcome.result,
    cookieHeader,
    cookies: cookieJar
      .getCookiesSync(url, { allPaths: true })
      .map(cookie => ({ name: cookie.key, value: cookie.value })),
    visit: {
      fileSnapshot: outcome.fileSnapshot ?? fileSnapshot,
      cookieJar: JSON.stringify(cookieJar),
    },
  };
}
