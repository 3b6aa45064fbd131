import { decodeBitmap, drawBitmap, toImageData } from '../files/canvas';
import { fitWithin } from '../imaging/pixels';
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

  readText: async (pixels, work) =>
    readText(
      pixels,
      drawBitmap(await createImageBitmap(toImageData(pixels)), fitWithin(pixels, 1280)),
      models,
      work,
    ),
}));
