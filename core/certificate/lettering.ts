/** Asks the lettering page to draw `name` with the system's fonts. */
export interface LetteringRequest {
  name: string;
  color: string;
  backgroundColor: string;
}

export interface NameImage {
  /** A JPEG, which pdf-lib embeds without decoding it. */
  dataUrl: string;
  /** In points, within NAME_BOX. */
  width: number;
  height: number;
}

export type LetteringReply =
  | { type: 'drawn'; image: NameImage }
  | { type: 'missing_glyphs'; characters: string[] }
  | { type: 'blank' };
