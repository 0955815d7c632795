import { fitName } from '../../../core/certificate/fitName';
import type {
  LetteringReply,
  LetteringRequest,
  NameImage,
} from '../../../core/certificate/lettering';
import type { Certificate } from '../../../core/records';
import type { Documents, PdfFile } from '../documents';
import type { PageElement } from './elements';
import { createLayout, formatIssueDate, NAME_COLORS, type TypesetName } from './layout';
import type { PdfRenderer } from './pdfRenderer';

export type RequestLettering = (request: LetteringRequest) => Promise<LetteringReply>;

export interface CertificateDocument {
  elements: PageElement[];
  file: PdfFile;
}

/** Both functions reject with UnprintableNameError when no font can draw the name. */
export interface CertificateBuilder {
  typesetName: (name: string) => Promise<TypesetName>;
  buildDocument: (certificate: Certificate) => Promise<CertificateDocument>;
}

/** `message` is written for the learner. */
export class UnprintableNameError extends Error {}

function getNameImage(reply: LetteringReply): NameImage {
  switch (reply.type) {
    case 'drawn':
      return reply.image;
    case 'blank':
      throw new UnprintableNameError('This name has only invisible characters. Type it again.');
    case 'missing_glyphs':
      throw new UnprintableNameError(
        `This phone has no font for “${reply.characters.join('')}”, so it would print as empty boxes. Spell the name another way.`,
      );
  }
}

/** The builder keeps the fonts (over 5 MB) in memory, so hold it only while it is needed. */
export function createCertificateBuilder(
  documents: Pick<Documents, 'readFont'>,
  requestLettering: RequestLettering,
): CertificateBuilder {
  let renderer: PdfRenderer | undefined;
  const nameImages = new Map<string, NameImage>();

  async function getRenderer(): Promise<PdfRenderer> {
    // A dynamic import, so that pdf-lib and fontkit are not evaluated at launch.
    const { createPdfRenderer } = await import('./pdfRenderer');
    renderer ??= await createPdfRenderer(documents);
    return renderer;
  }

  async function typesetName(name: string): Promise<TypesetName> {
    const { canPrintName, measureName } = await getRenderer();
    if (canPrintName(name)) return fitName(name, measureName);
    const image =
      nameImages.get(name) ?? getNameImage(await requestLettering({ name, ...NAME_COLORS }));
    nameImages.set(name, image);
    return image;
  }

  async function buildDocument(certificate: Certificate): Promise<CertificateDocument> {
    const { printedName, issuedAt, serial } = certificate;
    const name = await typesetName(printedName);
    const elements = createLayout({ name, issueDate: formatIssueDate(issuedAt), serial });
    const { renderPdf } = await getRenderer();
    const base64 = await renderPdf(elements, `Trunkline PHP certificate: ${printedName}`);
    return { elements, file: { name: `Trunkline-certificate-${serial}.pdf`, base64 } };
  }

  return { typesetName, buildDocument };
}
