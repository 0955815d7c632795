import { hasText } from '../source';
import type { Finding, RuleContext } from '../types';
import { getFunctionNames } from './names';

const HIGHER_ORDER_FUNCTIONS = [
  'array_map',
  'array_filter',
  'array_find',
  'array_reduce',
  'usort',
  'uasort',
  'uksort',
];

/** PHP reports the first line of the pipe. The line to fix is that of the arrow function. */
export function findUnparenthesizedPipeStep({ source }: RuleContext): Finding {
  const keyword = source.tokens.find(
    token => hasText(token, 'fn') && hasText(token.previous, '|>'),
  );
  return { line: keyword?.line };
}

/** Applies when the undefined constant `values.name` is a function used as a callback. */
export function findBareCallbackName({ source, line, values }: RuleContext): Finding | null {
  const name = source.tokens.find(token => token.line === line && token.text === values.name);
  if (!name || !getFunctionNames(source).includes(name.text)) return null;
  const isCallback =
    hasText(name.previous, '|>') || hasText(name.opener?.previous, ...HIGHER_ORDER_FUNCTIONS);
  return isCallback ? {} : null;
}
