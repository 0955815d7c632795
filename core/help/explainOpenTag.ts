import type { Source } from './source';
import { renderHelp } from './template';
import type { ErrorHelp, HelpTemplate } from './types';

const MISSPELLED_TAG = /<[ \t]+\?php|<\?[ \t]+php|<php\b|<\?php\S|<\?p[a-z]{1,3}\s|^\?php\b/im;
const SHORT_TAG = /<\?(?:[\s$]|echo|if)/;
const HTML_TAG = /<[a-z!]/i;
const PHP_STATEMENT = new RegExp(
  `^[ \\t]*(?:${[
    /(?:echo|print)\b ?(?:["'“‘$(\d]|.{0,200};[ \t]*$)/,
    /\$[a-z_]\w*(?: ?[-+.]?=|\[|->)/,
    /(?:if|for|foreach|while|switch) ?\(.{0,200}\$/,
    /function \w+ ?\(|class \w+\s*\{/,
    /[a-z_]\w*\(.{0,200}\);/,
  ]
    .map(pattern => pattern.source)
    .join('|')})`,
  'm',
);

const MISSPELLED_TAG_HELP: HelpTemplate = {
  title: 'The opening tag is not quite right',
  text: 'Write exactly `<?php`, with no space inside it, and a space or a new line after it.',
  lessonId: 'first-script',
};
const SHORT_TAG_HELP: HelpTemplate = {
  title: 'The short opening tag does not work here',
  text: 'Write `<?php` in place of `<?`. Most servers have the short tag switched off, and print the code as text.',
  lessonId: 'upgrading',
};
const MISSING_TAG_HELP: HelpTemplate = {
  title: 'The opening tag is missing',
  text: 'Put `<?php` before this code. PHP prints everything outside its tags as plain text.',
  lessonId: 'first-script',
};

/** Explains PHP code that was printed as text, for which PHP gives no diagnostic. */
export function explainOpenTag(source: Source, stdout: string): ErrorHelp | null {
  // After an HTML tag, text that looks like PHP may be a script or a code sample.
  let isInMarkup = false;
  for (const { kind, text, start, line } of source.rawTokens) {
    if (kind !== 'html') continue;
    const markupOffset: number | undefined = isInMarkup ? 0 : HTML_TAG.exec(text)?.index;
    isInMarkup = markupOffset !== undefined;
    const candidates = [
      { match: MISSPELLED_TAG.exec(text), template: MISSPELLED_TAG_HELP },
      { match: SHORT_TAG.exec(text), template: SHORT_TAG_HELP },
      { match: PHP_STATEMENT.exec(text.slice(0, markupOffset)), template: MISSING_TAG_HELP },
    ];
    for (const { match, template } of candidates) {
      if (!match || !stdout.includes(match[0])) continue;
      if (template === MISSING_TAG_HELP && start === 0) return renderHelp(template, 1);
      return renderHelp(template, line + text.slice(0, match.index).split('\n').length - 1);
    }
  }
  return null;
}
