import { clamp, ramp } from '../../../utils/numbers';
import { fitWithin, luma, type Pixels } from '../pixels';
import { type Plane, planeOf } from '../plane';
import { readScene } from '../scene';
import { resize } from '../warp';
import { findArtwork } from './artwork';
import { findFingers } from './fingers';
import { estimateLighting } from './lighting';
import { litPaper } from './paper';
import { findSlivers } from './slivers';

/** Light, fingers and artwork are worked out on a copy of this size. */
const STUDY_SIDE = 560;
const STROKE_RADIUS = 4;

/** Shares of the paper's brightness. The greys between them keep small print legible. */
const BLACK_POINT = 0.2;
const WHITE_POINT = 0.92;
const GAMMA = 1.3;
const TONE_STEPS = 512;
const TONES = Uint8ClampedArray.from(
  { length: TONE_STEPS + 1 },
  (_, step) => 255 * ramp(step / TONE_STEPS, BLACK_POINT, WHITE_POINT) ** GAMMA,
);

/** Turns a photographed page into dark print on even white, without its shadows and fingers. */
export function cleanPage(page: Pixels): void {
  const scene = readScene(resize(page, fitWithin(page, STUDY_SIDE)), STROKE_RADIUS);
  const paper = litPaper(scene);
  const fingers = findFingers(scene, paper);
  const lighting = estimateLighting(scene.surface.light, findArtwork(scene, paper, fingers));
  const slivers = findSlivers(scene);
  const isWiped = (index: number) => fingers.values[index] || slivers.values[index];
  // What is wiped gets the gain that turns even black to white.
  const gain = planeOf(
    scene,
    (index) => TONE_STEPS / (isWiped(index) ? 1 : lighting.values[index]! + 1),
  );
  applyGain(page, gain);
}

function applyGain({ data, width, height }: Pixels, gain: Plane): void {
  const columns = Float32Array.from({ length: width }, (_, x) => placeIn(gain.width, x, width));
  const row = new Float32Array(gain.width + 1);
  for (let y = 0, at = 0; y < height; y++) {
    readRow(gain, placeIn(gain.height, y, height), row);
    for (let x = 0; x < width; x++, at += 4) {
      const left = columns[x]! | 0;
      const factor = row[left]! + (row[left + 1]! - row[left]!) * (columns[x]! - left);
      const step = ((luma(data[at]!, data[at + 1]!, data[at + 2]!) + 1) * factor) | 0;
      data[at] = data[at + 1] = data[at + 2] = TONES[Math.min(TONE_STEPS, step)]!;
    }
  }
}

/** Where a pixel of the page falls among those of the small copy, along one axis. */
function placeIn(smallLength: number, pixel: number, pageLength: number): number {
  return clamp(((pixel + 0.5) * smallLength) / pageLength - 0.5, 0, smallLength - 1);
}

function readRow({ values, width }: Plane, y: number, row: Float32Array): void {
  const above = Math.floor(y) * width;
  const below = Math.ceil(y) * width;
  const share = y - Math.floor(y);
  for (let x = 0; x < width; x++)
    row[x] = values[above + x]! + (values[below + x]! - values[above + x]!) * share;
}
