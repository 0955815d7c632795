import { palettes } from '../theme/tokens';

const { primary, mint, gold } = palettes.light;
const EYE_COLOR = '#06281C';

export const MARK_VIEW_BOX_SIZE = 120;

export interface MarkShape {
  path: string;
  color: string;
  /** Present for a line with round caps; absent for a filled shape. */
  strokeWidth?: number;
}

/** The paths of mark.svg, for the screens and the certificate. */
export const markShapes: MarkShape[] = [
  { path: 'M44 26C30 12 5 17 5 42c0 19 12 35 27 33 8-1 13-8 14-16z', color: primary },
  { path: 'M76 26c14-14 39-9 39 16 0 19-12 35-27 33-8-1-13-8-14-16z', color: primary },
  {
    path: 'M59 16h2a28 28 0 0 1 28 28v4a28 28 0 0 1 -28 28h-2a28 28 0 0 1 -28 -28v-4a28 28 0 0 1 28 -28z',
    color: mint,
  },
  { path: 'M60 62v26a15 15 0 0 0 15 15h13', color: mint, strokeWidth: 18 },
  { path: 'M101 103a7 7 0 0 0 14 0a7 7 0 0 0 -14 0z', color: gold },
  { path: 'M42.8 46a4.2 4.2 0 0 0 8.4 0a4.2 4.2 0 0 0 -8.4 0z', color: EYE_COLOR },
  { path: 'M68.8 46a4.2 4.2 0 0 0 8.4 0a4.2 4.2 0 0 0 -8.4 0z', color: EYE_COLOR },
  { path: 'M56 72h8M56 80h8', color: primary, strokeWidth: 2.6 },
];
