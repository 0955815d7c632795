import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {
  PDF_MIME_TYPE,
  type Documents,
  type OpenOutcome,
  type PdfFile,
  type SaveOutcome,
} from '../services/documents';

/** Below this API level, writing to Downloads needs a storage permission, which the app lacks. */
const MEDIA_STORE_API_LEVEL = 29;

/** In the cache, the only private directory that react-native-share can read on Android. */
function getOutputDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/documents`;
}

/** Called before every use, because the system may empty the cache at any time. */
async function writeFile({ name, base64 }: PdfFile): Promise<string> {
  const path = `${getOutputDirectory()}/${name}`;
  await BlobUtil.fs.writeFile(path, base64, 'base64');
  return path;
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

async function shareFile(file: PdfFile): Promise<void> {
  const path = await writeFile(file);
  await Share.open({ url: `file://${path}`, type: PDF_MIME_TYPE, failOnCancel: false });
}

async function openFile(file: PdfFile): Promise<OpenOutcome> {
  const path = await writeFile(file);
  try {
    if (Platform.OS === 'android') await BlobUtil.android.actionViewIntent(path, PDF_MIME_TYPE);
    // The same function as presentPreview, whose declaration omits the returned promise.
    else await BlobUtil.ios.openDocument(path);
    return 'opened';
  } catch (error) {
    if (hasErrorCode(error, 'ENOAPP')) return 'no_viewer';
    throw error;
  }
}

async function saveToFiles(file: PdfFile): Promise<SaveOutcome> {
  const path = await writeFile(file);
  try {
    await Share.open({ url: `file://${path}`, type: PDF_MIME_TYPE, saveToFiles: true });
    return 'saved_to_files';
  } catch (error) {
    // The document picker rejects on cancel, regardless of `failOnCancel`.
    if (hasErrorCode(error, 'CANCELLED')) return 'unconfirmed';
    throw error;
  }
}

async function saveFile(file: PdfFile): Promise<SaveOutcome> {
  if (Platform.OS !== 'android') return saveToFiles(file);
  if (Platform.Version < MEDIA_STORE_API_LEVEL) {
    await shareFile(file);
    return 'unconfirmed';
  }
  const description = { name: file.name, parentFolder: '', mimeType: PDF_MIME_TYPE };
  await BlobUtil.MediaCollection.copyToMediaStore(description, 'Download', await writeFile(file));
  return 'saved_to_downloads';
}

async function readFont(fontFamily: string): Promise<string> {
  const path =
    Platform.OS === 'android'
      ? BlobUtil.fs.asset(`fonts/${fontFamily}.ttf`)
      : `${BlobUtil.fs.dirs.MainBundleDir}/${fontFamily}.ttf`;
  return (await BlobUtil.fs.readFile(path, 'base64')) as string;
}

async function deleteAll(): Promise<void> {
  const directory = getOutputDirectory();
  if (await BlobUtil.fs.exists(directory)) await BlobUtil.fs.unlink(directory);
}

export const phoneDocuments: Documents = {
  readFont,
  open: openFile,
  share: shareFile,
  save: saveFile,
  deleteAll,
};
