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
  const starts = new Float64Array(count).map((_, x) => Math.max(0, (x + 0.5) * step - reach));
  const ends = new Float64Array(count).map((_, x) =>
    Math.min(width - 1e-6, (x + 0.5) * step + reach),
  );
  const sums = new Int32Array(width + 1);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    for (let x = 0, total = 0; x < width; x++) sums[x + 1] = total += data[row + x]!;
    for (let x = 0; x < count; x++) {
      const start = starts[x]!;
      const end = ends[x]!;
      const first = start | 0;
      const last = end | 0;
      const parts = (end - last) * data[row + last]! - (start - first) * data[row + first]!;
      levels[x * height + y] = ((sums[last]! - sums[first]! + parts) / (end - start) + 0.5) | 0;
    }
  }
  return turned;
}
