import type { PageRef } from '../../types/engine';
import type { Box, Quad, Size } from '../../types/geometry';
import type { Framing, PageText } from '../../types/page';
import { boundsOf, centreOf, contains, cornersOf, WHOLE_PAGE } from '../../utils/boxes';
import { detectOutline, OUTLINE_SIDE } from '../imaging/detectOutline';
import { framedSize, toFramed } from '../imaging/framing';
import type { Pixels } from '../imaging/pixels';
import { inPixels } from '../imaging/quad';
import type { Job } from '../JobContext';
import { findArtwork } from '../pdf/artwork';
import { readFormValues } from '../pdf/formValues';
import { planReading } from '../pdf/readingPlan';
import { readTextLayer } from '../pdf/textLayer';
import { lineQuad, moveWords, type PlacedWord } from '../text/placedWords';
import { uprightText, uprightTurn } from '../text/uprightText';
import type { EngineContext } from './EngineContext';
import { cropOnly } from './recipes';

/** Enough for the small print of an A4 sheet that fills two thirds of a photo. */
const PHOTO_SIDE = 3200;
const PDF_PIXELS_PER_POINT = 220 / 72;
const SMALLEST_PDF_SIDE = 1400;
/** Words that tell the outline where the paper is. Patterned cloth reads as less sure ones. */
const SURE_WORD = 0.6;

interface Reading {
  /** In fractions of the cropped page. */
  words: PlacedWord[];
  crop: Quad | null;
  size: Size;
  source: PageText['source'];
}

export const readPage: Job<'readPage', EngineContext> = async ({ page, framing }, context) => {
  const read = (await context.formatOf(page.mediaId)) === 'pdf' ? readPdfPage : readPicture;
  const { words, crop, size, source } = await read(page, framing, context);
  const kept = words.filter(({ quad }) => contains(WHOLE_PAGE, centreOf(boundsOf(quad))));
  const cropped = framedSize(size, cropOnly(crop));
  const turn = { crop: null, rotation: framing?.rotation ?? uprightTurn(kept, cropped) };
  return {
    text: uprightText(moveWords(kept, toFramed(turn)), framedSize(cropped, turn), source),
    framing: { crop, rotation: turn.rotation },
  };
};

async function readPicture(
  page: PageRef,
  framing: Framing | null,
  context: EngineContext,
): Promise<Reading> {
  const size = await context.pageSize(page);
  const pixels = await context.pagePixels(page, cropOnly(framing?.crop ?? null), PHOTO_SIDE);
  const overview = framing ? null : await context.pagePixels(page, cropOnly(null), OUTLINE_SIDE);
  const lines = await context.device.readText(pixels, context);
  if (!overview) return { words: lines.flat(), crop: framing?.crop ?? null, size, source: 'ocr' };

  const sureLines = lines.filter((line) =>
    line.some(({ text, confidence }) => text.length >= 3 && confidence >= SURE_WORD),
  );
  const crop = detectOutline(overview, sureLines.map(lineQuad));
  return { words: moveWords(lines.flat(), toFramed(cropOnly(crop))), crop, size, source: 'ocr' };
}

async function readPdfPage(
  page: PageRef,
  framing: Framing | null,
  context: EngineContext,
): Promise<Reading> {
  const { size, words, unread } = await context.files.withPdfPage(page, (open) => ({
    size: open.size,
    ...planReading([...readTextLayer(open), ...readFormValues(open)], findArtwork(open)),
  }));
  const seen = unread ? await readPdfArea(page, size, unread, words, context) : [];
  const crop = framing?.crop ?? null;
  return {
    words: moveWords([...words, ...seen], toFramed(cropOnly(crop))),
    crop,
    size,
    source: seen.length > words.length ? 'ocr' : 'pdf',
  };
}

/** OCR of part of a PDF page, leaving out the words that are `known` from its text layer. */
async function readPdfArea(
  page: PageRef,
  size: Size,
  area: Box,
  known: PlacedWord[],
  context: EngineContext,
) {
  const longSide = Math.max(size.width, size.height);
  const pageSide = Math.min(
    PHOTO_SIDE,
    Math.max(SMALLEST_PDF_SIDE, longSide * PDF_PIXELS_PER_POINT),
  );
  const share = Math.max(area.width * size.width, area.height * size.height) / longSide;
  const recipe = cropOnly(area === WHOLE_PAGE ? null : cornersOf(area));
  const pixels = await context.pagePixels(page, recipe, Math.round(pageSide * share));
  for (const { quad } of moveWords(known, toFramed(recipe))) paintOut(pixels, quad);
  const lines = await context.device.readText(pixels, context);
  return moveWords(lines.flat(), ({ x, y }) => ({
    x: area.x + x * area.width,
    y: area.y + y * area.height,
  }));
}

function paintOut(pixels: Pixels, quad: Quad): void {
  const box = boundsOf(inPixels(quad, pixels));
  const left = Math.max(0, Math.floor(box.x));
  const right = Math.min(pixels.width, Math.ceil(box.x + box.width));
  if (right <= left) return;
  for (
    let y = Math.max(0, Math.floor(box.y));
    y < Math.min(pixels.height, box.y + box.height);
    y++
  ) {
    pixels.data.fill(255, (y * pixels.width + left) * 4, (y * pixels.width + right) * 4);
  }
}
