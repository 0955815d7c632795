import { toUint8Array } from 'js-base64';
import type { HttpRequest } from '../../core/runner/types';
import { validateBodySize } from '../../core/runner/validateJob';
import type { EncodedRequest } from './workerProtocol';

/** Browsers treat localhost as a secure context, so Secure cookies work on it. */
const SITE_ORIGIN = 'http://localhost';

function createBody({ body, form, uploads }: HttpRequest): BodyInit | undefined {
  if (!uploads) return form ? new URLSearchParams(form) : body || undefined;

  const formData = new FormData();
  for (const [name, value] of form ?? []) formData.append(name, value);
  for (const { field, fileName, contentType, base64 } of uploads) {
    const bytes = toUint8Array(base64);
    formData.append(field, new Blob([bytes], { type: contentType }), fileName);
  }
  return formData;
}

/** Encodes the path, headers and body of `request` as a browser would. */
export async function encodeRequest(request: HttpRequest): Promise<EncodedRequest> {
  const encoder = new Response(createBody(request));
  const contentType = encoder.headers.get('content-type');
  const body = new Uint8Array(await encoder.arrayBuffer());
  validateBodySize(body.length);

  const headers: Record<string, string> = { host: new URL(SITE_ORIGIN).host };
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
