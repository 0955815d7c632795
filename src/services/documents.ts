export const PDF_MIME_TYPE = 'application/pdf';

export interface PdfFile {
  /** With its extension. It becomes part of a file URL, so it has only URL-safe characters. */
  name: string;
  base64: string;
}

export type OpenOutcome = 'opened' | 'no_viewer';

/** `unconfirmed`: the learner cancelled, or handed the file to an app that reports no result. */
export type SaveOutcome = 'saved_to_files' | 'saved_to_downloads' | 'unconfirmed';

export interface Documents {
  /** Resolves to the base64 of `<fontFamily>.ttf` from src/assets/fonts. */
  readFont(fontFamily: string): Promise<string>;
  open(file: PdfFile): Promise<OpenOutcome>;
  /** Also resolves when the learner cancels. */
  share(file: PdfFile): Promise<void>;
  save(file: PdfFile): Promise<SaveOutcome>;
  /** Removes the app's own copies. Files that the learner saved or shared stay. */
  deleteAll(): Promise<void>;
}
