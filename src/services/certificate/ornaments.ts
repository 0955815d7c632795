import { MARK_VIEW_BOX_SIZE, markShapes } from '../../assets/markShapes';
import { palettes } from '../../theme/tokens';
import { PAGE, type PathElement } from './elements';

type Shape = Omit<PathElement, 'type' | 'x' | 'y'>;

const { primary, primaryPressed, gold, paper } = palettes.light;
const CHECK_PATH = 'M-4.5 0.5L-1.5 3.5M-1.5 3.5L4.5 -3';
const SEAL_SCALLOP_COUNT = 18;

function positionShapes(x: number, y: number, shapes: Shape[]): PathElement[] {
  return shapes.map(shape => ({ type: 'path', x, y, ...shape }));
}

function createCirclePath(radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${-radius} 0${arc} ${radius} 0${arc} ${-radius} 0Z`;
}

function createBorderPath(inset: number): string {
  return `M${inset} ${inset}H${PAGE.width - inset}V${PAGE.height - inset}H${inset}Z`;
}

/** A border whose corners curve inwards with `radius`. */
function createNotchedBorderPath(inset: number, radius: number): string {
  const width = PAGE.width - 2 * (inset + radius);
  const height = PAGE.height - 2 * (inset + radius);
  const arc = `a${radius} ${radius} 0 0 0`;
  return [
    `M${inset + radius} ${inset}`,
    `h${width}${arc} ${radius} ${radius}`,
    `v${height}${arc} ${-radius} ${radius}`,
    `h${-width}${arc} ${-radius} ${-radius}`,
    `v${-height}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

function createScallopedPath(radius: number): string {
  const arcs = Array.from({ length: SEAL_SCALLOP_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * (index + 1)) / SEAL_SCALLOP_COUNT;
    const [x, y] = [Math.cos(angle), Math.sin(angle)].map(ratio => (radius * ratio).toFixed(2));
    return `A${radius / 5} ${radius / 5} 0 0 1 ${x} ${y}`;
  });
  return `M${radius} 0${arcs.join('')}Z`;
}

export function createFrame(): PathElement[] {
  return positionShapes(0, 0, [
    { path: createBorderPath(22), stroke: primary, strokeWidth: 5 },
    { path: createNotchedBorderPath(33, 14), stroke: gold, strokeWidth: 1.5 },
  ]);
}

export function createMark(centerX: number, top: number, size: number): PathElement[] {
  const scale = size / MARK_VIEW_BOX_SIZE;
  const shapes = markShapes.map(({ path, color, strokeWidth }) =>
    strokeWidth ? { path, scale, stroke: color, strokeWidth } : { path, scale, fill: color },
  );
  return positionShapes(centerX - size / 2, top, shapes);
}

export function createRule(centerX: number, y: number, width: number, color: string): PathElement {
  const path = `M${-width / 2} 0h${width}`;
  return { type: 'path', x: centerX, y, path, stroke: color, strokeWidth: 1.2 };
}

export function createCheckBadge(centerX: number, centerY: number): PathElement[] {
  return positionShapes(centerX, centerY, [
    { path: createCirclePath(16), fill: paper },
    { path: createCirclePath(11), fill: primary },
    { path: CHECK_PATH, stroke: paper, strokeWidth: 2 },
  ]);
}

export function createSeal(centerX: number, centerY: number): PathElement[] {
  return positionShapes(centerX, centerY, [
    { path: 'M-20 14L-34 46L-21 44L-14 55L0 22Z', fill: primary },
    { path: 'M20 14L34 46L21 44L14 55L0 22Z', fill: primary },
    { path: createScallopedPath(30), fill: gold },
    { path: createCirclePath(23), stroke: paper, strokeWidth: 1.2 },
    { path: CHECK_PATH, scale: 2.3, stroke: primaryPressed, strokeWidth: 2 },
  ]);
}
