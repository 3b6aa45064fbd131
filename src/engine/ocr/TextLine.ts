import type { Point } from '../../types/geometry';

/** A band around one line of print, in the image's pixels. */
export interface TextLine {
  centre: Point;
  /** The way that it reads, in radians clockwise from left-to-right. */
  angle: number;
  length: number;
  /** From the top of tall letters to the tails below the line. */
  height: number;
  /** On curled paper, how far the ends hang below the middle. */
  bend: number;
}

/** `along` and `across` are pixels from the line's centre, rightwards and downwards as it reads. */
export function pointOn(
  { centre, angle, length, bend }: TextLine,
  along: number,
  across: number,
): Point {
  const down = across + bend * (((2 * along) / length) ** 2 - 1 / 3);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: centre.x + along * cos - down * sin, y: centre.y + along * sin + down * cos };
}

/** The reverse of `pointOn`, taking the line as straight. */
export function placeOn({ centre, angle }: TextLine, { x, y }: Point) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const [right, down] = [x - centre.x, y - centre.y];
  return { along: right * cos + down * sin, across: down * cos - right * sin };
}

export const turnedOver = (line: TextLine): TextLine => ({
  ...line,
  angle: line.angle + Math.PI,
  bend: -line.bend,
});

export const isAlong = (angle: number, axis: number) =>
  Math.abs(Math.cos(angle - axis)) > Math.SQRT1_2;

/** The way that most of the lines lie, within a quarter turn of level. */
export function mainAxis(lines: TextLine[]): number {
  let [x, y] = [0, 0];
  for (const { angle, length, height } of lines) {
    x += (length - height) * Math.cos(2 * angle);
    y += (length - height) * Math.sin(2 * angle);
  }
  return Math.atan2(y, x) / 2;
}

/** The lines that lie the page's main way, then those that cross it, each group facing one way. */
export function byDirection(lines: TextLine[]): [TextLine[], TextLine[]] {
  const axis = mainAxis(lines);
  const facing = (way: number) =>
    lines
      .filter(({ angle }) => isAlong(angle, way))
      .map((line) => (Math.cos(line.angle - way) < 0 ? turnedOver(line) : line));
  return [facing(axis), facing(axis + Math.PI / 2)];
}

export function holds(line: TextLine, point: Point): boolean {
  const { along, across } = placeOn(line, point);
  return Math.abs(along) < line.length / 2 && Math.abs(across) < line.height / 2;
}
