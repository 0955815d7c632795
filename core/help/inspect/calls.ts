import { SCRIPT_FILE_NAME } from '../diagnostics';
import { findNearName } from '../nearName';
import { getLineTokens, hasText } from '../source';
import type { Finding, RuleContext } from '../types';

const CALL_SITE = /(?:called|passed) in (\S+) on line (\d+)/;
const OUTPUT_START = /(?:output started at|sent from) ([^\s:]+)(?::| on line )(\d+)/;

function findLocation(pattern: RegExp, message: string): Finding | null {
  const [, file, line] = pattern.exec(message) ?? [];
  return file === SCRIPT_FILE_NAME ? { line: Number(line) } : null;
}

/** PHP reports a bad argument at the function's declaration. The line to fix is the call. */
export function findCallSite({ diagnostic }: RuleContext): Finding {
  return findLocation(CALL_SITE, diagnostic.message) ?? {};
}

/** Finds a call to one of `functionNames` whose arguments extend to the reported line. */
export function findMultilineCall(
  { source, line }: RuleContext,
  ...functionNames: string[]
): Finding | null {
  const call = getLineTokens(source, line)
    .map(token => token.opener?.previous)
    .find(token => hasText(token, ...functionNames));
  return call ? { line: call.line, values: { origin: call.text } } : null;
}

export function findOutputStart({ diagnostic }: RuleContext): Finding | null {
  return findLocation(OUTPUT_START, diagnostic.message);
}

/** Finds a method such as `_construct` or `constructor`, which PHP never calls by itself. */
export function findMisspeltConstructor({ source }: RuleContext): Finding | null {
  const method = source.tokens.find(
    ({ text, previous }) => hasText(previous, 'function') && isMisspeltConstructor(text),
  );
  return method ? { line: method.line, values: { method: method.text } } : null;
}

function isMisspeltConstructor(name: string): boolean {
  if (['construct', 'constructor', '__init__'].includes(name)) return true;
  return /^_+c/.test(name) && findNearName(name, ['__construct']) !== undefined;
}
