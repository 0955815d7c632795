/** A canvas context whose font is the system's bold sans-serif at `fontSize` pixels. */
export function createContext(
  width: number,
  height: number,
  fontSize: number,
): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a canvas of ${width} by ${height} pixels.`);
  context.font = `bold ${fontSize}px system-ui, sans-serif`;
  return context;
}
