import type { Point, QuarterTurn, Size } from '../../types/geometry';
import { centreOf, cornersOf, rotateAbout } from '../../utils/boxes';
import { throwIfCancelled } from '../../utils/errors';
import type { ReadingWork } from '../Device';
import { applyRecipe } from '../imaging/applyRecipe';
import { toFramed } from '../imaging/framing';
import type { Pixels } from '../imaging/pixels';
import { distance, mapQuad } from '../imaging/quad';
import type { NativeWord } from '../protocol';
import { moveWords, slopeBetween, type PlacedLine } from '../text/placedWords';
import { weightedMedian } from '../text/weightedMedian';

const TURNS: [turn: QuarterTurn, back: QuarterTurn][] = [
  [0, 0],
  [90, 270],
  [270, 90],
  [180, 180],
];
/** A reading with this many upright letters, and this share of all that it found, is the one. */
const ENOUGH_LETTERS = 40;
const ENOUGH_SHARE = 0.6;
const STEEPEST_UPRIGHT = 45;
/** Upside-down print reads as jumbles of cases and digits, which this does not match. */
const REAL_WORD = /^\p{P}*(\p{Lu}?[\p{Ll}\p{Lo}\p{M}]{2,}|\p{Lu}{2,}|\d[\d\p{P}]+)\p{P}*$/u;

type Recognize = (pixels: Pixels) => Promise<NativeWord[][]>;

/** A phone's OCR gives no direction, so other turns are read until one looks upright. */
export async function readEveryWay(pixels: Pixels, work: ReadingWork, recognize: Recognize) {
  let best = { letters: -1, lines: [] as PlacedLine[] };
  for (const [done, [rotation, back]] of TURNS.entries()) {
    throwIfCancelled(work.signal);
    work.onProgress({ done, total: TURNS.length });
    const turned = applyRecipe(pixels, { crop: null, rotation, filter: 'original' }, Infinity);
    const found = (await recognize(turned)).filter((line) => line.length > 0);
    const letters = letterCount(
      found
        .filter(isUpright)
        .flat()
        .filter(({ text }) => REAL_WORD.test(text)),
    );
    if (letters > best.letters) {
      const turnBack = toFramed({ crop: null, rotation: back });
      best = { letters, lines: place(found, turned).map((line) => moveWords(line, turnBack)) };
    }
    if (letters >= Math.max(ENOUGH_LETTERS, ENOUGH_SHARE * letterCount(found.flat()))) break;
  }
  return best.lines;
}

const letterCount = (words: NativeWord[]) => words.reduce((sum, { text }) => sum + text.length, 0);

const endsOf = (line: NativeWord[]): [Point, Point] => [
  centreOf(line[0]!.box),
  centreOf(line.at(-1)!.box),
];

const lineSlope = (line: NativeWord[]) => slopeBetween(...endsOf(line));

function isUpright(line: NativeWord[]): boolean {
  const hasDirection = distance(...endsOf(line)) > 0;
  return hasDirection
    ? Math.abs(lineSlope(line)) < STEEPEST_UPRIGHT
    : line.every(({ box }) => box.width >= box.height);
}

/** The boxes are square to the image, so the page's slope is put back into each. */
function place(lines: NativeWord[][], { width, height }: Size): PlacedLine[] {
  const slope =
    weightedMedian(lines.filter(isUpright), lineSlope, (line) => distance(...endsOf(line))) ?? 0;
  const rise = Math.abs(Math.tan((slope * Math.PI) / 180));
  return lines.map((line) =>
    line.map(({ text, box }) => {
      const ownHeight = Math.max(box.height / 3, box.height - box.width * rise);
      const level = { ...box, y: box.y + (box.height - ownHeight) / 2, height: ownHeight };
      const quad = mapQuad(cornersOf(level), (corner) => {
        const { x, y } = rotateAbout(centreOf(box), corner, slope);
        return { x: x / width, y: y / height };
      });
      return { text, quad, confidence: 1 };
    }),
  );
}
