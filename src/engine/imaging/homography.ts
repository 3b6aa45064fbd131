import type { Point, Quad } from '../../types/geometry';
import { spread } from '../../utils/numbers';

/** A perspective transform: a 3 by 3 matrix, row by row. */
export type Homography = [number, number, number, number, number, number, number, number, number];

/** Takes the unit square's corners to the quad's (Heckbert's closed form). */
export function squareToQuad([p0, p1, p2, p3]: Quad): Homography {
  const skewX = p0.x - p1.x + p2.x - p3.x;
  const skewY = p0.y - p1.y + p2.y - p3.y;
  const determinant = (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (skewX * (p3.y - p2.y) - skewY * (p3.x - p2.x)) / determinant;
  const h = (skewY * (p1.x - p2.x) - skewX * (p1.y - p2.y)) / determinant;
  // prettier-ignore
  return [
    p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x, p0.x,
    p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y, p0.y,
    g, h, 1,
  ];
}

/** The adjugate: a homography's scale is arbitrary, so it needs no division by the determinant. */
export function invert([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  // prettier-ignore
  return [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
}

export function project([a, b, c, d, e, f, g, h, i]: Homography, { x, y }: Point): Point {
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

/** An even grid over a quad, `count` points each way. */
export function pointsWithin(quad: Quad, count: number): Point[] {
  const transform = squareToQuad(quad);
  const shares = spread(count);
  return shares.flatMap((y) => shares.map((x) => project(transform, { x, y })));
}
