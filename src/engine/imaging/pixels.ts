import type { Size } from '../../types/geometry';

/** An opaque image, laid out like the browser's ImageData. */
export interface Pixels extends Size {
  /** RGBA, row by row. */
  data: Uint8ClampedArray<ArrayBuffer>;
}

export function createPixels({ width, height }: Size): Pixels {
  return { data: new Uint8ClampedArray(width * height * 4), width, height };
}

/** The size with its long side brought down to `maxSide`, in whole pixels. Never enlarges. */
export function fitWithin({ width, height }: Size, maxSide: number): Size {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function luma(red: number, green: number, blue: number): number {
  return (77 * red + 150 * green + 29 * blue) >> 8;
}
