import type { NameImage } from '../../../core/certificate/lettering';

/** A4 landscape, in points. The origin of all coordinates is the top left corner. */
export const PAGE = { width: 842, height: 595 };

export type CertificateFont = 'regular' | 'bold' | 'mono';

/** An SVG path, scaled by `scale` and then moved to (`x`, `y`). Strokes have round caps. */
export interface PathElement {
  type: 'path';
  path: string;
  x: number;
  y: number;
  scale?: number;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** One line of text. */
export interface TextElement {
  type: 'text';
  text: string;
  centerX: number;
  baselineY: number;
  font: CertificateFont;
  fontSize: number;
  color: string;
  letterSpacing?: number;
}

export interface ImageElement extends NameImage {
  type: 'image';
  x: number;
  y: number;
}

/** What both the PDF and the on-screen preview draw, in painting order. */
export type PageElement = PathElement | TextElement | ImageElement;
