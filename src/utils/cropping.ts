import type { Point, Quad, Size } from '../types/geometry';
import { centreOf, cornersOf, rotateAbout, WHOLE_PAGE } from './boxes';
import { clamp } from './numbers';

export const UNCROPPED = cornersOf(WHOLE_PAGE);

// The least area between a corner's two sides, as a share of the picture.
const MIN_CORNER_AREA = 0.004;

function isConvex([a, b, c, d]: Quad): boolean {
  const area = (from: Point, via: Point, to: Point) =>
    (via.x - from.x) * (to.y - via.y) - (via.y - from.y) * (to.x - via.x);
  return Math.min(area(a, b, c), area(b, c, d), area(c, d, a), area(d, a, b)) >= MIN_CORNER_AREA;
}

/** A move that would fold the crop over itself, or squash it flat, is not made. */
export function moveCorner(quad: Quad, index: number, to: Point): Quad {
  const moved: Quad = [...quad];
  moved[index] = { x: clamp(to.x, 0, 1), y: clamp(to.y, 0, 1) };
  return isConvex(moved) ? moved : quad;
}

/** An SVG path through the corners, on a picture of this size. */
export const quadPath = (corners: Point[], { width, height }: Size) =>
  `M${corners.map(({ x, y }) => `${x * width} ${y * height}`).join('L')}Z`;

/** Where a point, in fractions of a picture, lies after whole quarter turns of the picture. */
export const turnPoint = (point: Point, degrees: number) =>
  rotateAbout(centreOf(WHOLE_PAGE), point, degrees);
