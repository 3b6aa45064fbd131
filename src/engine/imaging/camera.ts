import type { Quad, Size } from '../../types/geometry';
import { type Homography, squareToQuad } from './homography';
import { mapQuad } from './quad';

interface Shape {
  /** Width over height. */
  aspect: number;
  /** The cosine of the angle between its sides: 0 for a rectangle. */
  skew: number;
}

/** Focal lengths in image diagonals. A phone's main lens is about 28 mm on a 43 mm diagonal. */
const USUAL_FOCAL_LENGTH = 0.7;
const SHORTEST_FOCAL_LENGTH = 0.5;
const LONGEST_FOCAL_LENGTH = 2;
/** Below this convergence of both pairs of sides, the corners say little about the lens. */
const TELLING_CONVERGENCE = 0.01;

/** The flat shape that a camera aimed at the image's centre saw as `corners`, given in pixels. */
export function trueShape(corners: Quad, { width, height }: Size): Shape {
  const diagonal = Math.hypot(width, height);
  const centred = mapQuad(corners, ({ x, y }) => ({
    x: (x - width / 2) / diagonal,
    y: (y - height / 2) / diagonal,
  }));
  const transform = squareToQuad(centred);
  const [a, b, , d, e, , g, h] = transform;
  const focal = focalLength(transform);
  const across = Math.hypot(a, d, g * focal);
  const down = Math.hypot(b, e, h * focal);
  return {
    aspect: across / down,
    skew: Math.abs(a * b + d * e + g * h * focal ** 2) / (across * down),
  };
}

/** The lens that makes the sides square to each other, drawn to the usual one when that is moot. */
function focalLength([a, b, , d, e, , g, h]: Homography): number {
  const convergence = g * h;
  const prior = TELLING_CONVERGENCE ** 2;
  const squared =
    (prior * USUAL_FOCAL_LENGTH ** 2 - convergence * (a * b + d * e)) / (prior + convergence ** 2);
  return Math.min(LONGEST_FOCAL_LENGTH, Math.sqrt(Math.max(SHORTEST_FOCAL_LENGTH ** 2, squared)));
}
