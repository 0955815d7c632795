import { SCRIPT_FILE_NAME } from '../diagnostics';
import { getLineTokens, hasText } from '../source';
import type { Finding, RuleContext } from '../types';
import { getEnclosingFunctions } from './variables';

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

/** Applies when the reported line is outside any function, and below the start of the output. */
export function findOutputAbove(context: RuleContext): Finding | null {
  const { source, line } = context;
  const output = findOutputStart(context);
  if (!output?.line || output.line >= line) return null;
  const functions = getEnclosingFunctions(source);
  return getLineTokens(source, line).some(token => functions.get(token)) ? null : output;
}
