import type { Point, QuarterTurn, Size } from '../../types/geometry';
import type { PageText } from '../../types/page';
import { rotateAbout } from '../../utils/boxes';
import { sum } from '../../utils/collections';
import { median } from '../../utils/numbers';
import { framedSize, toFramed } from '../imaging/framing';
import { distance, inPixels } from '../imaging/quad';
import { moveWords, slopeBetween, type PlacedWord } from './placedWords';
import { weightedMedian } from './weightedMedian';

const TURNS: QuarterTurn[] = [0, 90, 180, 270];
/** Degrees. A smaller slope moves no word out of its row. */
const SMALLEST_SKEW = 0.15;
/** Fewer are as likely stray marks in a picture, which read as letters any way up. */
const FEWEST_LETTERS_TO_TURN = 6;

function slopeOf({ quad }: PlacedWord, size: Size): number {
  const [from, to] = inPixels(quad, size);
  return slopeBetween(from, to);
}

const weightOf = ({ text, confidence }: PlacedWord) => text.length * confidence;

/** A watermark repeats a few words all over the page, and must not outvote the print. */
const distinct = (words: PlacedWord[]) => [
  ...new Map(words.map((word) => [word.text, word])).values(),
];

/** The turn that sets most of the text upright. */
export function uprightTurn(words: PlacedWord[], size: Size): QuarterTurn {
  // An open passport shows a page of sideways notes, but is upright when its machine lines are.
  const machineLines = words.filter(({ text }) => /[A-Z]{3}<<[A-Z]/.test(text));
  const voters = machineLines.length > 0 ? machineLines : distinct(words);
  if (sum(voters.map(weightOf)) < FEWEST_LETTERS_TO_TURN) return 0;

  const heights = voters
    .map(({ quad }) => inPixels(quad, size))
    .map(([a, , , d]) => distance(a, d));
  // Large print counts for more than notes up the margin, but one huge word does not decide.
  const tallest = 2 * median(heights);
  const votes = TURNS.map(() => 0);
  voters.forEach((word, at) => {
    const turn = (4 - Math.round(slopeOf(word, size) / 90)) % 4;
    votes[turn]! += weightOf(word) * Math.min(heights[at]!, tallest) ** 2;
  });
  return TURNS[votes.indexOf(Math.max(...votes))] ?? 0;
}

/** Turns and levels the words of a page of this size, so that each printed row shares a height. */
export function uprightText(
  placed: PlacedWord[],
  shown: Size,
  source: PageText['source'],
): PageText {
  const turn = uprightTurn(placed, shown);
  const framing = { crop: null, rotation: turn };
  const { width, height } = framedSize(shown, framing);
  const size = { width, height };
  const turned = moveWords(placed, toFramed(framing));

  const level = distinct(turned).filter((word) => Math.abs(slopeOf(word, size)) <= 45);
  const slope = weightedMedian(level, (word) => slopeOf(word, size), weightOf) ?? 0;
  const skew = Math.abs(slope) < SMALLEST_SKEW ? 0 : rounded(slope);
  const deskew = (point: Point) => rotateAbout({ x: width / 2, y: height / 2 }, point, -skew);

  const words = turned.map((word) => {
    const [a, b, c, d] = inPixels(word.quad, size);
    const centre = deskew({ x: (a.x + c.x) / 2, y: (a.y + c.y) / 2 });
    const sideways = Math.round(slopeOf(word, size) / 90) % 2 !== 0;
    const [wide, tall] = sideways
      ? [distance(a, d), distance(a, b)]
      : [distance(a, b), distance(a, d)];
    const box = {
      x: rounded(centre.x - wide / 2),
      y: rounded(centre.y - tall / 2),
      width: rounded(wide),
      height: rounded(tall),
    };
    return { text: word.text, box, confidence: rounded(word.confidence) };
  });
  return { ...size, words, source, turn, skew };
}

const rounded = (value: number) => Math.round(value * 100) / 100;
