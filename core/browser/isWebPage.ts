import { tokenizePhp, type PhpToken } from '../php/tokenize';

const REQUEST_VARIABLE = /^\$_(GET|POST|FILES|COOKIE|SESSION|REQUEST)\b/;
const REQUEST_STRING = /^['"](php:\/\/input|REQUEST_(METHOD|URI)|QUERY_STRING|HTTP_[A-Z_]+)['"]$/;
const HTTP_FUNCTION =
  /^(header|setcookie|setrawcookie|session_start|http_response_code|getallheaders)$/i;
const MEMBER_OR_DECLARATION_PREFIX = /^(->|\?->|::|function|new)$/i;
const OUTPUT_KEYWORD = /^(echo|print|<\?=)$/i;
const HTML_TAG =
  /<(!doctype html|html|body|main|div|h[1-6]|p|br|ul|ol|li|table|form|input|button|a|img|style)[\s/>]/i;

function isFunctionCall(tokens: PhpToken[], index: number): boolean {
  const previousText = tokens[index - 1]?.text ?? '';
  return tokens[index + 1]?.text === '(' && !MEMBER_OR_DECLARATION_PREFIX.test(previousText);
}

function isStdinToken({ kind, text }: PhpToken, index: number, tokens: PhpToken[]): boolean {
  if (kind === 'string') return text.includes('php://stdin');
  if (kind !== 'name') return false;
  return /^\\?STDIN$/.test(text) || (/^\\?readline$/i.test(text) && isFunctionCall(tokens, index));
}

function isWebToken({ kind, text }: PhpToken, index: number, tokens: PhpToken[]): boolean {
  switch (kind) {
    case 'html':
      return HTML_TAG.test(text);
    case 'variable':
      return REQUEST_VARIABLE.test(text);
    case 'name':
      return HTTP_FUNCTION.test(text.replace(/^\\/, '')) && isFunctionCall(tokens, index);
    case 'string': {
      const isPrinted = OUTPUT_KEYWORD.test(tokens[index - 1]?.text ?? '');
      return REQUEST_STRING.test(text) || (isPrinted && HTML_TAG.test(text));
    }
    default:
      return false;
  }
}

/** True if `code` reads a request, sets headers or prints HTML, and does not read stdin. */
export function isWebPage(code: string): boolean {
  const tokens = tokenizePhp(code).filter(
    ({ kind }) => kind !== 'whitespace' && kind !== 'comment',
  );
  return tokens.some(isWebToken) && !tokens.some(isStdinToken);
}
