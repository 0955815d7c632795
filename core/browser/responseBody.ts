import { getReasonPhrase, StatusCodes } from 'http-status-codes';
import type { HttpResponse, Workspace } from '../runner/types';
import { indentJson } from './json';

export interface TextBody {
  kind: 'html' | 'json' | 'invalidJson' | 'text';
  text: string;
}

export type ResponseBody = TextBody | { kind: 'none'; message: string };

const TEXT_MEDIA_TYPE = /^text\/|xml$|javascript$|urlencoded$|ndjson$/;

/** As in `404 Not Found`. */
export function formatStatus(status: number): string {
  return status in StatusCodes ? `${status} ${getReasonPhrase(status)}` : String(status);
}

/** Chooses how to show `response` from its Content-Type, which PHP defaults to HTML. */
export function classifyBody({ headers, body }: HttpResponse): ResponseBody {
  if (body.trim() === '') return { kind: 'none', message: 'This response has no body.' };

  const contentType = headers['content-type']?.at(-1) ?? 'text/html';
  const mediaType = contentType.replace(/;.*/, '').trim().toLowerCase();
  if (mediaType === 'text/html') return { kind: 'html', text: body };
  if (/[/+]json$/.test(mediaType)) {
    const text = indentJson(body);
    return text === null ? { kind: 'invalidJson', text: body } : { kind: 'json', text };
  }
  if (TEXT_MEDIA_TYPE.test(mediaType)) return { kind: 'text', text: body };
  return {
    kind: 'none',
    message: `This response is a file (${mediaType}) that can’t be shown here.`,
  };
}

/** The CSS files of `workspace` by URL path. */
export function listStylesheets({ files = {} }: Workspace = {}): Record<string, string> {
  return Object.fromEntries(
    Object.entries(files)
      .filter(([fileName]) => fileName.endsWith('.css'))
      .map(([fileName, css]) => [encodeURI(`/${fileName}`), css]),
  );
}
