import type { TestCase } from '../course/types';
import { getEnclosingFunctions } from '../help/inspect/variables';
import { hasText, parseSource, parseStatements, type CodeToken, type Source } from '../help/source';

const OUTPUT_NAMES = ['echo', 'print', 'printf', 'print_r', 'var_dump'];
const MEMBER_OPERATORS = ['->', '?->', '::'];
const VALUE_OPERATOR = /^(?:[-+*/%.]?=|[-+*/%.[]|[=!]==?|[<>]=?)$/;

/** The name tokens of the functions and methods that print, and never return or yield a value. */
function listPrintOnlyFunctions(source: Source): CodeToken[] {
  const printingFunctions = new Set<CodeToken>();
  const returningFunctions = new Set<CodeToken>();
  getEnclosingFunctions(source).forEach((keyword, token) => {
    if (!keyword) return;
    if (hasText(token, ...OUTPUT_NAMES)) printingFunctions.add(keyword);
    if (hasText(token, 'yield') || (hasText(token, 'return') && !hasText(token.next, ';'))) {
      returningFunctions.add(keyword);
    }
  });
  return Array.from(printingFunctions)
    .filter(keyword => !returningFunctions.has(keyword))
    .flatMap(({ next }) => (next?.kind === 'name' ? [next] : []));
}

/**
 * Whether `name` starts a call whose result is an operand or an argument. A bare `echo call();`
 * does not count, since its output is the same whether the function prints or returns.
 */
function isResultUsed(name: CodeToken, tokens: CodeToken[]): boolean {
  if (!hasText(name.next, '(') || hasText(name.previous, 'function', 'new')) return false;
  const callStart = hasText(name.previous, ...MEMBER_OPERATORS) ? name.previous?.previous : name;
  const callEnd = tokens.find(token => hasText(token, ')') && token.opener === name.next);
  const isFirstClassCallable = hasText(callEnd?.previous, '...');
  if (isFirstClassCallable) return false;
  const isArgument = hasText(name.opener, '(', '[') && hasText(callStart?.previous, '(', ',');
  const isOperand = [callStart?.previous, callEnd?.next].some(token =>
    VALUE_OPERATOR.test(token?.text ?? ''),
  );
  return isArgument || isOperand;
}

function isDeclaredOnce(name: CodeToken, source: Source): boolean {
  return !source.tokens.some(
    token => token !== name && token.text === name.text && hasText(token.previous, 'function'),
  );
}

/** Describes a function in `code` that prints its result where a call needs it returned, if any. */
export function describeMissingReturn(
  code: string,
  { callCode, afterCode = '' }: TestCase,
): string | null {
  const source = parseSource(code);
  // With `callCode`, the script's own output is not compared, so its calls do not matter.
  const callerTokens = [
    ...(callCode ? parseStatements(callCode) : source.tokens),
    ...parseStatements(afterCode),
  ];
  const name = listPrintOnlyFunctions(source).find(
    declaration =>
      isDeclaredOnce(declaration, source) &&
      callerTokens.some(
        token => token.text === declaration.text && isResultUsed(token, callerTokens),
      ),
  );
  return name
    ? `${name.text}() prints its answer, but the call needs it handed back with return.`
    : null;
}
