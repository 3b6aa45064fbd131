import type { Size } from '../../types/geometry';
import { UNCROPPED } from '../../utils/cropping';
import { type Homography, project } from './homography';
import { createPixels, type Pixels } from './pixels';
import { distance, inPixels, mapQuad } from './quad';

/** Blending four neighbours skips no source pixel while samples lie less than this far apart. */
const WIDEST_STEP = 1.8;
/** Past this, halving the source first costs no sharpness. */
const HALVING_STEP = 2.4;
/** Pixels are blended as 32-bit words, two channels at a time. */
const ALTERNATE_BYTES = 0x00ff00ff;
/** In 256ths: half a pixel back to its centre, less the half that turns cutting into rounding. */
const TO_NEAREST_CENTRE = 127.5;

/** Draws the part of `source` that `transform` takes the unit square to, both in fractions. */
export function warp(source: Pixels, transform: Homography, size: Size): Pixels {
  const step = widestStep(source, transform, size);
  if (step <= WIDEST_STEP) return sample(source, transform, size);
  if (step > HALVING_STEP) return warp(halve(source), transform, size);
  return halve(sample(source, transform, { width: size.width * 2, height: size.height * 2 }));
}

function widestStep(source: Size, transform: Homography, { width, height }: Size): number {
  const [a, b, c, d] = inPixels(
    mapQuad(UNCROPPED, (corner) => project(transform, corner)),
    source,
  );
  return Math.max(
    distance(a, b) / width,
    distance(d, c) / width,
    distance(a, d) / height,
    distance(b, c) / height,
  );
}

function sample(source: Pixels, [a, b, c, d, e, f, g, h, i]: Homography, size: Size): Pixels {
  const result = createPixels(size);
  const from = wordsOf(source);
  const to = wordsOf(result);
  const { width, height } = source;
  // Places are in 256ths of a pixel.
  const lastX = (width - 1) << 8;
  const lastY = (height - 1) << 8;
  const stepX = (a * width * 256) / size.width;
  const stepY = (d * height * 256) / size.width;
  const stepDepth = g / size.width;
  for (let row = 0, index = 0; row < size.height; row++) {
    const v = (row + 0.5) / size.height;
    let alongX = (b * v + c) * width * 256 + stepX / 2;
    let alongY = (e * v + f) * height * 256 + stepY / 2;
    let depth = h * v + i + stepDepth / 2;
    for (const end = index + size.width; index < end; index++) {
      const scale = 1 / depth;
      const x = Math.min(Math.max((alongX * scale - TO_NEAREST_CENTRE) | 0, 0), lastX);
      const y = Math.min(Math.max((alongY * scale - TO_NEAREST_CENTRE) | 0, 0), lastY);
      const above = (y >> 8) * width + (x >> 8);
      const below = y < lastY ? above + width : above;
      const next = x < lastX ? 1 : 0;
      to[index] = blend(
        blend(from[above]!, from[above + next]!, x & 255),
        blend(from[below]!, from[below + next]!, x & 255),
        y & 255,
      );
      alongX += stepX;
      alongY += stepY;
      depth += stepDepth;
    }
  }
  return result;
}

function halve(source: Pixels): Pixels {
  const { width, height } = source;
  const result = createPixels({ width: Math.ceil(width / 2), height: Math.ceil(height / 2) });
  const from = wordsOf(source);
  const to = wordsOf(result);
  for (let y = 0, index = 0; y < height; y += 2) {
    const above = y * width;
    const below = Math.min(y + 1, height - 1) * width;
    for (let x = 0; x < width; x += 2, index++) {
      const next = Math.min(x + 1, width - 1);
      to[index] = blend(
        blend(from[above + x]!, from[above + next]!, 128),
        blend(from[below + x]!, from[below + next]!, 128),
        128,
      );
    }
  }
  return result;
}

/** `share` is the second pixel's part, out of 256. */
function blend(first: number, second: number, share: number): number {
  const even = blendBytes(first, second, share);
  const odd = blendBytes(first >> 8, second >> 8, share);
  return ((even >> 8) & ALTERNATE_BYTES) | (odd & ~ALTERNATE_BYTES);
}

function blendBytes(first: number, second: number, share: number): number {
  const rounding = 0x00800080;
  return (
    (Math.imul(first & ALTERNATE_BYTES, 256 - share) +
      Math.imul(second & ALTERNATE_BYTES, share) +
      rounding) |
    0
  );
}

function wordsOf({ data }: Pixels): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, data.length / 4);
}

export function resize(source: Pixels, size: Size): Pixels {
  if (source.width === size.width && source.height === size.height) return source;
  if (source.width > size.width * WIDEST_STEP) return resize(halve(source), size);
  return sample(source, [1, 0, 0, 0, 1, 0, 0, 0, 1], size);
}
