import { fromUint8Array, toUint8Array } from 'js-base64';
import { create } from 'zustand';
import { PDF_MIME_TYPE, type Documents, type PdfFile } from '../../src/services/documents';

export const useDocumentSwitches = create(() => ({
  cancelsDialogs: false,
  lacksViewer: false,
  isDiskFull: false,
}));

const objectUrls: string[] = [];

function writeFile(file: PdfFile): Promise<string> {
  if (useDocumentSwitches.getState().isDiskFull) return Promise.reject(new Error('ENOSPC'));
  const bytes = new Uint8Array(toUint8Array(file.base64));
  const url = URL.createObjectURL(new Blob([bytes], { type: PDF_MIME_TYPE }));
  objectUrls.push(url);
  return Promise.resolve(url);
}

/** Stands in for the share sheet and the file picker. Resolves to false when cancelled. */
async function downloadFile(file: PdfFile): Promise<boolean> {
  const href = await writeFile(file);
  if (useDocumentSwitches.getState().cancelsDialogs) return false;
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  return true;
}

export const devDocuments: Documents = {
  async readFont(fontFamily) {
    const response = await fetch(
      new URL(`../../src/assets/fonts/${fontFamily}.ttf`, import.meta.url),
    );
    return fromUint8Array(new Uint8Array(await response.arrayBuffer()));
  },

  async open(file) {
    const url = await writeFile(file);
    if (useDocumentSwitches.getState().lacksViewer) return 'no_viewer';
    window.open(url);
    return 'opened';
  },

  async share(file) {
    await downloadFile(file);
  },

  save: async file => ((await downloadFile(file)) ? 'saved_to_downloads' : 'unconfirmed'),

  deleteAll() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
    return Promise.resolve();
  },
};
