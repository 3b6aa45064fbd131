export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle whose `x` and `y` are its top left corner. */
export interface Box extends Point, Size {}

/** Four corners, clockwise from the top left, as fractions of the image's width and height. */
export type Quad = [Point, Point, Point, Point];

/** Degrees clockwise. */
export type QuarterTurn = 0 | 90 | 180 | 270;
