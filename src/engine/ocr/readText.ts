import { Semaphore } from 'async-mutex';
import type { Size } from '../../types/geometry';
import { throwIfCancelled } from '../../utils/errors';
import type { ReadingWork } from '../Device';
import { discard } from '../discard';
import type { Pixels } from '../imaging/pixels';
import type { PlacedLine } from '../text/placedWords';
import { evenOut } from './cleanStrip';
import { detectLines } from './detectLines';
import { readBothScripts } from './devanagari';
import { toGrey } from './grey';
import { isMachineLine, toItsEnd } from './machineLine';
import { eraseStrays, withoutNoise } from './noise';
import type { OcrModels, Piece, ReadStrip } from './OcrModels';
import { createSecondOpinion } from './secondOpinion';
import { setUpright } from './setUpright';
import { cutStrip, withMargins } from './strip';
import { holds, pointOn, type TextLine } from './TextLine';

/** Enough to keep every thread fed, and few enough that a cancel is felt at once. */
const LINES_AT_ONCE = 8;
/** In the page's own pixels. */
const SMALLEST_LEGIBLE = 4.5;

/** The browser's OCR: PP-OCR finds the lines, Tesseract reads them, PP-OCR checks the doubts. */
export async function readText(
  pixels: Pixels,
  models: OcrModels,
  { signal, onProgress }: ReadingWork,
): Promise<PlacedLine[]> {
  const page = toGrey(pixels);
  discard(pixels.data.buffer);
  const found = await detectLines(page, models);
  throwIfCancelled(signal);
  const legible = found.filter(({ height }) => height >= SMALLEST_LEGIBLE);
  const lines = await setUpright(legible, page, models);
  // Short lines hold the names and numbers, so they have first call on the second opinion.
  lines.sort((a, b) => a.length / a.height - b.length / b.height);

  const turns = new Semaphore(LINES_AT_ONCE);
  const secondOpinion = createSecondOpinion(models);
  let done = 0;

  async function read(line: TextLine): Promise<ReadStrip & { line: TextLine }> {
    throwIfCancelled(signal);
    const strip = evenOut(cutStrip(page, withMargins(line)));
    return { line, strip, words: await readBothScripts(eraseStrays(strip), models) };
  }

  async function readWhole(detected: TextLine) {
    const reading = await read(detected);
    const line = isMachineLine(reading) ? toItsEnd(detected, page) : detected;
    onProgress({ done: ++done, total: lines.length });
    return line === detected ? reading : read(line);
  }

  const readings = await Promise.all(
    lines.map((line) => secondOpinion(turns.runExclusive(() => readWhole(line)))),
  );
  discard(page.data.buffer);
  const lengthened = readings.map(({ line }) => line).filter((line, at) => line !== lines[at]);
  return readings
    .filter(({ line }) => !lengthened.some((other) => other !== line && holds(other, line.centre)))
    .map(({ words, strip, line }) => place(withoutNoise(words), strip.width, line, page))
    .filter((words) => words.length > 0);
}

/** Every word takes its line's height, so that the words of a row line up. */
function place(words: Piece[], stripWidth: number, line: TextLine, page: Size): PlacedLine {
  const band = withMargins(line);
  const corner = (column: number, side: number) => {
    const { x, y } = pointOn(
      band,
      (column / stripWidth - 0.5) * band.length,
      (side * line.height) / 2,
    );
    return { x: x / page.width, y: y / page.height };
  };
  return words.map(({ text, left, right, confidence }) => ({
    text,
    confidence,
    quad: [corner(left, -1), corner(right, -1), corner(right, 1), corner(left, 1)],
  }));
}
