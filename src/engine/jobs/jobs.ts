import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { UNTOUCHED } from '../../constants/pages';
import { proposeDocument } from '../../reading/proposeDocument';
import type { JobName } from '../../types/engine';
import { copyJobs } from '../copies/copyJobs';
import { decodeBitmap, drawBitmap, encodeJpeg } from '../files/canvas';
import { applyRecipe } from '../imaging/applyRecipe';
import { detectOutline, OUTLINE_SIDE } from '../imaging/detectOutline';
import { fitWithin } from '../imaging/pixels';
import type { JobTable } from '../JobContext';
import type { EngineContext } from './EngineContext';
import { inspectFile } from './inspectFile';
import { readPage } from './readPage';

/** Large enough that one different digit of small print changes the pixels. */
const FINGERPRINT_SIDE = 512;

export const jobs: JobTable<JobName, EngineContext> = {
  ...copyJobs,
  inspectFile,
  readPage,

  async unlockPdf({ mediaId, password }, { files }) {
    const pdf = await files.openPdf(mediaId, password);
    try {
      return pdf?.saveUnlocked() ?? null;
    } finally {
      pdf?.close();
    }
  },

  async findOutline(input, { pagePixels }) {
    if ('page' in input)
      return detectOutline(await pagePixels(input.page, UNTOUCHED, OUTLINE_SIDE));
    const frame = await decodeBitmap(input.jpeg);
    const pixels = drawBitmap(frame, fitWithin(frame, OUTLINE_SIDE));
    frame.close();
    return detectOutline(pixels);
  },

  async renderPage({ page, recipe, requests }, { pagePixels }) {
    const largest = Math.max(1, ...requests.map(({ maxSide }) => maxSide));
    const pixels = await pagePixels(page, recipe, largest);
    return Promise.all(
      requests.map(({ maxSide, quality }) =>
        encodeJpeg(applyRecipe(pixels, UNTOUCHED, maxSide), quality),
      ),
    );
  },

  async fingerprintPage({ page }, { pagePixels }) {
    const { data } = await pagePixels(page, UNTOUCHED, FINGERPRINT_SIDE);
    return bytesToHex(sha256(new Uint8Array(data.buffer)));
  },

  propose: ({ pages, region }) => proposeDocument(pages, region),
};
