import type { Size } from '../../types/geometry';
import { clamp } from '../../utils/numbers';
import { createGrey, type Grey } from './grey';
import { pointOn, type TextLine } from './TextLine';

/** What PP-OCR's models take. */
const STRIP_HEIGHT = 48;
/** Both readers' time goes by width. A tighter squeeze than this loses words. */
const SQUEEZE = 0.9;
const MOST_SAMPLES_A_SIDE = 3;

/** Room for accents, and for a line that the detector placed a little off. */
export const withMargins = (line: TextLine): TextLine => ({
  ...line,
  height: line.height * 1.55,
  length: line.length + line.height * 0.9,
});

/** One line, cut out of the page and straightened, at the size that the readers take. */
export function cutStrip(page: Grey, line: TextLine): Grey {
  const width = Math.max(1, Math.round((SQUEEZE * STRIP_HEIGHT * line.length) / line.height));
  return cutOut(page, line, { width, height: STRIP_HEIGHT });
}

export function cutOut(page: Grey, line: TextLine, { width, height }: Size): Grey {
  const strip = createGrey(width, height);
  const step = line.height / height;
  // Large print is averaged down, or thin strokes would fall between the samples.
  const samples = clamp(Math.round(step), 1, MOST_SAMPLES_A_SIDE);
  const fine = step / samples;
  const [downX, downY] = [-Math.sin(line.angle) * fine, Math.cos(line.angle) * fine];
  const column = new Float32Array(height);
  for (let x = 0; x < width; x++) {
    column.fill(0);
    for (let part = 0; part < samples; part++) {
      const top = pointOn(
        line,
        ((x + (part + 0.5) / samples) / width - 0.5) * line.length,
        (fine - line.height) / 2,
      );
      for (let y = 0; y < height * samples; y++) {
        column[(y / samples) | 0]! += levelAt(page, top.x + y * downX, top.y + y * downY);
      }
    }
    for (let y = 0; y < height; y++) strip.data[y * width + x] = column[y]! / (samples * samples);
  }
  return strip;
}

function levelAt({ data, width, height }: Grey, atX: number, atY: number): number {
  const x = clamp(atX - 0.5, 0, width - 1.001);
  const y = clamp(atY - 0.5, 0, height - 1.001);
  const right = x - (x | 0);
  const at = (y | 0) * width + (x | 0);
  const upper = data[at]! + (data[at + 1]! - data[at]!) * right;
  const lower = data[at + width]! + (data[at + width + 1]! - data[at + width]!) * right;
  return upper + (lower - upper) * (y - (y | 0));
}
