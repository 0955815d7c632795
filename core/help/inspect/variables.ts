import { PHP_SUPERGLOBALS } from '../../php/builtinNames';
import { findNearName } from '../nearName';
import { findLastToken, getLineTokens, hasText, type CodeToken, type Source } from '../source';
import type { Finding, RuleContext } from '../types';

export const MODIFIERS = ['public', 'private', 'protected', 'readonly', 'var'];

export function getVariableNames(source: Source): string[] {
  const variables = source.rawTokens.filter(token => token.kind === 'variable');
  return [...source.presetVariables, ...variables.map(token => token.text), ...PHP_SUPERGLOBALS];
}

/** Maps each token in the parameters or body of a function to its `function` keyword. */
export function getEnclosingFunctions(source: Source): Map<CodeToken, CodeToken | undefined> {
  const functions = new Map<CodeToken, CodeToken | undefined>();
  let header: CodeToken | undefined;
  for (const token of source.tokens) {
    if (hasText(token, 'function')) header = token;
    functions.set(token, header ?? (token.opener && functions.get(token.opener)));
    if (hasText(token, '{', ';')) header = undefined;
  }
  return functions;
}

/** Whether `variable` follows a modifier and an optional type, as in `private ?int $age`. */
export function isPropertyDeclaration(variable: CodeToken): boolean {
  const { previous } = variable;
  const precedingTokens = [previous, previous?.previous, previous?.previous?.previous];
  return (
    variable.kind === 'variable' &&
    !hasText(previous, '(', ',') &&
    precedingTokens.some(token => hasText(token, ...MODIFIERS))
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
  const assignments = occurrences.filter(isAssignment);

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
  return { problem: hasText(scope.next, '(') ? 'closure' : 'global', assignment };
}

/** Applies when the undefined variable `values.name` is assigned elsewhere, as `problem` says. */
export function findScopeProblem(context: RuleContext, problem: ScopeProblem): Finding | null {
  const result = classifyUndefinedVariable(context);
  if (result?.problem !== problem) return null;
  return { values: { assignmentLine: String(result.assignment.line) } };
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
