import { PDFDocument, type PDFPage } from 'pdf-lib/cjs';
import sharp from 'sharp';

import { paperFile } from '../support/files';

export const paperBytes = async (name: string) => (await paperFile(name)).buffer;

export const SLIP_TEXT = 'Premium receipt for Meera Nair\nPolicy number 48217365';

/** Two lines of black print, 900 by 300, on see-through pixels. */
export function slip() {
  const lines = SLIP_TEXT.split('\n').map(
    (line, row) =>
      `<text x="40" y="${110 + 90 * row}" font-family="sans-serif" font-size="40">${line}</text>`,
  );
  return sharp(Buffer.from(`<svg width="900" height="300">${lines.join('')}</svg>`));
}

export const slipOnPaper = () => slip().flatten({ background: 'white' });

export async function onePagePdf(draw: (page: PDFPage, pdf: PDFDocument) => unknown) {
  const pdf = await PDFDocument.create();
  await draw(pdf.addPage([600, 800]), pdf);
  return pdf.save();
}

/** An uncompressed grey TIFF whose pages are each of one level. */
export function flatTiff(levels: number[], { width = 8, height = 4, loops = false } = {}) {
  const pageBytes = 2 + 7 * 12 + 4 + width * height;
  const file = Buffer.alloc(8 + levels.length * pageBytes);
  file.write('II*\0\x08');
  levels.forEach((level, index) => {
    const start = 8 + index * pageBytes;
    const [pixels, end] = [start + pageBytes - width * height, start + pageBytes];
    const tags = {
      256: width,
      257: height,
      258: 8,
      259: 1,
      262: 1,
      273: pixels,
      279: width * height,
    };
    file.writeUInt16LE(7, start);
    Object.entries(tags).forEach(([tag, value], at) => {
      const entry = start + 2 + at * 12;
      file.writeUInt16LE(Number(tag), entry);
      file.writeUInt16LE(4, entry + 2);
      file.writeUInt32LE(1, entry + 4);
      file.writeUInt32LE(value, entry + 8);
    });
    const afterLast = loops ? 8 : 0;
    file.writeUInt32LE(index < levels.length - 1 ? end : afterLast, pixels - 4);
    file.fill(level, pixels, end);
  });
  return file;
}
