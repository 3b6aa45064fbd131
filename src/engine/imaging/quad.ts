import type { Point, Quad, Size } from '../../types/geometry';

export function mapQuad([a, b, c, d]: Quad, move: (corner: Point) => Point): Quad {
  return [move(a), move(b), move(c), move(d)];
}

export function inPixels(quad: Quad, { width, height }: Size): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: x * width, y: y * height }));
}

export function distance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function inFractions(quad: Quad, { width, height }: Size): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: x / width, y: y / height }));
}

export function midpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

/** A stretch of an outline that runs clockwise, so that the page lies to its right. */
export type Side = [from: Point, to: Point];

export function sidesOf([a, b, c, d]: Quad): Side[] {
  // prettier-ignore
  return [[a, b], [b, c], [c, d], [d, a]];
}

/** The point `share` of the way along a side, and `inset` pixels to its right. */
export function pointAlong([from, to]: Side, share: number, inset = 0): Point {
  const across = inset / distance(from, to);
  return {
    x: from.x + (to.x - from.x) * share - (to.y - from.y) * across,
    y: from.y + (to.y - from.y) * share + (to.x - from.x) * across,
  };
}

/** How far to the right of the line through `from` and `to` a point lies. */
export function insetFrom(from: Point, to: Point, { x, y }: Point): number {
  return ((to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x)) / distance(from, to);
}

/** How far inside a clockwise, convex quad a point lies. Negative outside. */
export function depthInside([a, b, c, d]: Quad, point: Point): number {
  return Math.min(
    insetFrom(a, b, point),
    insetFrom(b, c, point),
    insetFrom(c, d, point),
    insetFrom(d, a, point),
  );
}

/** Positive when the corners run clockwise. */
export function areaOf([a, b, c, d]: Quad): number {
  return ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
}

/** Where the endless lines through two sides meet. */
export function crossing([a, b]: Side, [c, d]: Side): Point {
  const [near, far] = [insetFrom(c, d, a), insetFrom(c, d, b)];
  return pointAlong([a, b], near / (near - far));
}

/** The same corners, starting from the one at `first`. */
export function startingAt(quad: Quad, first: number): Quad {
  const corner = (step: number) => quad[(first + step) % 4]!;
  return [corner(0), corner(1), corner(2), corner(3)];
}
