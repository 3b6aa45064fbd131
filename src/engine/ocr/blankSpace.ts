import type { Size } from '../../types/geometry';
import { range } from '../../utils/collections';
import { createGrey, type Grey } from './grey';

/** How sharp a corner of print is: above the sensor's noise, by a share of the brightness. */
const CORNER = { noise: 6, share: 0.12 };
/** Wide enough to span the soft edge of blurred print. */
const SPAN = 3;
const FEWEST_CORNERS = 2;
/** The detector needs this much paper around print, and two lines must not seem to touch. */
const MARGIN = 16;

export interface BusyParts {
  rows: number[];
  columns: number[];
}

/** The rows and columns that are near print. The detector's time goes by area, so it sees no others. */
export function busyParts({ data, width, height }: Grey): BusyParts {
  const [inRow, inColumn] = [new Uint32Array(height), new Uint32Array(width)];
  for (let y = SPAN; y < height; y++) {
    for (let x = SPAN, at = y * width + SPAN; x < width; x++, at++) {
      // Letters are full of corners. A straight rule has none, so this leaves it out.
      const above = at - SPAN * width;
      const corner = data[at]! - data[at - SPAN]! - data[above]! + data[above - SPAN]!;
      if (Math.abs(corner) <= CORNER.noise + CORNER.share * data[at]!) continue;
      inRow[y]!++;
      inColumn[x]!++;
    }
  }
  return { rows: nearPrint(inRow), columns: nearPrint(inColumn) };
}

function nearPrint(corners: Uint32Array): number[] {
  return range(corners.length).filter((at) =>
    corners
      .subarray(Math.max(0, at - MARGIN), at + MARGIN + 1)
      .some((count) => count >= FEWEST_CORNERS),
  );
}

export function pick({ data, width }: Grey, { rows, columns }: BusyParts): Grey {
  const picked = createGrey(columns.length, rows.length);
  let at = 0;
  for (const y of rows) for (const x of columns) picked.data[at++] = data[y * width + x]!;
  return picked;
}

export function putBack(
  { data }: Grey,
  { rows, columns }: BusyParts,
  { width, height }: Size,
): Grey {
  const whole = createGrey(width, height);
  let at = 0;
  for (const y of rows) for (const x of columns) whole.data[y * width + x] = data[at++]!;
  return whole;
}
