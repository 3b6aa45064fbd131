import type { Size } from '../../types/geometry';
import { clamp } from '../../utils/numbers';
import type { Pixels } from './pixels';

/** One number per pixel, row by row. */
export interface Plane extends Size {
  values: Float32Array;
}

export function createPlane({ width, height }: Size): Plane {
  return { values: new Float32Array(width * height), width, height };
}

export function planeOf(size: Size, valueAt: (index: number) => number): Plane {
  const plane = createPlane(size);
  for (let index = 0; index < plane.values.length; index++) plane.values[index] = valueAt(index);
  return plane;
}

/** Red is channel 0, green 1 and blue 2. */
export function channelOf(pixels: Pixels, channel: number): Plane {
  const plane = createPlane(pixels);
  const { values } = plane;
  for (let index = 0; index < values.length; index++)
    values[index] = pixels.data[index * 4 + channel]!;
  return plane;
}

/** The index of the pixel under a point, or of the nearest one when the point lies outside. */
export function indexAt({ width, height }: Size, x: number, y: number): number {
  return (clamp(y, 0, height - 1) | 0) * width + (clamp(x, 0, width - 1) | 0);
}

/** The mean of the square that reaches `radius` pixels from each pixel. */
export function blur(plane: Plane, radius: number): Plane {
  return blurRowsIntoColumns(blurRowsIntoColumns(plane, radius), radius);
}

function blurRowsIntoColumns({ values, width, height }: Plane, radius: number): Plane {
  const result = createPlane({ width: height, height: width });
  const blurred = result.values;
  const weight = 1 / (2 * radius + 1);
  for (let y = 0; y < height; y++) {
    const row = y * width;
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += values[row + clamp(x, 0, width - 1)]!;
    for (let x = 0; x < width; x++) {
      blurred[x * height + y] = sum * weight;
      sum +=
        values[row + Math.min(width - 1, x + radius + 1)]! - values[row + Math.max(0, x - radius)]!;
    }
  }
  return result;
}
