import { renderHelp } from './template';
import type { ErrorHelp, HelpTemplate } from './types';
import { findTypographyEdits, repairTypography, type TypographyKind } from './typography';

const TEMPLATES: Record<TypographyKind, HelpTemplate> = {
  quote: {
    title: 'There is a curly quote on line {line}',
    text: 'Phone keyboards and word processors curl quotes, but PHP only knows the straight ones: `"` and `\'`.',
    lessonId: 'strings',
  },
  dash: {
    title: 'There is a long dash on line {line}',
    text: 'Your keyboard or a paste turned `{replacement}` into `{character}`. PHP reads that as part of a name, not as minus.',
    lessonId: 'arithmetic',
  },
  space: {
    title: 'There is an invisible character on line {line}',
    text: 'Pasted code often brings no-break or zero-width spaces with it. PHP reads them as part of a name.',
    lessonId: 'comments-and-errors',
  },
  symbol: {
    title: 'PHP does not know a symbol on line {line}',
    text: 'Write `{replacement}` in place of `{character}`.',
    lessonId: 'comments-and-errors',
  },
};

export function explainTypography(code: string): ErrorHelp | null {
  const [firstEdit] = findTypographyEdits(code);
  if (!firstEdit) return null;
  const { kind, start, text } = firstEdit;
  const line = code.slice(0, start).split('\n').length;
  const help = renderHelp(TEMPLATES[kind], line, { character: code[start], replacement: text });
  return { ...help, repairedCode: repairTypography(code) };
}
