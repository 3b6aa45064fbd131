import type { Box, Point, Quad, QuarterTurn } from '../types/geometry';
import type { PageText } from '../types/page';

/** In fractions of the page. */
export const WHOLE_PAGE: Box = { x: 0, y: 0, width: 1, height: 1 };

export const centreOf = ({ x, y, width, height }: Box): Point => ({
  x: x + width / 2,
  y: y + height / 2,
});

export const contains = (box: Box, { x, y }: Point) =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

export const cornersOf = ({ x, y, width, height }: Box): Quad => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

export function boundsOf(points: readonly Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Clockwise, with y growing downwards. */
export function rotateAbout(centre: Point, { x, y }: Point, degrees: number): Point {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const [right, down] = [x - centre.x, y - centre.y];
  return { x: centre.x + right * cos - down * sin, y: centre.y + right * sin + down * cos };
}

const UNDO_TURN: Record<QuarterTurn, (point: Point) => Point> = {
  0: (point) => point,
  90: ({ x, y }) => ({ x: y, y: 1 - x }),
  180: ({ x, y }) => ({ x: 1 - x, y: 1 - y }),
  270: ({ x, y }) => ({ x: 1 - y, y: x }),
};

/** Where a box among a page's upright words lies on the page as shown, in fractions of it. */
export function shownBox(
  { width, height, turn, skew = 0 }: Pick<PageText, 'width' | 'height' | 'turn' | 'skew'>,
  box: Box,
): Box {
  return boundsOf(
    cornersOf(box)
      .map((corner) => rotateAbout({ x: width / 2, y: height / 2 }, corner, skew))
      .map(({ x, y }) => UNDO_TURN[turn]({ x: x / width, y: y / height })),
  );
}
