import type { Point, Quad } from '../../../types/geometry';
import { spread, thinned } from '../../../utils/numbers';
import type { Colour } from '../colour';
import {
  depthInside,
  distance,
  inPixels,
  midpoint,
  pointAlong,
  type Side,
  startingAt,
} from '../quad';
import { type Scene, surfaceAt } from '../scene';

/** A spot of print, with the colour of what it is printed on. */
export interface Mark {
  point: Point;
  ground: Colour;
  /** The line of text that it is part of, where OCR found it. */
  line?: Side;
}

const CELL = 8;
const MOST_MARKS = 400;
const INK_DEPTH = 0.18;
/** Print lies on an even ground. In carpet, stone and wood the ground varies as much as the marks. */
const ROUGHEST_GROUND = 0.25;
/** A rule or a grain changes in one direction only; letters change in every direction. */
const LEAST_ISOTROPY = 0.25;

/** Where the text is: along the OCR detector's lines when there are any, else wherever ink is. */
export function findPrint(scene: Scene, textLines: Quad[]): Mark[] {
  const spots =
    textLines.length > 0
      ? textLines.flatMap((box) => spotsAlong(middleLine(inPixels(box, scene))))
      : inkedCells(scene).map((point) => ({ point }));
  return thinned(spots, MOST_MARKS).map((spot) => ({
    ...spot,
    ground: surfaceAt(scene, spot.point),
  }));
}

export function marksInside(quad: Quad, marks: Mark[]): Mark[] {
  return marks.filter(({ point }) => depthInside(quad, point) > 0);
}

function middleLine(box: Quad): Side {
  const [a, b, c, d] = startingAt(box, distance(box[0], box[1]) > distance(box[1], box[2]) ? 0 : 1);
  return [midpoint(a, d), midpoint(b, c)];
}

function spotsAlong(line: Side): Omit<Mark, 'ground'>[] {
  return spread(Math.ceil(distance(...line) / CELL)).map((share) => ({
    point: pointAlong(line, share),
    line,
  }));
}

function inkedCells(scene: Scene): Point[] {
  const centres: Point[] = [];
  for (let top = 1; top + CELL < scene.height; top += CELL) {
    for (let left = 1; left + CELL < scene.width; left += CELL) {
      if (holdsLetters(scene, left, top)) centres.push({ x: left + CELL / 2, y: top + CELL / 2 });
    }
  }
  return centres;
}

function holdsLetters(
  { width, surface, ink: { values: ink } }: Scene,
  left: number,
  top: number,
): boolean {
  let [deepest, lightest, darkest] = [0, -Infinity, Infinity];
  let [xx, xy, yy] = [0, 0, 0];
  for (let y = top; y < top + CELL; y++) {
    for (let index = y * width + left; index < y * width + left + CELL; index++) {
      deepest = Math.max(deepest, ink[index]!);
      lightest = Math.max(lightest, surface.light.values[index]!);
      darkest = Math.min(darkest, surface.light.values[index]!);
      const across = ink[index + 1]! - ink[index - 1]!;
      const down = ink[index + width]! - ink[index - width]!;
      xx += across * across;
      xy += across * down;
      yy += down * down;
    }
  }
  const isotropy = (4 * (xx * yy - xy * xy)) / (xx + yy) ** 2;
  return (
    deepest > INK_DEPTH &&
    lightest - darkest < ROUGHEST_GROUND * deepest &&
    isotropy > LEAST_ISOTROPY
  );
}
