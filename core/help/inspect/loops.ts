import { getDoBlock, hasText, type CodeToken, type Source } from '../source';
import type { Finding, RuleContext } from '../types';
import { getEnclosingFunctions } from './variables';

/** Finds a function's call to itself, on the reported line when PHP gave one. */
export function findRecursiveCall({
  source,
  line,
}: Pick<RuleContext, 'source' | 'line'>): Finding | null {
  const functions = getEnclosingFunctions(source);
  const call = source.tokens.find(token => {
    const functionName = functions.get(token)?.next;
    if (functionName?.kind !== 'name' || functionName === token) return false;
    const isReported = line === 0 || token.line === line || functionName.line === line;
    const isParentCall = hasText(token.previous?.previous, 'parent');
    return (
      isReported && !isParentCall && token.text === functionName.text && hasText(token.next, '(')
    );
  });
  return call ? { line: call.line, values: { name: call.text } } : null;
}

interface Loop {
  keyword: CodeToken;
  header: CodeToken[];
  body: CodeToken[];
}

const MAX_INSPECTED_LOOPS = 50;
const INCREMENTS = ['++', '+=', '*='];
const DECREMENTS = ['--', '-=', '/='];

/** The tokens from the bracket `opener` up to and including the one that closes it. */
function getBracketedTokens(opener: CodeToken | undefined): CodeToken[] {
  const tokens: CodeToken[] = [];
  for (let token = opener; token; token = token.next) {
    tokens.push(token);
    if (token.opener === opener && hasText(token, ')', '}')) break;
  }
  return tokens;
}

function readLoop(keyword: CodeToken): Loop {
  const header = getBracketedTokens(keyword.next);
  const bodyStart = getDoBlock(keyword) ?? header[header.length - 1]?.next;
  if (hasText(bodyStart, '{')) return { keyword, header, body: getBracketedTokens(bodyStart) };

  const body: CodeToken[] = [];
  for (let token = bodyStart; token && !hasText(token, ';'); token = token.next) body.push(token);
  return { keyword, header, body };
}

/** Whether nothing in `loop` leaves it or moves its condition towards false. */
function isLikelyInfinite({ header, body }: Loop): boolean {
  if (body.some(token => hasText(token, 'break', 'return', 'exit', 'die', 'throw'))) return false;
  const conditionAndStep = header.slice(header.findIndex(token => hasText(token, ';')) + 1);
  const comparison = conditionAndStep.find(token => hasText(token, '<', '<=', '>', '>='));
  const wrongSteps = hasText(comparison, '<', '<=') ? DECREMENTS : INCREMENTS;
  const conditionEnd = conditionAndStep.findIndex(token => hasText(token, ';'));
  const conditionTexts = new Set(conditionAndStep.slice(0, conditionEnd).map(token => token.text));
  return ![...conditionAndStep, ...body].some(({ kind, text, previous, next }) => {
    if (kind !== 'variable' || !conditionTexts.has(text)) return false;
    const operator = hasText(previous, '++', '--') ? previous : next;
    if (text === comparison?.previous?.text && hasText(operator, ...wrongSteps)) return false;
    return hasText(operator, '=', '.=', ...INCREMENTS, ...DECREMENTS);
  });
}

/** Finds the loop that most likely never terminated: the only loop, or the first likely infinite. */
export function findInfiniteLoop(source: Source): { line: number; hasEmptyBody: boolean } | null {
  const loops = source.tokens
    .filter(token => hasText(token, 'while', 'for'))
    .slice(0, MAX_INSPECTED_LOOPS)
    .map(readLoop);
  const loop = loops.length === 1 ? loops[0] : loops.find(isLikelyInfinite);
  return loop ? { line: loop.keyword.line, hasEmptyBody: loop.body.length === 0 } : null;
}
