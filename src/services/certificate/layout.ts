import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  NAME_LINE_HEIGHT,
  splitBetweenWords,
  type FittedName,
} from '../../../core/certificate/fitName';
import type { NameImage } from '../../../core/certificate/lettering';
import { palettes } from '../../theme/tokens';
import { course } from '../course';
import { PAGE, type PageElement, type TextElement } from './elements';
import { createCheckBadge, createFrame, createMark, createRule, createSeal } from './ornaments';

/** Text in the embedded font, or an image of the name in the system's fonts. */
export type TypesetName = FittedName | NameImage;

export interface CertificateFields {
  name: TypesetName;
  issueDate: string;
  serial: string;
}

type TextStyle = Pick<TextElement, 'font' | 'fontSize' | 'color' | 'letterSpacing'>;

const colors = palettes.light;
export const NAME_COLORS = { color: colors.strong, backgroundColor: colors.paper };

const TEXT_STYLES = {
  title: { font: 'mono', fontSize: 20, color: colors.accent, letterSpacing: 2 },
  sentence: { font: 'regular', fontSize: 19, color: colors.body },
  unit: { font: 'regular', fontSize: 14, color: colors.body },
  fieldValue: { font: 'bold', fontSize: 18, color: colors.strong },
  fieldLabel: { font: 'mono', fontSize: 12, color: colors.muted, letterSpacing: 1 },
} satisfies Record<string, TextStyle>;

const CENTER_X = PAGE.width / 2;
const NAME_CENTER_Y = 223;
/** Pretendard's capital height, as a fraction of the font size. */
const CAP_HEIGHT = 0.71;
const UNIT_SPACING = 102;
const MAX_UNIT_LINE_LENGTH = 13;

/** Uses the UTC date, so that a reissue in another time zone prints the same one. */
export function formatIssueDate(issuedAt: string): string {
  return format(parseISO(issuedAt.slice(0, 'YYYY-MM-DD'.length)), 'd MMMM yyyy');
}

function createText(
  text: string,
  centerX: number,
  baselineY: number,
  style: TextStyle,
): TextElement {
  return { type: 'text', text, centerX, baselineY, ...style };
}

function createName(name: TypesetName): PageElement[] {
  if ('dataUrl' in name) {
    const [x, y] = [CENTER_X - name.width / 2, NAME_CENTER_Y - name.height / 2];
    return [{ type: 'image', x, y, ...name }];
  }
  const { lines, fontSize } = name;
  const style: TextStyle = { font: 'bold', fontSize, color: NAME_COLORS.color };
  return lines.map((line, index) => {
    const lineOffset = (index - (lines.length - 1) / 2) * NAME_LINE_HEIGHT;
    const baselineY = NAME_CENTER_Y + (lineOffset + CAP_HEIGHT / 2) * fontSize;
    return createText(line, CENTER_X, baselineY, style);
  });
}

function createUnitRow(centerY: number): PageElement[] {
  const rowWidth = (course.units.length - 1) * UNIT_SPACING;
  const units = course.units.flatMap(({ title }, unitIndex) => {
    const centerX = CENTER_X - rowWidth / 2 + unitIndex * UNIT_SPACING;
    const lines = title.length > MAX_UNIT_LINE_LENGTH ? splitBetweenWords(title) : [title];
    return [
      ...createCheckBadge(centerX, centerY),
      ...lines.map((line, lineIndex) =>
        createText(line, centerX, centerY + 32 + lineIndex * 17, TEXT_STYLES.unit),
      ),
    ];
  });
  return [createRule(CENTER_X, centerY, rowWidth, colors.mint), ...units];
}

function createField(label: string, value: string, centerX: number, ruleY: number): PageElement[] {
  return [
    createText(label, centerX, ruleY + 19, TEXT_STYLES.fieldLabel),
    createText(value, centerX, ruleY - 10, TEXT_STYLES.fieldValue),
    createRule(centerX, ruleY, 220, colors.control),
  ];
}

export function createLayout({ name, issueDate, serial }: CertificateFields): PageElement[] {
  const { title, sentence } = TEXT_STYLES;
  return [
    ...createFrame(),
    ...createMark(CENTER_X, 50, 80),
    createText('CERTIFICATE OF COMPLETION', CENTER_X, 161, title),
    ...createName(name),
    createText('completed all seven units of the Trunkline PHP course,', CENTER_X, 298, sentence),
    createText('with every lesson, exercise, quiz and challenge.', CENTER_X, 325, sentence),
    ...createUnitRow(372),
    ...createField('ISSUED', issueDate, 195, 503),
    ...createSeal(CENTER_X, 484),
    ...createField('SERIAL', serial, PAGE.width - 195, 503),
  ];
}
