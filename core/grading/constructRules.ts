import type { CodeQuestion, ConstructRule } from '../course/types';
import { isSameToken, listComparableTokens, type ComparableToken } from './comparableTokens';

const HEREDOC_OPERATOR = '<<<';

function listCodeTokens(code: string, startInPhp: boolean): ComparableToken[] {
  return listComparableTokens(code, { startInPhp }).filter(
    token => token.kind !== 'comment' && token.kind !== 'html',
  );
}

function matchesToken(patternToken: ComparableToken, token: ComparableToken | undefined): boolean {
  if (!token || (token.kind === 'string') !== (patternToken.kind === 'string')) return false;
  return isSameToken(patternToken, token);
}

function containsPattern(tokens: ComparableToken[], pattern: string): boolean {
  // The heredoc operator is not a token of its own: it starts the string's first token.
  if (pattern === HEREDOC_OPERATOR) {
    return tokens.some(
      token => token.start === token.stringStart && token.text.startsWith(pattern),
    );
  }
  const patternTokens = listCodeTokens(pattern, !pattern.startsWith('<?'));
  return (
    patternTokens.length > 0 &&
    tokens.some((_token, start) =>
      patternTokens.every((expected, offset) => matchesToken(expected, tokens[start + offset])),
    )
  );
}

/** Returns the `required` rules that `code` does not match and the `forbidden` ones that it does. */
export function findViolatedRules(
  question: Pick<CodeQuestion, 'required' | 'forbidden'>,
  code: string,
): ConstructRule[] {
  const tokens = listCodeTokens(code, false);
  const matchesRule = (rule: ConstructRule) =>
    rule.patterns.some(pattern => containsPattern(tokens, pattern));
  return [
    ...question.required.filter(rule => !matchesRule(rule)),
    ...question.forbidden.filter(matchesRule),
  ];
}
