import { clamp, quantile } from '../imaging/numbers';
import { createGrey, type Grey } from './grey';
import { pointOn, type TextLine } from './TextLine';

const MOST_SAMPLES_A_SIDE = 3;

/** The line cut out of the page and straightened, `height` pixels high. */
export function cutStrip(page: Grey, line: TextLine, height: number): Grey {
  const step = line.height / height;
  const strip = createGrey(Math.max(1, Math.round(line.length / step)), height);
  // Large print is averaged down, or thin strokes would fall between the samples.
  const samples = clamp(Math.round(step), 1, MOST_SAMPLES_A_SIDE);
  const fine = step / samples;
  const [downX, downY] = [-Math.sin(line.angle) * fine, Math.cos(line.angle) * fine];
  const column = new Float32Array(height);
  for (let x = 0; x < strip.width; x++) {
    column.fill(0);
    for (let part = 0; part < samples; part++) {
      const top = pointOn(
        line,
        (x * samples + part + 0.5) * fine - line.length / 2,
        (fine - line.height) / 2,
      );
      for (let y = 0; y < height * samples; y++) {
        column[(y / samples) | 0]! += levelAt(page, top.x + y * downX, top.y + y * downY);
      }
    }
    for (let y = 0; y < height; y++)
      strip.data[y * strip.width + x] = column[y]! / (samples * samples);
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

export function rowMeans({ data, width, height }: Grey): number[] {
  return Array.from({ length: height }, (_, y) => {
    let total = 0;
    for (let at = y * width; at < (y + 1) * width; at++) total += data[at]!;
    return total / width;
  });
}

/** Black print on white, whatever the light, the paper's colour or the ink's. */
export function evenOut(strip: Grey): Grey {
  const { width, height } = strip;
  const rows = rowMeans(strip);
  const band = (from: number, to: number) =>
    quantile(rows.slice(Math.round(from * height), Math.round(to * height)), 0.5);
  const isLightOnDark = band(0.4, 0.6) > (band(0.08, 0.22) + band(0.78, 0.92)) / 2;
  const data = isLightOnDark ? strip.data.map((level) => 255 - level) : strip.data;

  const blocks = Math.max(1, Math.round(width / height));
  const papers = Array.from({ length: blocks }, (_, block) =>
    levelUnder(
      { data, width, height },
      0.75,
      Math.floor((block * width) / blocks),
      Math.floor(((block + 1) * width) / blocks),
    ),
  );
  const even = createGrey(width, height);
  for (let x = 0; x < width; x++) {
    const place = clamp((x * blocks) / width - 0.5, 0, blocks - 1);
    const before = papers[Math.floor(place)]!;
    const gain = 255 / Math.max(1, before + (papers[Math.ceil(place)]! - before) * (place % 1));
    for (let at = x; at < data.length; at += width) even.data[at] = data[at]! * gain;
  }
  const ink = Math.min(225, levelUnder(even, 0.02, 0, width));
  const gain = 255 / (0.94 * (255 - ink));
  for (let at = 0; at < data.length; at++) even.data[at] = (even.data[at]! - ink) * gain;
  return even;
}

/** The level that `share` of the pixels in these columns are darker than. */
function levelUnder(
  { data, width, height }: Grey,
  share: number,
  from: number,
  to: number,
): number {
  const counts = new Uint32Array(256);
  for (let y = 0; y < height; y++) {
    for (let at = y * width + from; at < y * width + to; at++) counts[data[at]!]!++;
  }
  let left = share * (to - from) * height;
  return counts.findIndex((count) => (left -= count) <= 0);
}
