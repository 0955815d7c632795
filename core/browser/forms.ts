import { URLSearchParams } from 'whatwg-url-minimum';
import type { HttpRequest } from '../runner/types';
import type { FormSubmission } from './messages';

export function encodeForm(fields: [name: string, value: string][]): string {
  return new URLSearchParams(fields).toString();
}

/** `actionPath` is the resolved action. A GET form replaces its query string. */
export function buildFormRequest(
  { method, fields, uploads }: FormSubmission,
  actionPath: string,
): HttpRequest {
  if (method === 'POST') return { method, path: actionPath, form: fields, uploads };
  const pathname = actionPath.replace(/\?.*/, '');
  return { method, path: fields.length > 0 ? `${pathname}?${encodeForm(fields)}` : pathname };
}

/** The decoded fields of the query string in `path`. */
export function listQueryFields(path: string): [name: string, value: string][] {
  const fields: [string, string][] = [];
  const query = new URLSearchParams(path.replace(/^[^?]*/, ''));
  query.forEach((value, name) => fields.push([name, value]));
  return fields;
}
