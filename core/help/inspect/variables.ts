import { PHP_SUPERGLOBALS } from '../../php/builtinNames';
import { findNearName } from '../nearName';
import {
  findLastToken,
  getLineTokens,
  getPresetVariables,
  hasText,
  type CodeToken,
  type Source,
} from '../source';
import type { Finding, RuleContext } from '../types';

const MODIFIERS = ['public', 'private', 'protected', 'readonly', 'var'];

export function getVariableNames(source: Source): string[] {
  const variables = [
    ...getPresetVariables(source),
    ...source.rawTokens.filter(token => token.kind === 'variable'),
  ];
  return [...variables.map(token => token.text), ...PHP_SUPERGLOBALS];
}

/** Whether `token` is the `get` or `set` that starts a hook in the braces after a property. */
function isHookName(token: CodeToken): boolean {
  if (!hasText(token, 'get', 'set') || !hasText(token.previous, '{', '}', ';')) return false;
  let property = token.opener?.previous;
  while (property && property.kind !== 'variable' && !hasText(property, ')', '{', '}', ';')) {
    property = property.previous;
  }
  return property?.kind === 'variable';
}

/** Maps each token in a function or property hook to its `function`, `get` or `set` keyword. */
export function getEnclosingFunctions(source: Source): Map<CodeToken, CodeToken | undefined> {
  const functions = new Map<CodeToken, CodeToken | undefined>();
  let header: CodeToken | undefined;
  for (const token of source.tokens) {
    if (hasText(token, 'function') || isHookName(token)) header = token;
    functions.set(token, header ?? (token.opener && functions.get(token.opener)));
    if (hasText(token, '{', ';')) header = undefined;
  }
  return functions;
}

/** Whether `token` is a modifier, or the `)` of one such as `private(set)`. */
function isModifierEnd(token: CodeToken | undefined): boolean {
  return hasText(token, ...MODIFIERS) || (hasText(token, ')') && hasText(token?.previous, 'set'));
}

/** Whether `variable` follows a modifier and an optional type, as in `private ?int $age`. */
export function isPropertyDeclaration(variable: CodeToken): boolean {
  const { previous } = variable;
  const precedingTokens = [previous, previous?.previous, previous?.previous?.previous];
  return (
    variable.kind === 'variable' &&
    !hasText(previous, '(', ',') &&
    precedingTokens.some(isModifierEnd)
  );
}

function isAssignment(variable: CodeToken): boolean {
  const { previous, next, opener } = variable;
  const isParameter =
    hasText(opener?.previous, 'fn', 'function') || hasText(opener?.previous?.previous, 'function');
  const isLoopVariable = hasText(opener?.previous, 'foreach') && hasText(previous, 'as', '=>');
  return isParameter || isLoopVariable || hasText(next, '=');
}

type ScopeProblem = 'property' | 'closure' | 'global' | 'local' | 'assignedLater' | 'skipped';

function classifyUndefinedVariable(
  context: RuleContext,
): { problem: ScopeProblem; assignment: CodeToken } | null {
  const { source, line, values } = context;
  const name = `$${values.name}`;
  const use = getLineTokens(source, line)
    .filter(token => token.text.includes(name))
    .pop();
  if (!use) return null;
  const functions = getEnclosingFunctions(source);
  const scope = functions.get(use);
  const occurrences = source.tokens.filter(token => token.text === name);
  const assignments = occurrences.filter(
    token => isAssignment(token) && !isPropertyDeclaration(token),
  );

  const localAssignment = assignments.find(token => functions.get(token) === scope);
  if (localAssignment && localAssignment.line !== line) {
    const problem = localAssignment.line > line ? 'assignedLater' : 'skipped';
    return { problem, assignment: localAssignment };
  }
  const property = occurrences.find(isPropertyDeclaration);
  if (property && scope) return { problem: 'property', assignment: property };

  const assignment = assignments.find(token => functions.get(token) !== scope);
  if (!assignment) return null;
  if (!scope) return { problem: 'local', assignment };
  if (isHookName(scope)) return null;
  return { problem: hasText(scope.next, '(') ? 'closure' : 'global', assignment };
}

/** Applies when the undefined variable `values.name` is assigned elsewhere, as `problem` says. */
export function findScopeProblem(context: RuleContext, problem: ScopeProblem): Finding | null {
  const result = classifyUndefinedVariable(context);
  if (result?.problem !== problem) return null;
  return { values: { assignmentLine: String(result.assignment.line) } };
}

/** Applies when a function on the reported line reads `values.name`, which is preset outside it. */
export function findPresetOutOfScope({ source, line, values }: RuleContext): Finding | null {
  const name = `$${values.name}`;
  if (!getPresetVariables(source).some(token => token.text === name)) return null;
  const functions = getEnclosingFunctions(source);
  const isReadInFunction = getLineTokens(source, line).some(
    token => token.text.includes(name) && functions.get(token),
  );
  return isReadInFunction ? {} : null;
}

const MIN_PREFIX_LENGTH = '$abc'.length;

/** Finds `"$gramsg"`: an interpolated name that is another variable followed by more letters. */
export function findVariablePrefix({ source, line, values }: RuleContext): Finding | null {
  const name = `$${values.name}`;
  const isInterpolated = source.rawTokens.some(
    token => token.line === line && token.text === name && token.stringStart !== undefined,
  );
  if (!isInterpolated) return null;
  const variableNames = getVariableNames(source);
  const nearName = findNearName(name, variableNames);
  const prefix = (nearName ? [nearName] : variableNames).find(
    candidate =>
      candidate.length >= MIN_PREFIX_LENGTH &&
      name.startsWith(candidate) &&
      /^[a-z_]/.test(name.slice(candidate.length)),
  );
  return prefix ? { suggestion: prefix, values: { suffix: name.slice(prefix.length) } } : null;
}

export function findNearVariable({ source, values }: RuleContext): Finding | null {
  const suggestion = findNearName(`$${values.name}`, getVariableNames(source));
  return suggestion ? { suggestion } : null;
}

export function findVariableOfSameName({ source, values }: RuleContext): Finding | null {
  return getVariableNames(source).includes(`$${values.name}`) ? {} : null;
}

export function findVariableHoldingFunction({ source, values }: RuleContext): Finding | null {
  const holdsFunction = source.tokens.some(
    ({ text, previous, next }) =>
      text === `$${values.name}` &&
      (hasText(next?.next, 'fn', 'function') || hasText(previous, 'callable', 'Closure')),
  );
  return holdsFunction ? {} : null;
}

const MAX_TRACED_VARIABLES = 10;

/**
 * Applies when one of `functionNames` is called on the reported line, or on the line that last
 * assigned one of its variables.
 */
export function findValueOrigin(context: RuleContext, ...functionNames: string[]): Finding | null {
  const { source, line } = context;
  const assignmentLines = source.rawTokens
    .filter(token => token.line === line && token.kind === 'variable')
    .slice(0, MAX_TRACED_VARIABLES)
    .map(({ text }) => {
      const isEarlierAssignment = (token: CodeToken) =>
        token.line < line && token.text === text && hasText(token.next, '=');
      return findLastToken(source, isEarlierAssignment)?.line;
    });
  const call = source.tokens.find(
    token =>
      hasText(token, ...functionNames) &&
      (token.line === line || assignmentLines.includes(token.line)),
  );
  return call ? { values: { origin: call.text, originLine: String(call.line) } } : null;
}
