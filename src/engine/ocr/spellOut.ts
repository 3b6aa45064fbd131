import { range } from '../../utils/collections';
import { median } from '../../utils/numbers';
import { INK } from './cleanStrip';
import { columnsOf, type Grey } from './grey';
import type { OcrModels, Piece } from './OcrModels';
import { joined, middleOf } from './pieces';

/** PP-OCR learnt from lines of 25 characters, and skips letters in much longer ones. */
const LONGEST_PART = 440;
/** How much wider than the usual gap a space is, in strip heights. */
const SPACE = { whereTesseractSawOne: 0.05, elsewhere: 0.2 };
/** PP-OCR places a character's middle, and its sides lie about this many strip heights away. */
const HALF_A_LETTER = 0.15;

/** PP-OCR's characters between two columns of a strip. */
export async function readColumns(strip: Grey, from: number, to: number, models: OcrModels) {
  const count = Math.ceil((to - from) / LONGEST_PART);
  const inner = range(count - 1).map((part) => {
    const even = from + ((part + 1) * (to - from)) / count;
    return widestBlank(strip, even - strip.height, even + strip.height).middle;
  });
  const cuts = [from, ...inner, to];
  const parts = range(count).map(async (part) => {
    const start = cuts[part]!;
    const characters = await models.readCharacters(columnsOf(strip, start, cuts[part + 1]!));
    return characters.map((piece) => ({
      ...piece,
      left: piece.left + start,
      right: piece.right + start,
    }));
  });
  return (await Promise.all(parts)).flat();
}

/** PP-OCR drops most spaces, so they are found again in the ink, helped by Tesseract's words. */
export function splitWords(characters: Piece[], firstReading: Piece[], strip: Grey): Piece[] {
  const marks = characters.filter(({ text }) => text !== ' ');
  const gaps = marks.slice(1).map((mark, at) => {
    const [from, to] = [middleOf(marks[at]!), middleOf(mark)];
    const wasSeen = firstReading.slice(1).some(({ left }) => left > from && left <= to);
    return {
      isRead: characters[characters.indexOf(mark) - 1]?.text === ' ',
      width: widestBlank(strip, from, to).width,
      margin: (wasSeen ? SPACE.whereTesseractSawOne : SPACE.elsewhere) * strip.height,
    };
  });
  const usual = median(gaps.map(({ width }) => width));
  const words: Piece[][] = [];
  marks.forEach((mark, at) => {
    const gap = gaps[at - 1];
    if (!gap || gap.isRead || gap.width >= 1.5 * usual + gap.margin) words.push([]);
    words.at(-1)!.push(mark);
  });
  const side = HALF_A_LETTER * strip.height;
  return words
    .map(joined)
    .map((word) => ({ ...word, left: word.left - side, right: word.right + side / 2 }));
}

function widestBlank({ data, width, height }: Grey, from: number, to: number) {
  let widest = { width: 0, middle: Math.round((from + to) / 2) };
  for (let x = Math.round(from), run = 0; x < Math.min(width, to); x++) {
    run++;
    for (let y = height / 4; y < 0.75 * height; y++) if (data[y * width + x]! < INK) run = 0;
    if (run > widest.width) widest = { width: run, middle: Math.ceil(x - run / 2) };
  }
  return widest;
}
