import { range } from '../../utils/collections';
import { mean } from '../imaging/numbers';
import { pick } from './blankSpace';
import { findBlobs, type Blob } from './blobs';
import { INK } from './cleanStrip';
import type { Grey } from './grey';
import type { OcrModels, Piece } from './OcrModels';
import { confidenceOf, joined, textOf } from './pieces';
import { readColumns } from './spellOut';

const FILLER = '<';
const SHORTEST_LINE = 20;
/** In strip heights. Anything smaller is a speck. */
const SMALLEST_GLYPH = 0.2;
/** How far a chevron's ink strays from the ideal shape on average, in glyph widths. */
const CHEVRON_TOLERANCE = 0.21;

/** A line of the machine-readable zone of a passport or a card. Tesseract reads `<` as K, L or C. */
export function isMachineLine(words: Piece[]): boolean {
  const text = textOf(words);
  const capitals = text.replace(/[^A-Z\d<]/g, '').length;
  const isOneCode = words.length <= 4 && capitals >= Math.max(SHORTEST_LINE, 0.8 * text.length);
  return isOneCode && /<|[KLC]{6}/.test(text);
}

/** Runs of chevrons upset both readers, so they are told by shape, and the rest is read alone. */
export async function readMachineLine(strip: Grey, models: OcrModels): Promise<Piece[]> {
  const glyphs = findBlobs(strip, 0, INK)
    .filter(({ top, bottom }) => bottom - top >= SMALLEST_GLYPH * strip.height)
    .filter(({ top, bottom }) => top < strip.height / 2 && bottom > strip.height / 2)
    .sort((a, b) => a.left - b.left);
  const letters = glyphs.filter((glyph) => !isChevron(glyph, strip));
  const columns = letters.flatMap(({ left, right }) =>
    range(right - left + 5).map((at) => left - 2 + at),
  );
  const compact = pick(strip, { rows: range(strip.height), columns });
  const read = withoutSpaces(await readColumns(compact, 0, compact.width, models));

  const characters =
    glyphs.length >= SHORTEST_LINE && read.length === letters.length
      ? glyphs.map((glyph) => ({
          ...(read[letters.indexOf(glyph)] ?? { text: FILLER, confidence: 1 }),
          left: glyph.left,
          right: glyph.right,
        }))
      : withoutSpaces(await models.readCharacters(strip));
  if (characters.length === 0) return [];
  const line = joined(characters);
  return [{ ...line, text: line.text.toUpperCase(), confidence: confidenceOf(characters) }];
}

const withoutSpaces = (characters: Piece[]) => characters.filter(({ text }) => text !== ' ');

function isChevron({ pixels, left, right, top, bottom }: Blob, { width }: Grey): boolean {
  const strays = Array.from(pixels, (at) => {
    const across = ((at % width) - left) / (right - left);
    const down = (Math.floor(at / width) - top) / (bottom - top);
    return Math.abs(across - Math.abs(2 * down - 1));
  });
  return mean(strays) < CHEVRON_TOLERANCE;
}
