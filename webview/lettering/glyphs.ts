import { createContext } from './canvas';

const PROBE_SIZE = 48;
/** Unassigned code points, for which the system can only draw its missing-glyph box. */
const UNASSIGNED_CHARACTERS = ['\u0378', '\u{50000}'];

const probeContext = createContext(PROBE_SIZE, PROBE_SIZE, PROBE_SIZE / 2);

/** Returns a string that is equal for characters that draw the same pixels. */
function rasterizeCharacter(character: string): string {
  probeContext.clearRect(0, 0, PROBE_SIZE, PROBE_SIZE);
  // A combining mark extends to the left of its origin.
  const x = Math.ceil(probeContext.measureText(character).actualBoundingBoxLeft);
  probeContext.fillText(character, x, PROBE_SIZE * 0.75);
  return probeContext.getImageData(0, 0, PROBE_SIZE, PROBE_SIZE).data.join();
}

/** The distinct characters of `text` that no font of the system has. */
export function findMissingGlyphs(text: string): string[] {
  const boxRasters = new Set(UNASSIGNED_CHARACTERS.map(rasterizeCharacter));
  boxRasters.delete(rasterizeCharacter(' '));
  return [...new Set(text)].filter(character => boxRasters.has(rasterizeCharacter(character)));
}

export function isBlank(text: string): boolean {
  const blankRaster = rasterizeCharacter(' ');
  return [...text].every(character => rasterizeCharacter(character) === blankRaster);
}
