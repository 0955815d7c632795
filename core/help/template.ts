import type { ErrorHelp, HelpTemplate, TemplateValues } from './types';

const PLACEHOLDER = /\{([a-zA-Z]+)\}/g;
const CODE_SPAN_OR_PLACEHOLDER = /`([^`]+)`|\{[a-zA-Z]+\}/g;
const ASCII_PUNCTUATION = /[!-/:-@[-`{-~]/g;
const MAX_VALUE_LENGTH = 120;

function shortenValue(value: string): string {
  const characters = Array.from(value.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_VALUE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_VALUE_LENGTH).join('') + ellipsis;
}

function fillPlaceholders(template: string, values: TemplateValues): string {
  return template.replace(PLACEHOLDER, (_, name: string) => shortenValue(values[name] ?? ''));
}

/** Wraps `text` in a code span whose fence is longer than any run of backticks in it. */
function formatCodeSpan(text: string): string {
  const runLengths = (text.match(/`+/g) ?? []).map(run => run.length);
  const fence = '`'.repeat(Math.max(0, ...runLengths) + 1);
  const padding = runLengths.length > 0 || text === '' ? ' ' : '';
  return fence + padding + text + padding + fence;
}

/** Fills a Markdown template so that no character of a value is read as Markdown. */
function fillMarkdown(template: string, values: TemplateValues): string {
  return template.replace(CODE_SPAN_OR_PLACEHOLDER, (match, spanContent: string | undefined) =>
    spanContent === undefined
      ? fillPlaceholders(match, values).replace(ASCII_PUNCTUATION, '\\$&')
      : formatCodeSpan(fillPlaceholders(spanContent, values)),
  );
}

export function renderHelp(
  { title, text, lessonId }: HelpTemplate,
  line: number | null,
  values: TemplateValues = {},
): ErrorHelp {
  const allValues = { ...values, line: String(line) };
  return {
    line,
    title: fillPlaceholders(title, allValues),
    text: fillMarkdown(text, allValues),
    lessonId,
  };
}
