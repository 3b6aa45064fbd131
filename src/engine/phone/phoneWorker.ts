import { toByteArray } from 'base64-js';
import { decodeBitmap, encodeJpeg } from '../files/canvas';
import { serveJobs } from '../serveJobs';
import { readEveryWay } from './readEveryWay';

/** Put in by the build, so that the page is one file. */
declare const PDFIUM_BASE64: string;

const OCR_QUALITY = 0.88;

serveJobs((host) => ({
  pdfiumWasm: () => Promise.resolve(new Uint8Array(toByteArray(PDFIUM_BASE64)).buffer),

  async decodePhoto({ mediaId, format }) {
    const { bytes, size } = await host.shrinkPhoto(mediaId, format === 'png' || format === 'webp');
    return { bitmap: await decodeBitmap(bytes), size };
  },

  readText: (pixels, work) =>
    readEveryWay(pixels, work, async (turned) =>
      host.recognizeText((await encodeJpeg(turned, OCR_QUALITY)).bytes),
    ),
}));
