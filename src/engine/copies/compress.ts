import { PAGE_IMAGE, UNTOUCHED } from '../../constants/pages';
import type { NamedPaper } from '../../types/copyJobs';
import type { JpegImage } from '../../types/engine';
import type { Page } from '../../types/records';
import { sum } from '../../utils/collections';
import { pageRefOf } from '../../utils/documents';
import { addPaper } from '../../utils/pdf/addPaper';
import { PdfWriter } from '../../utils/pdf/PdfWriter';
import { encodeJpeg } from '../files/canvas';
import type { Pixels } from '../imaging/pixels';
import type { Job } from '../JobContext';
import type { EngineContext } from '../jobs/EngineContext';
import { countPages } from './countPages';
import { findBestFit } from './findBestFit';
import { hasShapeOf, isPortrait, longSideOf, POINTS_PER_INCH, realSize } from './paperSizes';
import { withPreviews } from './withPreviews';

// One ladder: its low levels raise the scale at the worst quality, and the rest raise the quality.
const SCALE_LEVELS = 25;
const WORST_QUALITY = 20;
const BEST_QUALITY = 95;
const TOP_LEVEL = SCALE_LEVELS + BEST_QUALITY - WORST_QUALITY;
const STORED_LEVEL = SCALE_LEVELS + PAGE_IMAGE.quality * 100 - WORST_QUALITY;
const USUAL_GROWTH_PER_LEVEL = 0.021;

/** A card is photographed from close by, so it can lose more than half and still be read. */
const SMALLEST_CARD_DPI = 150;
/** Each takes 15 MB. Later pages are decoded again for every trial, from their stored pictures. */
const PAGES_KEPT_IN_MEMORY = 6;
const USUAL_TRIALS = 5;
/** Under this share of the stored pictures' size, a copy is too coarse to gain from the originals. */
const SHARE_NEEDING_ORIGINALS = 0.6;

const qualityAt = (level: number) => (WORST_QUALITY + Math.max(0, level - SCALE_LEVELS)) / 100;

function smallestSide({ paperSize }: NamedPaper, { rendering }: Page): number {
  const half = longSideOf(rendering) / 2;
  if (paperSize === 'sheet' || isPortrait(rendering)) return half;
  const real = realSize(paperSize, rendering);
  if (!hasShapeOf(rendering, real)) return half;
  return Math.min(half, (longSideOf(real) / POINTS_PER_INCH) * SMALLEST_CARD_DPI);
}

/** Gives the function that encodes one page at any level. */
function pageEncoder(
  paper: NamedPaper,
  page: Page,
  { keep, fromOriginal }: { keep: boolean; fromOriginal: boolean },
  { pagePixels }: EngineContext,
) {
  const [smallest, full] = [smallestSide(paper, page), longSideOf(page.rendering)];
  const stored = (side: number) =>
    pagePixels({ mediaId: page.rendering.imageId, index: 0 }, UNTOUCHED, side);
  const original = () => pagePixels(pageRefOf(paper, page), page.recipe, full);
  let kept: Promise<Pixels> | undefined;

  function pixelsAt(side: number): Promise<Pixels> {
    if (side < full || !keep) return stored(side);
    kept ??= fromOriginal ? original() : stored(full);
    return kept;
  }

  return async (level: number) => {
    const side = Math.ceil(smallest + (full - smallest) * Math.min(1, level / SCALE_LEVELS));
    return { ...(await encodeJpeg(await pixelsAt(side), qualityAt(level))), scale: side / full };
  };
}

async function pdfOfPictures(pictures: JpegImage[]): Promise<Uint8Array> {
  const writer = await PdfWriter.create();
  for (const { bytes } of pictures) await writer.addPicturePage(bytes, null);
  return writer.save();
}

async function pdfOfPages(papers: NamedPaper[], context: EngineContext): Promise<Uint8Array> {
  const writer = await PdfWriter.create();
  const afterPage = countPages(papers, context);
  for (const paper of papers) await addPaper(writer, paper, context.media, afterPage);
  return writer.save();
}

export const compress: Job<'compress', EngineContext> = async (
  { papers, format, maxBytes },
  context,
) => {
  const onlyPdfs = papers.every(({ files }) => files.every((file) => file.format === 'pdf'));
  if (format === 'pdf' && onlyPdfs) {
    const sharp = await pdfOfPages(papers, context);
    if (sharp.length <= maxBytes)
      return { ...(await withPreviews(sharp, context)), reduction: null };
  }

  const pages = papers.flatMap((paper) => paper.pages.map((page) => ({ paper, page })));
  const storedBytes = sum(pages.map(({ page }) => page.rendering.byteSize));
  const fromOriginal = maxBytes > storedBytes * SHARE_NEEDING_ORIGINALS;
  const encoders = pages.map(({ paper, page }, index) =>
    pageEncoder(paper, page, { keep: index < PAGES_KEPT_IN_MEMORY, fromOriginal }, context),
  );
  if (format === 'jpeg' && encoders.length !== 1)
    throw new Error('A JPEG holds one page. Choose which.');
  const total = encoders.length * USUAL_TRIALS;
  let encoded = 0;

  const expected = { level: STORED_LEVEL, length: storedBytes, growth: USUAL_GROWTH_PER_LEVEL };
  const search = { topLevel: TOP_LEVEL, maxLength: maxBytes, expected };
  const { level, result } = await findBestFit(search, async (trialLevel) => {
    const pictures = [];
    for (const encode of encoders) {
      await context.checkpoint();
      pictures.push(await encode(trialLevel));
      context.onProgress({ done: Math.min(++encoded, total - 1), total });
    }
    const [first] = pictures;
    if (!first) throw new Error('Choose at least one page.');
    const bytes = format === 'jpeg' ? first.bytes : await pdfOfPictures(pictures);
    return { bytes, length: bytes.length, first };
  });

  const { bytes, first } = result;
  if (bytes.length > maxBytes) return { smallestBytes: bytes.length };
  const copy =
    format === 'jpeg'
      ? { bytes, pageCount: 1, previews: [first] }
      : await withPreviews(bytes, context);
  return { ...copy, reduction: { quality: qualityAt(level), scale: first.scale } };
};
