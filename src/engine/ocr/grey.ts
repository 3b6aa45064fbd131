import type { Size } from '../../types/geometry';
import { luma, type Pixels } from '../imaging/pixels';

/** One byte a pixel, row by row. */
export interface Grey extends Size {
  data: Uint8ClampedArray;
}

export const createGrey = (width: number, height: number): Grey => ({
  data: new Uint8ClampedArray(width * height),
  width,
  height,
});

export function toGrey({ data, width, height }: Pixels): Grey {
  const grey = createGrey(width, height);
  const levels = grey.data;
  for (let at = 0; at < levels.length; at++) {
    levels[at] = luma(data[4 * at]!, data[4 * at + 1]!, data[4 * at + 2]!);
  }
  return grey;
}

export function columnsOf({ data, width, height }: Grey, from: number, to: number): Grey {
  const [left, right] = [Math.max(0, Math.round(from)), Math.min(width, Math.round(to))];
  const part = createGrey(right - left, height);
  for (let y = 0; y < height; y++) {
    part.data.set(data.subarray(y * width + left, y * width + right), y * part.width);
  }
  return part;
}
