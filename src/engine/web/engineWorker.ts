import { decodeBitmap, toPicture } from '../files/canvas';
import { readText } from '../ocr/readText';
import { serveJobs } from '../serveJobs';
import { fetchAsset } from './assets';
import { decodeHeic } from './heic';
import { createOcrThreads } from './ocrThreads';
import { over } from './workerChannel';

const models = createOcrThreads();

serveJobs(over(self), () => ({
  pdfiumWasm: () => fetchAsset('pdfium.wasm'),

  async decodePhoto({ format, bytes }) {
    const decode = format === 'heic' ? decodeHeic : decodeBitmap;
    return toPicture(await decode(await bytes()));
  },

  readText: (pixels, work) => readText(pixels, models, work),
}));
