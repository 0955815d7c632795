import { findLastToken, getHeaderKeyword, hasText } from '../source';
import type { Finding, RuleContext } from '../types';

/** Applies when the last `match` that starts by the reported line has `true` as its subject. */
export function findConditionMatch({ source, line }: RuleContext): Finding | null {
  const keyword = findLastToken(source, token => token.line <= line && hasText(token, 'match'));
  return keyword && hasText(keyword.next?.next, 'true') ? { line: keyword.line } : null;
}

/** Finds `case 1, 2` on the reported line, in a switch or in an enum as `container` says. */
export function findCaseList(
  { source, line }: RuleContext,
  container: 'switch' | 'enum',
): Finding | null {
  const keyword = source.tokens.find(token => token.line === line && hasText(token, 'case'));
  if (!keyword?.opener) return null;
  const labelEnd = source.tokens.find(
    token =>
      token.start > keyword.start &&
      token.opener === keyword.opener &&
      hasText(token, ',', ':', ';'),
  );
  if (!hasText(labelEnd, ',')) return null;
  const isInSwitch = hasText(getHeaderKeyword(keyword.opener.previous), 'switch');
  return (isInSwitch ? 'switch' : 'enum') === container ? {} : null;
}
