import type { Size } from '../../types/geometry';
import { findBlobs, type Blob } from './blobs';
import type { Grey } from './grey';
import type { Piece } from './OcrModels';
import { confidenceOf, textOf } from './pieces';

const FAINTEST_MARK = 190;
/** What a table's rule or a speck beside a word is read as. */
const STRAY_MARKS = /^[|‘_~]+|[|_~]+$/g;
const LEAST_SURE = { symbol: 0.5, line: 0.4, scrap: 0.75, wordThatSavesALine: 0.8 };

/** Whitens a table's rules and the bits of the lines above and below. */
export function eraseStrays(strip: Grey): Grey {
  const data = strip.data.slice();
  for (const mark of findBlobs(strip, 0, FAINTEST_MARK)) {
    if (!isStray(mark, strip)) continue;
    // With their neighbours, which hold a stroke's soft edge.
    for (const offset of [0, -1, 1, -strip.width, strip.width]) {
      for (const at of mark.pixels) data[at + offset] = 255;
    }
  }
  return { ...strip, data };
}

function isStray({ left, right, top, bottom }: Blob, { height }: Size): boolean {
  const [cutAbove, cutBelow] = [top === 0, bottom === height - 1];
  if (cutAbove && cutBelow) return right - left < 0.25 * height;
  const missesMiddle = bottom < 0.38 * height || top > 0.65 * height;
  return missesMiddle && (cutAbove || cutBelow || right - left > 1.5 * height);
}

/** Drops stray marks, and whole lines of what a pattern or an unknown script is read as. */
export function withoutNoise(words: Piece[]): Piece[] {
  const kept = words
    .map((word) => ({ ...word, text: word.text.replace(STRAY_MARKS, '') }))
    .filter(
      ({ text, confidence }) =>
        /[\p{L}\p{N}]/u.test(text) || (text && confidence >= LEAST_SURE.symbol),
    );
  const isPrint =
    confidenceOf(kept) >= (textOf(kept).length <= 2 ? LEAST_SURE.scrap : LEAST_SURE.line) ||
    kept.some(
      ({ text, confidence }) => text.length >= 3 && confidence >= LEAST_SURE.wordThatSavesALine,
    );
  return isPrint ? kept : [];
}
