import { close } from '../imaging/morphology';
import { createGrey, resample, rowsOf, type Grey } from './grey';

/** In an evened strip, anything darker than this is print. */
export const INK = 150;
/** Stops the grain of blank paper from being stretched into print. */
const FAINTEST_INK = 230;
/** The share of the way from ink to paper that is already white. */
const WHITE_POINT = 0.88;
/** Light print is the rarer kind, so it needs this much more evidence. */
const DARK_PRINT_FAVOUR = 1.3;
/** Paper is worked out on cells this many pixels wide, by filling strokes up to six cells thick. */
const CELL = 3;
const STROKE_REACH = 3;

/** Black print on white, whatever the light, the paper's colour or the ink's. */
export function evenOut(cut: Grey): Grey {
  const strip = isLightOnDark(cut) ? { ...cut, data: cut.data.map((level) => 255 - level) } : cut;
  const { data, width, height } = strip;
  const paper = paperOf(strip).data;
  const even = createGrey(width, height);
  const levels = even.data;
  for (let at = 0; at < data.length; at++) levels[at] = (255 * data[at]!) / (paper[at]! || 1);

  const ink = Math.min(FAINTEST_INK, levelsOf(rowsOf(even, height / 8, height - height / 8))(0.02));
  const gain = 255 / (WHITE_POINT * (255 - ink));
  for (let at = 0; at < data.length; at++) levels[at] = (levels[at]! - ink) * gain;
  return even;
}

/** Print covers less than its paper does, so it lies further from the median than paper's grain. */
function isLightOnDark(strip: Grey): boolean {
  let lean = 0;
  for (let from = 0; from < strip.width; from += strip.height) {
    const level = levelsOf(strip, from, Math.min(strip.width, from + strip.height));
    const middle = level(0.5);
    lean += level(0.96) - middle - DARK_PRINT_FAVOUR * (middle - level(0.04));
  }
  return lean > 0;
}

/** The strip as it would look with no print: strokes are filled in, and a shadow's edge is kept. */
function paperOf(strip: Grey): Grey {
  const size = { width: Math.ceil(strip.width / CELL), height: Math.ceil(strip.height / CELL) };
  const coarse = resample(strip, size);
  coarse.data.set(close({ ...size, values: new Float32Array(coarse.data) }, STROKE_REACH).values);
  return resample(coarse, strip);
}

/** Gives the level that a share of the pixels in these columns are darker than. */
function levelsOf({ data, width, height }: Grey, from = 0, to = width) {
  const counts = new Uint32Array(256);
  for (let y = 0; y < height; y++) {
    for (let at = y * width + from; at < y * width + to; at++) counts[data[at]!]!++;
  }
  return (share: number) => {
    let level = 0;
    for (let left = share * (to - from) * height; left > counts[level]!; level++)
      left -= counts[level]!;
    return level;
  };
}
