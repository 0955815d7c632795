import { readFile } from 'node:fs/promises';
import fontkit from '@pdf-lib/fontkit';
import { decodePDFRawStream, PDFDict, PDFDocument, PDFName } from 'pdf-lib';
import { beforeEach, expect, test, vi } from 'vitest';
import { NAME_BOX } from '../../core/certificate/fitName';
import { createCertificateBuilder } from '../../src/services/certificate/certificateBuilder';
import { formatIssueDate } from '../../src/services/certificate/layout';
import { course } from '../../src/services/course';
import { readPdf } from '../support/pdf';

const LONG_NAME =
  'María de los Ángeles Fernández-Villaverde y Álvarez de Toledo Santa Cruz Mendoza';
const EMBEDDED_FONT_NAMES = [
  'Ana Ruiz',
  'Łukasz',
  'Nguyễn',
  'Şahin',
  'Иван',
  'Σοφία',
  '김민준',
  'José',
  'Sofia O’Neil-Duffy',
];
const certificate = { serial: 'TL-7K2M-9QXD-4HBW', issuedAt: '2027-01-07T23:30:00.000Z' };

const readFont = family => readFile(`src/assets/fonts/${family}.ttf`, 'base64');
const requestLettering = vi.fn();
const builder = createCertificateBuilder({ readFont }, requestLettering);

beforeEach(() => void requestLettering.mockReset());

async function buildPdf(printedName) {
  const { file } = await builder.buildDocument({ ...certificate, printedName });
  return Buffer.from(file.base64, 'base64');
}

/** The outline of every glyph in the PDF's font subsets. */
async function readEmbeddedOutlines(bytes) {
  const pdf = await PDFDocument.load(bytes);
  return pdf.context.enumerateIndirectObjects().flatMap(([, object]) => {
    const fontFile = object instanceof PDFDict && object.lookup(PDFName.of('FontFile2'));
    if (!fontFile) return [];
    const subset = fontkit.create(decodePDFRawStream(fontFile).decode());
    return Array.from({ length: subset.numGlyphs }, (_, id) => subset.getGlyph(id).path.toSVG());
  });
}

test('the certificate is one landscape A4 page', async () => {
  expect(await readPdf(await buildPdf('Ana Ruiz'))).toMatchObject({
    pageCount: 1,
    width: 842,
    height: 595,
  });
});

test('it prints the course, the seven units, the date and the serial', async () => {
  const { text } = await readPdf(await buildPdf('Ana Ruiz'));
  const unitTitles = course.units.map(unit => unit.title);
  expect(unitTitles).toHaveLength(7);
  for (const expected of [
    'Trunkline PHP course',
    ...unitTitles,
    '7 January 2027',
    certificate.serial,
  ]) {
    expect(text).toContain(expected);
  }
});

test('it embeds subsets, not whole fonts', async () => {
  expect((await buildPdf('Ana Ruiz')).length).toBeLessThan(50_000);
});

test.each(EMBEDDED_FONT_NAMES)('%s reads back as text', async name => {
  expect((await readPdf(await buildPdf(name))).text).toContain(name);
});

test('a reissue reads back a letter that was only a glyph component before', async () => {
  await buildPdf('Žofia Ÿ');
  expect((await readPdf(await buildPdf('Zofia Y'))).text).toContain('Zofia Y');
});

test('the font subset keeps the outline of every character of the name', async () => {
  const name = EMBEDDED_FONT_NAMES.join(' ');
  const font = fontkit.create(await readFile('src/assets/fonts/Pretendard-Bold.ttf'));
  const expectedOutlines = font.glyphsForString(name).map(glyph => glyph.path.toSVG());
  expect(await readEmbeddedOutlines(await buildPdf(name))).toEqual(
    expect.arrayContaining(expectedOutlines),
  );
});

test.each([LONG_NAME, 'W'.repeat(80), '김'.repeat(80)])(
  '%s is printed whole inside the name box',
  async name => {
    const { textItems, width } = await readPdf(await buildPdf(name));
    const lines = textItems.filter(item => item.str.length > 20 && name.includes(item.str));
    expect(
      lines
        .map(line => line.str)
        .join('')
        .replaceAll(' ', ''),
    ).toBe(name.replaceAll(' ', ''));
    for (const line of lines) {
      expect(line.width).toBeLessThan(NAME_BOX.width + 1);
      expect(line.transform[4] + line.width / 2).toBeCloseTo(width / 2, 0);
    }
  },
);

test.each(['李明', 'محمد', 'प्रिया', 'Ọ̀ṣun', 'Ana 🐘'])(
  '%s is drawn by the lettering page',
  async name => {
    const image = { dataUrl: 'data:image/jpeg;base64,', width: 100, height: 50 };
    requestLettering.mockResolvedValue({ type: 'drawn', image });
    expect(await builder.typesetName(name)).toBe(image);
  },
);

test('a name that no font can draw is refused, with its characters named', async () => {
  requestLettering.mockResolvedValue({ type: 'missing_glyphs', characters: ['\u{1E4D0}'] });
  await expect(buildPdf('Ana \u{1E4D0}')).rejects.toThrow('no font for “\u{1E4D0}”');
});

test('a failed font read is tried again on the next call', async () => {
  const failingRead = vi.fn(readFont).mockRejectedValueOnce(new Error('EIO'));
  const { typesetName } = createCertificateBuilder({ readFont: failingRead }, requestLettering);
  await expect(typesetName('Ana')).rejects.toThrow('EIO');
  expect(await typesetName('Ana')).toMatchObject({ lines: ['Ana'] });
});

test.for(['Pacific/Auckland', 'America/Los_Angeles'])(
  'the date is the same in %s',
  (timeZone, { onTestFinished }) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
    expect(formatIssueDate(certificate.issuedAt)).toBe('7 January 2027');
  },
);
