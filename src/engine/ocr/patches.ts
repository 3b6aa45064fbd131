import { mean } from '../../utils/numbers';
import { findBlobs } from './blobs';
import type { Grey } from './grey';
import type { TextLine } from './TextLine';

const ON_TEXT = 0.3 * 255;
const LEAST_MEAN_BELIEF = 0.5 * 255;
const FEWEST_PIXELS = 12;
const LONG_ENOUGH_TO_BEND = 20;

/** Touching pixels that the detector takes for the core of a line. */
export interface Patch {
  xs: number[];
  ys: number[];
}

export function findPatches(map: Grey): Patch[] {
  return findBlobs(map, ON_TEXT, 255)
    .map(({ pixels }) => Array.from(pixels))
    .filter(
      (pixels) =>
        pixels.length >= FEWEST_PIXELS &&
        mean(pixels.map((at) => map.data[at]!)) >= LEAST_MEAN_BELIEF,
    )
    .map((pixels) => ({
      xs: pixels.map((at) => at % map.width),
      ys: pixels.map((at) => Math.floor(at / map.width)),
    }));
}

export function ownAngle({ xs, ys }: Patch): number {
  const [meanX, meanY] = [mean(xs), mean(ys)];
  let [spread, shear] = [0, 0];
  xs.forEach((x, at) => {
    const right = x - meanX;
    const down = ys[at]! - meanY;
    spread += right * right - down * down;
    shear += 2 * right * down;
  });
  return Math.atan2(shear, spread) / 2;
}

/** The band at this angle that the patch fills, bent to follow it. */
export function fit({ xs, ys }: Patch, angle: number): TextLine {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const alongs = xs.map((x, at) => (x + 0.5) * cos + (ys[at]! + 0.5) * sin);
  const acrosses = xs.map((x, at) => (ys[at]! + 0.5) * cos - (x + 0.5) * sin);
  const start = alongs.reduce((a, b) => Math.min(a, b)) - 0.5;
  const length = alongs.reduce((a, b) => Math.max(a, b)) + 0.5 - start;
  const [along, across] = [start + length / 2, mean(acrosses)];
  const height = xs.length / length;

  const sags = alongs.map((value) => ((2 * (value - along)) / length) ** 2 - 1 / 3);
  const bend =
    mean(sags.map((sag, at) => sag * (acrosses[at]! - across))) /
    mean(sags.map((sag) => sag * sag));
  return {
    centre: { x: along * cos - across * sin, y: along * sin + across * cos },
    angle,
    length,
    height,
    bend: length >= LONG_ENOUGH_TO_BEND * height ? bend : 0,
  };
}
