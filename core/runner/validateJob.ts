import { formatNumber } from '../format';
import {
  MAX_CODE_CHARACTERS,
  MAX_REQUEST_BODY_BYTES,
  MAX_REQUEST_HEAD_CHARACTERS,
  MAX_STDIN_CHARACTERS,
  toMegabytes,
} from './limits';
import { RunnerError } from './runnerError';
import type { HttpRequest, ScriptOptions } from './types';

/** RFC 9110's token, the syntax of methods and header names. */
const HTTP_TOKEN = /^[\w!#$%&'*+.^`|~-]+$/;

function refuseJob(message: string): never {
  throw new RunnerError('refused', message);
}

function validateLength(subject: string, text: string, maxLength: number): void {
  if (text.length > maxLength) {
    refuseJob(`${subject} can hold up to ${formatNumber(maxLength)} characters.`);
  }
}

export function validateBodySize(byteCount: number): void {
  if (byteCount > MAX_REQUEST_BODY_BYTES) {
    refuseJob(
      `This request is too large. With its files, it can hold up to ${toMegabytes(MAX_REQUEST_BODY_BYTES)} MB.`,
    );
  }
}

/** Throws a RunnerError with the reason 'refused' if `code` or stdin is over its limit. */
export function validateScript(code: string, options: ScriptOptions = {}): void {
  validateLength('This code is too long to run. A script', code, MAX_CODE_CHARACTERS);
  validateLength('The input is too long. It', options.stdin ?? '', MAX_STDIN_CHARACTERS);
}

/** Throws a RunnerError with the reason 'refused' if `request` is malformed or over a limit. */
export function validateRequest(code: string, request: HttpRequest): void {
  validateScript(code);
  const { method, path, body = '', form = [], uploads = [] } = request;
  const headers = Object.entries(request.headers ?? {});
  validateLength(
    'The address and headers are too long. Together they',
    [method, path, ...headers.flat()].join(''),
    MAX_REQUEST_HEAD_CHARACTERS,
  );
  if (!HTTP_TOKEN.test(method.trim())) refuseJob('A method is one word, such as GET or POST.');
  if (!path.startsWith('/')) refuseJob('A path starts with a slash, as in /about.');
  for (const [name, value] of headers) {
    if (!HTTP_TOKEN.test(name.trim())) refuseJob(`“${name}” is not a valid header name.`);
    if (/[\r\n\0]/.test(value.trim())) refuseJob(`The ${name} header must be one line of text.`);
  }

  // A lower bound of the encoded size, so that a huge body is refused before it is copied.
  const uploadBytes = uploads.reduce((total, upload) => total + (upload.base64.length * 3) / 4, 0);
  validateBodySize(body.length + form.flat().join('').length + uploadBytes);
}
