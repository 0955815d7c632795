import type { Diagnostic } from './diagnostics';
import type { LessonId } from './lessonIds';
import type { Source } from './source';

export interface ErrorHelp {
  /** The line of the learner's code to fix, or null when the cause is not on one of its lines. */
  line: number | null;
  /** Plain text. */
  title: string;
  /** Inline Markdown. */
  text: string;
  lessonId: LessonId | null;
  /** The whole code with its curly quotes, long dashes and special spaces replaced. */
  repairedCode?: string;
}

export type TemplateValues = Record<string, string | undefined>;

/** `title` and `text` may hold `{name}` placeholders, filled from `TemplateValues`. */
export interface HelpTemplate {
  title: string;
  text: string;
  lessonId: LessonId | null;
}

export interface RuleContext {
  /** The learner's script, which is not always the file that `diagnostic` names. */
  source: Source;
  diagnostic: Diagnostic;
  /** The line of `source` that PHP reported, or 0 for a diagnostic in another file. */
  line: number;
  /** The named groups of the rule's patterns. */
  values: TemplateValues;
}

export interface Finding {
  /** The line to fix, where it differs from the reported one. */
  line?: number;
  /** The name that the learner probably meant. */
  suggestion?: string;
  values?: TemplateValues;
}

/** Besides the named groups, a rule's template can use `{line}` and `{reportedLine}`. */
export interface HelpRule extends HelpTemplate {
  /** Must match PHP's message. A rule without it applies to every message. */
  message?: RegExp;
  /** Must match the reported line, with comments and the contents of strings removed. */
  code?: RegExp;
  /** Examines the source. Returns null when the rule does not apply. */
  inspect?: (context: RuleContext) => Finding | null;
}
