import { toUint8Array } from 'js-base64';
import { SITE_HOST, SITE_ORIGIN } from '../../core/runner/site';
import type { HttpRequest } from '../../core/runner/types';
import { validateBodySize } from '../../core/runner/validateJob';
import type { EncodedRequest } from './workerProtocol';

function quoteParameter(value: string): string {
  return `"${value.replace(/["\r\n]/g, encodeURIComponent)}"`;
}

/** Node's FormData drops an empty file name, by which PHP recognizes UPLOAD_ERR_NO_FILE. */
function createMultipartBody({ form = [], uploads = [] }: HttpRequest): Blob {
  const boundary = `boundary${crypto.getRandomValues(new Uint32Array(4)).join('')}`;
  const startPart = (name: string) =>
    `--${boundary}\r\nContent-Disposition: form-data; name=${quoteParameter(name)}`;
  const fieldParts = form.map(([name, value]) => `${startPart(name)}\r\n\r\n${value}\r\n`);
  const fileParts = uploads.flatMap(({ field, fileName, contentType, base64 }) => [
    `${startPart(field)}; filename=${quoteParameter(fileName)}\r\n`,
    `Content-Type: ${contentType || 'application/octet-stream'}\r\n\r\n`,
    toUint8Array(base64),
    '\r\n',
  ]);
  return new Blob([...fieldParts, ...fileParts, `--${boundary}--\r\n`], {
    type: `multipart/form-data; boundary=${boundary}`,
  });
}

function createBody(request: HttpRequest): BodyInit | undefined {
  if (request.uploads) return createMultipartBody(request);
  return request.form ? new URLSearchParams(request.form) : request.body || undefined;
}

/** Encodes the path, headers and body of `request` as a browser would. */
export async function encodeRequest(request: HttpRequest): Promise<EncodedRequest> {
  const encoder = new Response(createBody(request));
  const contentType = encoder.headers.get('content-type');
  const body = new Uint8Array(await encoder.arrayBuffer());
  validateBodySize(body.length);

  const headers: Record<string, string> = { host: SITE_HOST };
  for (const [name, value] of Object.entries(request.headers ?? {})) {
    headers[name.trim().toLowerCase()] = value.trim();
  }
  // A multipart type must name the boundary that the encoder chose.
  if (contentType && (request.uploads || !headers['content-type'])) {
    headers['content-type'] = contentType.replace(/;charset=UTF-8$/, '');
  }
  delete headers['content-length'];
  if (contentType) headers['content-length'] = String(body.length);

  const url = new URL(SITE_ORIGIN + request.path).href;
  return { method: request.method.trim().toUpperCase(), url, headers, body };
}
