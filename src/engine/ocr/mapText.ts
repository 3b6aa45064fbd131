import { range } from '../../utils/collections';
import { busyParts, pick, putBack } from './blankSpace';
import { createGrey, rowsOf, type Grey } from './grey';
import { DETECTOR_STRIDE, type OcrModels } from './OcrModels';

/** The detector needs about 200 bytes for each pixel that it sees at once. */
const BAND_PIXELS = 340_000;
const BAND_OVERLAP = 2 * DETECTOR_STRIDE;

/** The detector's map of a whole view, for the least time and memory. */
export async function mapText(view: Grey, models: OcrModels): Promise<Grey> {
  const busy = busyParts(view);
  const print = pick(view, busy);
  return putBack(print.data.length > 0 ? await mapInBands(print, models) : print, busy, view);
}

/** An even number of bands shares out between two threads, and bounds their memory. */
async function mapInBands(view: Grey, models: OcrModels): Promise<Grey> {
  const count = 2 * Math.ceil(view.data.length / (2 * BAND_PIXELS));
  const strides = Math.ceil((view.height - BAND_OVERLAP) / count / DETECTOR_STRIDE);
  const step = Math.max(2 * BAND_OVERLAP, strides * DETECTOR_STRIDE);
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
