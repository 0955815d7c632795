import {
  getPresetVariables,
  hasText,
  parseSource,
  type CodeToken,
  type Source,
} from '../help/source';
import { listComparableTokens } from './comparableTokens';

const LITERAL_PARTS = ['true', 'false', 'null', '-', '[', ']', ',', '=>'];
const ALTERNATIVE_BLOCK_ENDS = ['endif', 'endwhile', 'endfor', 'endforeach', 'endswitch'];

/** The normalized text of the value assigned to `variable`, or null when it is not a literal. */
function getAssignedLiteral(variable: CodeToken): string | null {
  if (!hasText(variable.next, '=')) return null;
  const texts: string[] = [];
  for (let token = variable.next?.next; token && !hasText(token, ';', '?>'); token = token.next) {
    texts.push(token.text);
  }
  const tokens = listComparableTokens(texts.join(' '), { startInPhp: true });
  const isLiteral = tokens.every(
    token => token.kind === 'number' || token.kind === 'string' || hasText(token, ...LITERAL_PARTS),
  );
  return isLiteral ? tokens.map(token => token.text).join('') : null;
}

/** Whether `token` starts a statement that is outside every block and condition. */
function isTopLevelStatementStart({ opener, previous }: CodeToken): boolean {
  return !opener && (previous?.kind === 'tag' || hasText(previous, ';', '}'));
}

/** The preset variables whose first use in the script always assigns them another literal. */
function listOverwrittenPresets(source: Source): CodeToken[] {
  if (source.tokens.some(token => hasText(token, ...ALTERNATIVE_BLOCK_ENDS))) return [];
  return getPresetVariables(source).flatMap(preset => {
    // The raw tokens include the variables inside strings.
    const firstUse = source.rawTokens.find(
      ({ kind, text }) => kind === 'variable' && text === preset.text,
    );
    const variable = source.tokens.find(token => token.start === firstUse?.start);
    if (!variable || !isTopLevelStatementStart(variable)) return [];
    const literal = getAssignedLiteral(variable);
    return literal === null || literal === getAssignedLiteral(preset) ? [] : [variable];
  });
}

/** Describes where `code` discards a value from `setupCode` that `solution` keeps, if it does. */
export function describeOverwrittenPreset(
  code: string,
  solution: string,
  setupCode: string | undefined,
): string | null {
  if (!setupCode) return null;
  const allowedNames = listOverwrittenPresets(parseSource(solution, setupCode)).map(
    token => token.text,
  );
  const variable = listOverwrittenPresets(parseSource(code, setupCode)).find(
    token => !allowedNames.includes(token.text),
  );
  return variable
    ? `Each test sets ${variable.text} for you, so remove the value that your code gives it on line ${variable.line}.`
    : null;
}
