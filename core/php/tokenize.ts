import { PHP_KEYWORDS } from './keywords';

export type PhpTokenKind =
  | 'html'
  | 'tag'
  | 'whitespace'
  | 'comment'
  | 'string'
  | 'variable'
  | 'number'
  | 'keyword'
  | 'name'
  | 'operator';

export interface PhpToken {
  kind: PhpTokenKind;
  text: string;
  /** Offset of the first character in the code. */
  start: number;
  /** One-based line of the first character. */
  line: number;
  /** On every token of a string, interpolated code included: the offset of its outermost quote. */
  stringStart?: number;
}

export interface TokenizeOptions {
  /** Treats the code as if it followed `<?php`. */
  startInPhp?: boolean;
}

type StringMode = { kind: 'string'; terminator: RegExp; isTemplate: boolean; hasEscapes: boolean };
type InterpolationMode = { kind: 'interpolation'; braceDepth: number };

// PHP accepts every non-ASCII character in a name, curly quotes and no-break spaces included.
const IDENTIFIER = '[A-Za-z_\\u0080-\\uffff][\\w\\u0080-\\uffff]*';
const OPEN_TAG = /<\?php(?![^ \t\r\n])|<\?=/gi;
const LINE_COMMENT_END = /[\r\n]|\?>/g;
const WHITESPACE = /[ \t\r\n]+/y;
const LINE_COMMENT_START = /\/\/|#(?!\[)/y;
const VARIABLE = new RegExp(`\\$${IDENTIFIER}`, 'y');
const NAME = /\\?[A-Za-z_\u0080-\uffff][\w\\\u0080-\uffff]*/y;
const NUMBER = /0x[\da-f_]+|0[bo][\d_]+|(?:\d[\d_]*(?:\.[\d_]*)?|\.\d[\d_]*)(?:e[+-]?\d+)?/iy;
const OPERATOR =
  /===|!==|<=>|\*\*=|\.\.\.|<<=|>>=|\?\?=|\?->|#\[|\|>|->|=>|::|\+\+|--|&&|\|\||\?\?|\*\*|<<|>>|<>|[-+*/%.&|^=!<>]=|[^]/y;
const HEREDOC_START = new RegExp(`<<<[ \\t]*(["']?)(${IDENTIFIER})\\1(?=[\\r\\n])`, 'y');
const ENUM_NAME = /[ \t\r\n]+[A-Za-z_]/y;
const EMBEDDED_KEY = /\[(\$?-?[\w\u0080-\uffff]+)\]/y;
const EMBEDDED_PROPERTY = new RegExp(`(\\??->)(${IDENTIFIER})`, 'y');

const KEYWORDS = new Set(PHP_KEYWORDS);
const QUOTE_MODES: Record<string, StringMode> = {
  "'": { kind: 'string', terminator: /'/y, isTemplate: false, hasEscapes: true },
  '"': { kind: 'string', terminator: /"/y, isTemplate: true, hasEscapes: true },
  '`': { kind: 'string', terminator: /`/y, isTemplate: true, hasEscapes: true },
};

/** Reads tokens on demand. Lines count from `startOffset`. Most callers use `tokenizePhp`. */
export class PhpTokenizer {
  private readonly pendingTokens: PhpToken[] = [];
  /** The open strings and `{$...}` interpolations, innermost last. */
  private readonly modes: (StringMode | InterpolationMode)[] = [];
  private readonly code: string;
  private isInPhp: boolean;
  private offset: number;
  private line = 1;
  private stringStart = 0;
  /** Text of the last token that is neither whitespace nor a comment. */
  private previousText = '';

  constructor(code: string, startInPhp: boolean, startOffset = 0) {
    this.code = code;
    this.offset = startOffset;
    this.isInPhp = startInPhp;
  }

  *readTokens(): Generator<PhpToken> {
    while (this.offset < this.code.length) {
      const mode = this.modes[this.modes.length - 1];
      if (!this.isInPhp) this.readHtml();
      else if (mode?.kind === 'string') this.readStringPart(mode, this.offset);
      else this.readCode(mode);
      yield* this.pendingTokens.splice(0);
    }
  }

  private matchAt(pattern: RegExp, offset = this.offset): RegExpExecArray | null {
    pattern.lastIndex = offset;
    return pattern.exec(this.code);
  }

  private pushToken(kind: PhpTokenKind, text: string): void {
    if (text === '') return;
    const token: PhpToken = { kind, text, start: this.offset, line: this.line };
    if (this.modes.length > 0) token.stringStart = this.stringStart;
    this.pendingTokens.push(token);
    if (kind !== 'whitespace' && kind !== 'comment') this.previousText = text;
    for (const end = this.offset + text.length; this.offset < end; this.offset++) {
      const character = this.code[this.offset];
      const isLoneReturn = character === '\r' && this.code[this.offset + 1] !== '\n';
      if (character === '\n' || isLoneReturn) this.line++;
    }
  }

  private pushUntil(kind: PhpTokenKind, end: number | undefined): void {
    this.pushToken(kind, this.code.slice(this.offset, end));
  }

  private pushMatch(kind: PhpTokenKind, pattern: RegExp): boolean {
    const match = this.matchAt(pattern);
    if (match) this.pushToken(kind, match[0]);
    return match !== null;
  }

  private readHtml(): void {
    const openTag = this.matchAt(OPEN_TAG);
    this.pushUntil('html', openTag?.index);
    if (openTag) this.pushToken('tag', openTag[0]);
    this.isInPhp = true;
  }

  private readCode(interpolation: InterpolationMode | undefined): void {
    const hasToken =
      this.pushMatch('whitespace', WHITESPACE) ||
      this.pushMatch('variable', VARIABLE) ||
      this.readName() ||
      this.pushMatch('number', NUMBER) ||
      this.readComment() ||
      this.readStringStart();
    if (hasToken) return;

    if (this.code.startsWith('?>', this.offset)) {
      this.pushToken('tag', '?>');
      this.isInPhp = false;
      return;
    }
    this.pushMatch('operator', OPERATOR);
    if (!interpolation) return;
    if (this.previousText === '{') interpolation.braceDepth++;
    if (this.previousText === '}' && --interpolation.braceDepth === 0) this.modes.pop();
  }

  private readName(): boolean {
    const name = this.matchAt(NAME)?.[0];
    if (name) this.pushToken(this.isKeyword(name.toLowerCase()) ? 'keyword' : 'name', name);
    return name !== undefined;
  }

  private isKeyword(word: string): boolean {
    if (!KEYWORDS.has(word)) return false;
    if (this.previousText === '::') return word === 'class';
    if (['->', '?->', 'function'].includes(this.previousText)) return false;
    return word !== 'enum' || this.matchAt(ENUM_NAME, this.offset + word.length) !== null;
  }

  private readComment(): boolean {
    if (this.code.startsWith('/*', this.offset)) {
      const closeOffset = this.code.indexOf('*/', this.offset + 2);
      this.pushUntil('comment', closeOffset < 0 ? undefined : closeOffset + 2);
      return true;
    }
    if (!this.matchAt(LINE_COMMENT_START)) return false;
    this.pushUntil('comment', this.matchAt(LINE_COMMENT_END)?.index);
    return true;
  }

  private readStringStart(): boolean {
    const heredoc = this.matchAt(HEREDOC_START);
    const mode = heredoc ? createHeredocMode(heredoc) : QUOTE_MODES[this.code.charAt(this.offset)];
    if (!mode) return false;
    if (this.modes.length === 0) this.stringStart = this.offset;
    this.modes.push(mode);
    this.readStringPart(mode, this.offset + (heredoc?.[0].length ?? 1));
    return true;
  }

  /** Reads literal text up to the end of the string or its next interpolation. */
  private readStringPart(mode: StringMode, searchStart: number): void {
    for (let offset = searchStart; offset < this.code.length; offset++) {
      const terminator = this.matchAt(mode.terminator, offset);
      if (terminator) {
        this.pushUntil('string', offset + terminator[0].length);
        this.modes.pop();
        return;
      }
      const character = this.code[offset];
      const next = this.code[offset + 1];
      if (character === '\\' && mode.hasEscapes && next !== '\n' && next !== '\r') offset++;
      if (!mode.isTemplate) continue;

      if ((character === '{' && next === '$') || (character === '$' && next === '{')) {
        this.pushUntil('string', offset);
        this.pushToken('operator', character === '{' ? '{' : '${');
        this.modes.push({ kind: 'interpolation', braceDepth: 1 });
        return;
      }
      if (character === '$' && this.matchAt(VARIABLE, offset)) {
        this.pushUntil('string', offset);
        this.readEmbeddedVariable();
        return;
      }
    }
    this.pushUntil('string', this.code.length);
  }

  /** Reads `$name`, `$name[key]` or `$name->property` inside a string. */
  private readEmbeddedVariable(): void {
    this.pushMatch('variable', VARIABLE);
    const key = this.matchAt(EMBEDDED_KEY)?.[1];
    const [, arrow, property] = this.matchAt(EMBEDDED_PROPERTY) ?? [];
    if (key) {
      this.pushToken('operator', '[');
      this.pushToken(getEmbeddedKeyKind(key), key);
      this.pushToken('operator', ']');
    } else if (arrow && property) {
      this.pushToken('operator', arrow);
      this.pushToken('name', property);
    }
  }
}

function getEmbeddedKeyKind(key: string): PhpTokenKind {
  if (key.startsWith('$')) return 'variable';
  return /^-?\d/.test(key) ? 'number' : 'name';
}

function createHeredocMode([, quote, label]: RegExpExecArray): StringMode {
  const terminator = new RegExp(`[\\r\\n][ \\t]*${label}(?![\\w\\u0080-\\uffff])`, 'y');
  const isNowdoc = quote === "'";
  return { kind: 'string', terminator, isTemplate: !isNowdoc, hasEscapes: !isNowdoc };
}

/**
 * Splits `code` into tokens whose texts concatenate to `code`, in linear time. Never throws: an
 * unterminated string or comment runs to the end. Punctuation has the kind `operator`, a cast is
 * three tokens, and a qualified name is one.
 */
export function tokenizePhp(code: string, options: TokenizeOptions = {}): PhpToken[] {
  return Array.from(new PhpTokenizer(code, options.startInPhp ?? false).readTokens());
}
