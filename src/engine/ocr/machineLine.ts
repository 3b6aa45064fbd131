import { range } from '../../utils/collections';
import { mean, median } from '../imaging/numbers';
import { pick } from './blankSpace';
import { findBlobs, type Blob } from './blobs';
import { INK } from './cleanStrip';
import type { Grey } from './grey';
import type { OcrModels, Piece, ReadStrip } from './OcrModels';
import { confidenceOf, joined, middleOf, textOf } from './pieces';
import { readColumns } from './spellOut';

const FILLER = '<';
/** ICAO 9303. */
const LINE_LENGTHS = [30, 36, 44];
const SHORTEST_LINE = 20;
const MOST_PIECES = 4;
/** In strip heights. Anything smaller is a speck. */
const SMALLEST_GLYPH = 0.2;
/** How far a chevron's ink strays from the ideal shape on average, in glyph widths. */
const CHEVRON_TOLERANCE = 0.21;

/** A line of the machine-readable zone of a passport or a card. */
export function isMachineLine({ strip, words }: ReadStrip): boolean {
  const text = textOf(words);
  // Tesseract reads most chevrons as K, L, C, c or e.
  const capitals = text.replace(/[^A-Z\d<ce]/g, '').length;
  if (words.length > MOST_PIECES || capitals < Math.max(SHORTEST_LINE, 0.75 * text.length))
    return false;
  return (
    text.includes(FILLER) || glyphsOf(strip).filter((glyph) => isChevron(glyph, strip)).length >= 2
  );
}

const glyphsOf = (strip: Grey) =>
  findBlobs(strip, 0, INK)
    .filter(({ top, bottom }) => bottom - top >= SMALLEST_GLYPH * strip.height)
    .filter(({ top, bottom }) => top < strip.height / 2 && bottom > strip.height / 2)
    .sort((a, b) => a.left - b.left);

/** Runs of chevrons upset both readers, so they are told by shape, and the rest is read alone. */
export async function readMachineLine(strip: Grey, models: OcrModels): Promise<Piece[]> {
  const glyphs = glyphsOf(strip);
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
  const line = joined(withLostFillers(characters));
  return [{ ...line, text: line.text.toUpperCase(), confidence: confidenceOf(characters) }];
}

/** The print has a fixed pitch, so a gap is a character too faint to see: nearly always a filler. */
function withLostFillers(characters: Piece[]): Piece[] {
  const steps = characters.slice(1).map((next, at) => middleOf(next) - middleOf(characters[at]!));
  const filled = characters.flatMap((character, at) => {
    const pitch = Math.max(1, median(steps.slice(Math.max(0, at - 6), at + 7)));
    const lost = Math.max(0, Math.floor((steps[at] ?? 0) / pitch - 0.65));
    return [character, ...range(lost).map(() => ({ ...character, text: FILLER }))];
  });
  return LINE_LENGTHS.includes(filled.length) ? filled : characters;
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
