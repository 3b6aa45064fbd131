import { decodeBitmap } from '../files/canvas';
import { readText } from '../ocr/readText';
import { serveJobs } from '../serveJobs';
import { fetchAsset } from './assets';
import { decodeHeic } from './heic';
import { createOcrThreads } from './ocrThreads';

const models = createOcrThreads();

serveJobs(() => ({
  pdfiumWasm: () => fetchAsset('pdfium.wasm'),

  async decodePhoto({ format, bytes }) {
    const bitmap = await (format === 'heic' ? decodeHeic : decodeBitmap)(await bytes());
    return { bitmap, size: { width: bitmap.width, height: bitmap.height } };
  },

  readText: (pixels, work) => readText(pixels, models, work),
}));
