import type { PageRef } from '../../types/engine';
import type { Box, Quad, Size } from '../../types/geometry';
import type { Framing, PageText } from '../../types/page';
import { boundsOf, centreOf, contains, WHOLE_PAGE } from '../../utils/boxes';
import { detectOutline, OUTLINE_SIDE } from '../imaging/detectOutline';
import { framedSize, toFramed } from '../imaging/framing';
import type { Job } from '../JobContext';
import { findArtwork } from '../pdf/artwork';
import { drawForOcr } from '../pdf/drawForOcr';
import { readFormValues } from '../pdf/formValues';
import { planReading } from '../pdf/readingPlan';
import { readTextLayer } from '../pdf/textLayer';
import { lineQuad, moveWords, type PlacedWord } from '../text/placedWords';
import { uprightText, uprightTurn } from '../text/uprightText';
import type { EngineContext } from './EngineContext';
import { cropOnly } from './recipes';

/** Enough for the small print of an A4 sheet that fills two thirds of a photo. */
const PHOTO_PIXELS = 3200 * 2400;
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
  const longSide =
    Math.max(size.width, size.height) * Math.sqrt(PHOTO_PIXELS / (size.width * size.height));
  const pixels = await context.pagePixels(page, cropOnly(framing?.crop ?? null), longSide);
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
  const seen = unread ? await readPdfArea(page, unread, words.length > 0, context) : [];
  const crop = framing?.crop ?? null;
  return {
    words: moveWords([...words, ...seen], toFramed(cropOnly(crop))),
    crop,
    size,
    source: seen.length > words.length ? 'ocr' : 'pdf',
  };
}

async function readPdfArea(page: PageRef, area: Box, hasLayer: boolean, context: EngineContext) {
  const pixels = await context.files.withPdfPage(page, (open) => drawForOcr(open, area, hasLayer));
  await context.checkpoint();
  const lines = await context.device.readText(pixels, context);
  return moveWords(lines.flat(), ({ x, y }) => ({
    x: area.x + x * area.width,
    y: area.y + y * area.height,
  }));
}
