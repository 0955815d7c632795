import { fitName, NAME_BOX, NAME_LINE_HEIGHT } from '../../core/certificate/fitName';
import type { LetteringRequest, NameImage } from '../../core/certificate/lettering';
import { createContext } from './canvas';

/** 432 dots per inch. */
const PIXELS_PER_POINT = 6;
const PADDING_PIXELS = 24;
const MEASURING_FONT_SIZE = 100;
const JPEG_QUALITY = 0.95;

/** The direction of the first letter of `text`, as the browser determines it. */
function getDirection(text: string): CanvasDirection {
  const element = Object.assign(document.createElement('p'), { dir: 'auto', textContent: text });
  document.body.append(element);
  const { direction } = getComputedStyle(element);
  element.remove();
  return direction === 'rtl' ? 'rtl' : 'ltr';
}

/** Measures the glyphs themselves, since stacked marks can exceed the font's line height. */
function measureLines(lines: string[], fontSize: number) {
  const context = createContext(1, 1, fontSize);
  const metrics = lines.map(line => context.measureText(line));
  const ascent = Math.max(...metrics.map(line => line.actualBoundingBoxAscent));
  const descent = Math.max(...metrics.map(line => line.actualBoundingBoxDescent));
  const lineHeight = Math.max(fontSize * NAME_LINE_HEIGHT, ascent + descent);
  const width = Math.max(...metrics.map(line => line.width));
  return { ascent, lineHeight, width, height: ascent + descent + lineHeight * (lines.length - 1) };
}

export function drawName({ name, color, backgroundColor }: LetteringRequest): NameImage {
  const measuringContext = createContext(1, 1, MEASURING_FONT_SIZE);
  const { lines, fontSize } = fitName(
    name,
    text => measuringContext.measureText(text).width / MEASURING_FONT_SIZE,
  );
  const fontPixels = fontSize * PIXELS_PER_POINT;
  const block = measureLines(lines, fontPixels);
  const width = Math.ceil(block.width) + 2 * PADDING_PIXELS;
  const height = Math.ceil(block.height) + 2 * PADDING_PIXELS;

  const context = createContext(width, height, fontPixels);
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, width, height);
  context.fillStyle = color;
  context.textAlign = 'center';
  context.direction = getDirection(name);
  lines.forEach((line, index) =>
    context.fillText(line, width / 2, PADDING_PIXELS + block.ascent + index * block.lineHeight),
  );

  const scale = Math.min(1 / PIXELS_PER_POINT, NAME_BOX.width / width, NAME_BOX.height / height);
  return {
    dataUrl: context.canvas.toDataURL('image/jpeg', JPEG_QUALITY),
    width: width * scale,
    height: height * scale,
  };
}
