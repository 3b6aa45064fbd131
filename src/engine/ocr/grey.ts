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

export const rowsOf = ({ data, width }: Grey, from: number, to: number): Grey => ({
  data: data.slice(from * width, to * width),
  width,
  height: to - from,
});

/** Each new pixel is the mean of the area that it covers. */
export const resample = (source: Grey, { width, height }: Size) =>
  resampleRows(resampleRows(source, width), height);

/** Rows come out as columns, so that doing this twice resamples both ways. */
function resampleRows({ data, width, height }: Grey, count: number): Grey {
  const turned = createGrey(height, count);
  const levels = turned.data;
  const step = width / count;
  const reach = Math.max(1, step) / 2;
  const sums = new Int32Array(width + 2);
  const sumTo = (x: number) => sums[x | 0]! + (x - (x | 0)) * (sums[(x | 0) + 1]! - sums[x | 0]!);
  for (let y = 0; y < height; y++) {
    for (let x = 0, total = 0; x < width; x++) sums[x + 1] = total += data[y * width + x]!;
    for (let x = 0; x < count; x++) {
      const start = Math.max(0, (x + 0.5) * step - reach);
      const end = Math.min(width, (x + 0.5) * step + reach);
      levels[x * height + y] = (sumTo(end) - sumTo(start)) / (end - start);
    }
  }
  return turned;
}
