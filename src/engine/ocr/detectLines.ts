import { range } from '../../utils/collections';
import { busyParts, pick, putBack } from './blankSpace';
import { findLines } from './findLines';
import { createGrey, resample, rowsOf, type Grey } from './grey';
import { DETECTOR_STRIDE, type OcrModels } from './OcrModels';
import type { TextLine } from './TextLine';

/** About 1280 by 960. With fewer, the small print of a photographed policy is missed. */
const MOST_PIXELS = 1_230_000;
/** A small picture is enlarged, because the detector overlooks print under about 8 pixels. */
const FEWEST_PIXELS = 600_000;
const MOST_ENLARGEMENT = 2;
/** The detector needs about 200 bytes for each pixel that it sees at once. */
const BAND_PIXELS = 340_000;
const BAND_OVERLAP = 2 * DETECTOR_STRIDE;
/** A long receipt or screenshot counts as several sheets of this shape. */
const LONGEST_SHEET = 2.2;

export async function detectLines(page: Grey, models: OcrModels): Promise<TextLine[]> {
  const scale = scaleFor(page);
  const view = resample(page, {
    width: Math.ceil(page.width * scale),
    height: Math.ceil(page.height * scale),
  });
  const busy = busyParts(view);
  if (busy.rows.length === 0 || busy.columns.length === 0) return [];
  const map = await mapInBands(pick(view, busy), models);
  return findLines(putBack(map, busy, view), page.width / view.width);
}

function scaleFor({ width, height }: Grey): number {
  const sheets = Math.max(1, width / height / LONGEST_SHEET, height / width / LONGEST_SHEET);
  const toReach = (pixels: number) => Math.sqrt(pixels / (width * height));
  return Math.min(
    toReach(MOST_PIXELS * sheets),
    Math.max(1, toReach(FEWEST_PIXELS)),
    MOST_ENLARGEMENT,
  );
}

/** An even number of bands shares out between two threads, and bounds their memory. */
async function mapInBands(view: Grey, models: OcrModels): Promise<Grey> {
  const count = 2 * Math.ceil(view.data.length / (2 * BAND_PIXELS));
  const strides = Math.ceil((view.height - BAND_OVERLAP) / count / DETECTOR_STRIDE);
  const step = Math.max(BAND_OVERLAP, strides * DETECTOR_STRIDE);
  const tops = range(count)
    .map((band) => band * step)
    .filter((top) => top === 0 || top + BAND_OVERLAP < view.height);
  const bands = await Promise.all(
    tops.map(async (top) => {
      const bottom = Math.min(view.height, top + step + BAND_OVERLAP);
      return { top, bottom, band: await models.mapText(rowsOf(view, top, bottom)) };
    }),
  );
  const map = createGrey(view.width, view.height);
  for (const { top, bottom, band } of bands) {
    const skipped = top === 0 ? 0 : BAND_OVERLAP / 2;
    map.data.set(rowsOf(band, skipped, bottom - top).data, (top + skipped) * view.width);
  }
  return map;
}
