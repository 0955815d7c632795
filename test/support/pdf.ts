import { extractText, getDocumentProxy, getMeta } from 'unpdf';

/** Reads `bytes` with PDF.js, which shares no code with pdf-lib. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const page = await pdf.getPage(1);
  const { text, totalPages } = await extractText(pdf, { mergePages: true });
  const { width, height } = page.getViewport({ scale: 1 });
  return {
    text: text.replace(/\s+/g, ' '),
    title: (await getMeta(pdf)).info.Title,
    textItems: (await page.getTextContent()).items,
    hasImage: bytes.includes('/Subtype /Image'),
    pageCount: totalPages,
    width,
    height,
  };
}
