import fontkit from '@pdf-lib/fontkit';
import {
  decodeFromBase64,
  LineCapStyle,
  PDFDocument,
  rgb,
  setCharacterSpacing,
  type Color,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib';
import type { MeasureText } from '../../../core/certificate/fitName';
import { fontFamilies } from '../../theme/tokens';
import type { Documents } from '../documents';
import {
  PAGE,
  type CertificateFont,
  type ImageElement,
  type PageElement,
  type PathElement,
  type TextElement,
} from './elements';

export interface PdfRenderer {
  /** Whether the embedded font prints `name` correctly. */
  canPrintName: (name: string) => boolean;
  measureName: MeasureText;
  /** Resolves to the base64 of a one-page PDF. */
  renderPdf: (elements: PageElement[], title: string) => Promise<string>;
}

/** pdf-lib does not position glyphs, which marks, joiners and conjoining Hangul letters need. */
const NEEDS_SHAPING_PATTERN = /[\p{M}\p{Default_Ignorable_Code_Point}\u1100-\u11ff]/u;

/** OpenType features that are slow to parse and of no use here: pdf-lib discards positioning. */
const DISABLED_FEATURES = [
  'calt',
  'ccmp',
  'clig',
  'liga',
  'locl',
  'frac',
  'numr',
  'dnom',
  'kern',
  'mark',
  'mkmk',
];

function parseColor(hexColor: string): Color {
  const readChannel = (start: number) => parseInt(hexColor.slice(start, start + 2), 16) / 255;
  return rgb(readChannel(1), readChannel(3), readChannel(5));
}

function drawPath(page: PDFPage, element: PathElement): void {
  page.drawSvgPath(element.path, {
    x: element.x,
    y: PAGE.height - element.y,
    scale: element.scale,
    color: element.fill ? parseColor(element.fill) : undefined,
    borderColor: element.stroke ? parseColor(element.stroke) : undefined,
    borderWidth: element.strokeWidth,
    borderLineCap: LineCapStyle.Round,
  });
}

function drawText(page: PDFPage, element: TextElement, font: PDFFont): void {
  const { text, fontSize, letterSpacing = 0 } = element;
  const width = font.widthOfTextAtSize(text, fontSize) + letterSpacing * (text.length - 1);
  page.pushOperators(setCharacterSpacing(letterSpacing));
  page.drawText(text, {
    x: element.centerX - width / 2,
    y: PAGE.height - element.baselineY,
    font,
    size: fontSize,
    color: parseColor(element.color),
  });
}

async function drawImage(page: PDFPage, element: ImageElement): Promise<void> {
  const { dataUrl, x, y, width, height } = element;
  const image = await page.doc.embedJpg(dataUrl);
  page.drawImage(image, { x, y: PAGE.height - y - height, width, height });
}

export async function createPdfRenderer(
  documents: Pick<Documents, 'readFont'>,
): Promise<PdfRenderer> {
  const readFont = async (font: CertificateFont) =>
    decodeFromBase64(await documents.readFont(fontFamilies[font]));
  const [regularBytes, boldBytes, monoBytes] = await Promise.all([
    readFont('regular'),
    readFont('bold'),
    readFont('mono'),
  ]);
  // Never embedded: subsetting caches glyphs without their code points, which breaks later text.
  const nameFont = fontkit.create(boldBytes);

  function canPrintName(name: string): boolean {
    // Glyph 0 is the missing-glyph box.
    const hasEveryGlyph = nameFont.glyphsForString(name).every(glyph => glyph.id !== 0);
    return hasEveryGlyph && !NEEDS_SHAPING_PATTERN.test(name);
  }

  function measureName(text: string): number {
    const glyphs = nameFont.glyphsForString(text);
    return glyphs.reduce((width, glyph) => width + glyph.advanceWidth, 0) / nameFont.unitsPerEm;
  }

  async function renderPdf(elements: PageElement[], title: string): Promise<string> {
    const pdf = await PDFDocument.create();
    pdf.setTitle(title, { showInWindowTitleBar: true });
    pdf.setAuthor('Trunkline');
    pdf.setCreator('Trunkline');
    pdf.setLanguage('en-GB');
    pdf.registerFontkit(fontkit);
    const features = Object.fromEntries(DISABLED_FEATURES.map(tag => [tag, false]));
    const embedFont = (bytes: Uint8Array) => pdf.embedFont(bytes, { subset: true, features });
    const fonts = {
      regular: await embedFont(regularBytes),
      bold: await embedFont(boldBytes),
      mono: await embedFont(monoBytes),
    };

    const page = pdf.addPage([PAGE.width, PAGE.height]);
    for (const element of elements) {
      if (element.type === 'path') drawPath(page, element);
      else if (element.type === 'text') drawText(page, element, fonts[element.font]);
      else await drawImage(page, element);
    }
    return pdf.saveAsBase64();
  }

  return { canPrintName, measureName, renderPdf };
}
