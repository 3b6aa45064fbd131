import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { PdfFile } from '../../src/engine/pdf/PdfFile';
import { loadPdfium } from '../../src/engine/pdf/pdfium';
import { readTextLayer } from '../../src/engine/pdf/textLayer';
import { range } from '../../src/utils/collections';
import { paperFile, type TestFile } from '../support/files';

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** From a document's screen. */
export async function openTool(page: Page, tool: string) {
  await press(page, 'Export');
  await press(page, new RegExp(`^${tool}`));
}

export const finishedCopy = (page: Page) => page.getByRole('status', { name: 'Finished copy' });

export async function download(page: Page, button: string | RegExp = 'Download') {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, button)]);
  return { name: file.suggestedFilename(), buffer: await readFile(await file.path()) };
}

/** Each page as PDFium reads and draws it. */
export async function readPdf(bytes: Uint8Array, dpi = 50) {
  const pdfium = await loadPdfium(await readFile(require.resolve('@embedpdf/pdfium/pdfium.wasm')));
  const pdf = PdfFile.open(pdfium, bytes, '')!;
  const inPixels = (points: number) => Math.round((points / 72) * dpi);
  return range(pdf.pageCount).map((index) =>
    pdf.withPage(index, (page) => ({
      size: page.size,
      words: readTextLayer(page),
      text: readTextLayer(page)
        .map(({ text }) => text)
        .join(' '),
      pixels: page.render({ width: inPixels(page.size.width), height: inPixels(page.size.height) }),
    })),
  );
}

/** The box, in pixels, around all that has such a colour. */
export function extentOf(
  { data, width },
  matches: (red: number, green: number, blue: number) => boolean,
) {
  let [left, top, right, bottom] = [Infinity, Infinity, -1, -1];
  for (let at = 0; at < data.length; at += 4) {
    if (!matches(data[at], data[at + 1], data[at + 2])) continue;
    const [x, y] = [(at / 4) % width, Math.floor(at / 4 / width)];
    [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), y];
  }
  return right < 0 ? null : { top, width: right - left + 1, height: bottom - top + 1 };
}

/** An A4 policy as a scanner gives it: at 300 dpi, grainy and barely compressed. */
export async function largeScan(): Promise<TestFile> {
  const file = await paperFile('t013.jpg');
  const { data, info } = await sharp(file.buffer)
    .resize(2480, 3508, { fit: 'fill' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  let seed = 1;
  const grainy = Uint8ClampedArray.from(
    data,
    (level) => level + ((seed = (seed * 48_271) % 2_147_483_647) % 17) - 12,
  );
  return { ...file, buffer: await sharp(grainy, { raw: info }).jpeg({ quality: 95 }).toBuffer() };
}
