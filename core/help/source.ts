import { tokenizePhp, type PhpToken } from '../php/tokenize';

/** A token that the parser sees. A whole string, with its interpolations, is one token. */
export interface CodeToken extends PhpToken {
  endLine: number;
  previous?: CodeToken;
  next?: CodeToken;
  /** The innermost open bracket. For a closing bracket, the bracket that it closes. */
  opener?: CodeToken;
}

export interface Source {
  code: string;
  lines: string[];
  /** Every token, including whitespace, comments, HTML and the parts of strings. */
  rawTokens: PhpToken[];
  tokens: CodeToken[];
  /** The tokens of the `setupCode` that preset variables and constants before `code` ran. */
  setupTokens: CodeToken[];
}

export function parseSource(code: string, setupCode = ''): Source {
  const rawTokens = tokenizePhp(code);
  return {
    code,
    lines: code.split('\n'),
    rawTokens,
    tokens: linkTokens(mergeStrings(rawTokens)),
    setupTokens: parseStatements(setupCode),
  };
}

/** Parses PHP code that has no opening tag. */
export function parseStatements(statements: string): CodeToken[] {
  return linkTokens(mergeStrings(tokenizePhp(statements, { startInPhp: true })));
}

/** The variables that the `setupCode` assigns in the global scope. */
export function getPresetVariables({ setupTokens }: Source): CodeToken[] {
  return setupTokens.filter(
    token => token.kind === 'variable' && !token.opener && hasText(token.next, '='),
  );
}

function mergeStrings(rawTokens: PhpToken[]): CodeToken[] {
  const tokens: CodeToken[] = [];
  rawTokens.forEach(({ kind, text, start, line, stringStart }, index) => {
    const endLine = rawTokens[index + 1]?.line ?? line + text.split('\n').length - 1;
    const lastToken = tokens[tokens.length - 1];
    if (lastToken && lastToken.start === stringStart) {
      lastToken.text += text;
      lastToken.endLine = endLine;
    } else if (kind !== 'whitespace' && kind !== 'comment' && kind !== 'html') {
      tokens.push({ kind, text, start, line, endLine });
    }
  });
  return tokens;
}

function linkTokens(tokens: CodeToken[]): CodeToken[] {
  const openers: CodeToken[] = [];
  tokens.forEach((token, index) => {
    token.previous = tokens[index - 1];
    token.next = tokens[index + 1];
    token.opener = hasText(token, ')', ']', '}') ? openers.pop() : openers[openers.length - 1];
    if (hasText(token, '(', '[', '#[', '{')) openers.push(token);
  });
  return tokens;
}

/** Whether `token` is one of `texts`. Keywords are compared in lower case. */
export function hasText(token: PhpToken | undefined, ...texts: string[]): boolean {
  if (!token) return false;
  return texts.includes(token.kind === 'keyword' ? token.text.toLowerCase() : token.text);
}

export function isFirstOnLine(token: CodeToken): boolean {
  return token.previous?.endLine !== token.line;
}

export function getLineTokens(source: Source, line: number): CodeToken[] {
  return source.tokens.filter(token => token.line <= line && line <= token.endLine);
}

const MAX_LINE_LENGTH = 500;

/** The PHP code on `line` with comments removed and strings emptied, cut to MAX_LINE_LENGTH. */
export function getLineCode(source: Source, line: number): string {
  return getLineTokens(source, line)
    .filter(token => token.kind !== 'tag')
    .map(({ kind, text, start, previous }) => {
      const hasGap = previous && previous.start + previous.text.length < start;
      return (hasGap ? ' ' : '') + (kind === 'string' ? text.charAt(0).repeat(2) : text);
    })
    .join('')
    .trim()
    .slice(0, MAX_LINE_LENGTH);
}

/** The width of the indentation of `line`, counting a tab as four spaces. */
export function getIndent(source: Source, line: number): number {
  const indentation = /^[ \t]*/.exec(source.lines[line - 1] ?? '')?.[0] ?? '';
  return indentation.replace(/\t/g, '    ').length;
}

export function findLastToken(
  source: Source,
  predicate: (token: CodeToken) => boolean,
): CodeToken | undefined {
  return source.tokens.filter(predicate).pop();
}

/** For the `while` of a do-while loop, the `{` that opens its body. */
export function getDoBlock(keyword: CodeToken | undefined): CodeToken | undefined {
  const brace = hasText(keyword?.previous, '}') ? keyword?.previous?.opener : undefined;
  return hasText(brace?.previous, 'do') ? brace : undefined;
}

/** For the `)` that ends a condition or loop header, the keyword before its `(`. */
export function getHeaderKeyword(token: CodeToken | undefined): CodeToken | undefined {
  const keyword = hasText(token, ')') ? token?.opener?.previous : undefined;
  return hasText(keyword, 'if', 'elseif', 'while', 'for', 'foreach', 'switch', 'match', 'catch')
    ? keyword
    : undefined;
}
