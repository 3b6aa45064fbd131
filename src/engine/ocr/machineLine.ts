import { chunk, range } from '../../utils/collections';
import { mean, median } from '../../utils/numbers';
import { pick } from './blankSpace';
import { findBlobs, type Blob } from './blobs';
import { evenOut, INK } from './cleanStrip';
import type { Grey } from './grey';
import type { OcrModels, Piece, ReadStrip } from './OcrModels';
import { confidenceOf, joined, middleOf, textOf } from './pieces';
import { readColumns } from './spellOut';
import { cutStrip, withMargins } from './strip';
import { pointOn, type TextLine } from './TextLine';

const FILLER = '<';
/** ICAO 9303. */
const LINE_LENGTHS = [30, 36, 44];
const SHORTEST_LINE = 20;
const MOST_PIECES = 4;
const SMALL_GROUP = 5;
const GLYPH_MARGIN = 2;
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

/** The detector often stops where the fillers start, so the line is followed to its last mark. */
export function toItsEnd(line: TextLine, page: Grey): TextLine {
  const lengthened = (extra: number) => ({
    ...line,
    centre: pointOn({ ...line, bend: 0 }, extra / 2, 0),
    length: line.length + extra,
    bend: 0,
  });
  const band = withMargins(lengthened(line.length));
  const strip = evenOut(cutStrip(page, band));
  const glyphs = glyphsOf(strip);
  const last = glyphs.find(
    (glyph, at) => (glyphs[at + 1]?.left ?? Infinity) - glyph.right > strip.height / 2,
  );
  const end = last?.right ?? 0;
  const missed = glyphs.filter(({ left }) => left > strip.width / 2 && left < end);
  const stoppedShort = missed.filter((glyph) => isChevron(glyph, strip)).length >= 2;
  return stoppedShort ? lengthened((end / strip.width - 0.5) * band.length) : line;
}

/** Runs of chevrons upset both readers, so they are told by shape, and the rest is read alone. */
export async function readMachineLine(strip: Grey, models: OcrModels): Promise<Piece[]> {
  const characters =
    (await readByGlyph(strip, models)) ?? withoutSpaces(await models.readCharacters(strip));
  if (characters.length === 0) return [];
  const line = joined(withLostFillers(characters));
  return [{ ...line, text: line.text.toUpperCase(), confidence: confidenceOf(characters) }];
}

/** `null` when the marks are not one to a character, as in print that is smeared or broken. */
async function readByGlyph(strip: Grey, models: OcrModels): Promise<Piece[] | null> {
  const glyphs = glyphsOf(strip);
  if (glyphs.length < SHORTEST_LINE) return null;
  const letters = glyphs.filter((glyph) => !isChevron(glyph, strip));
  let read = await readGlyphs(letters, strip, models);
  if (read.length !== letters.length && LINE_LENGTHS.includes(glyphs.length)) {
    // A letter that is skipped in a crowd is often read in a small group.
    const groups = chunk(letters, SMALL_GROUP).map((group) => readGlyphs(group, strip, models));
    read = (await Promise.all(groups)).flat();
  }
  if (read.length !== letters.length) return null;
  return glyphs.map((glyph) => {
    const { text = FILLER, confidence = 1 } = read[letters.indexOf(glyph)] ?? {};
    return { text, confidence, left: glyph.left, right: glyph.right };
  });
}

async function readGlyphs(glyphs: Blob[], strip: Grey, models: OcrModels): Promise<Piece[]> {
  const columns = glyphs.flatMap(({ left, right }) =>
    range(right - left + 1 + 2 * GLYPH_MARGIN).map((at) => left - GLYPH_MARGIN + at),
  );
  const compact = pick(strip, { rows: range(strip.height), columns });
  return withoutSpaces(await readColumns(compact, 0, compact.width, models));
}

/** The pitch is fixed, so a gap among fillers, or after the first letter, is a faint filler. */
function withLostFillers(characters: Piece[]): Piece[] {
  const steps = characters.slice(1).map((next, at) => middleOf(next) - middleOf(characters[at]!));
  const filled = characters.flatMap((character, at) => {
    const pitch = Math.max(1, median(steps.slice(Math.max(0, at - 6), at + 7)));
    const lost = Math.max(0, Math.floor((steps[at] ?? 0) / pitch - 0.65));
    const isFiller = at === 0 || textOf(characters.slice(at, at + 2)) === FILLER.repeat(2);
    return [character, ...range(isFiller ? lost : 0).map(() => ({ ...character, text: FILLER }))];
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
