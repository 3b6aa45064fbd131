import { PDFDocument } from 'pdf-lib/cjs';
import sharp from 'sharp';

import { UNTOUCHED } from '../../src/constants/pages';
import { MAX_FILE_BYTES } from '../../src/utils/sizeLimit';
import { expect, test } from '../support/test';
import { flatTiff, paperBytes, slip, slipOnPaper } from './specimens';
import { openWebEngine } from './webEngine';

const firstPart = (bytes: Buffer) => bytes.subarray(0, Math.floor(bytes.length * 0.6));

async function blankPdf(pageCount: number) {
  const pdf = await PDFDocument.create();
  for (let page = 0; page < pageCount; page++) pdf.addPage();
  return pdf.save();
}

test('a file just past a limit is refused with that limit, and one at it opens', async ({
  page,
}) => {
  const { run, inspect } = await openWebEngine(page);

  const mediaId = await page.evaluate(
    (size) => harness.store(new Uint8Array(size)),
    MAX_FILE_BYTES + 1,
  );
  await expect(run('inspectFile', { mediaId })).rejects.toThrow('201 MB, and the limit is 200 MB');

  expect((await inspect(await blankPdf(1000))).pages).toHaveLength(1000);
  await expect(inspect(await blankPdf(1001))).rejects.toThrow('the limit is 1,000 pages');
  await expect(inspect(flatTiff(Array(1001).fill(0)))).rejects.toThrow('the limit is 1,000 pages');

  // Only the header claims this size, so the refusal cannot have come from decoding.
  const png = await slip().png().toBuffer();
  png.writeUInt32BE(12_001, 16);
  png.writeUInt32BE(10_000, 20);
  await expect(inspect(png)).rejects.toThrow('121 megapixels, and the limit is 120 megapixels');
});

test('an empty, cut-off or foreign file is named for what it is', async ({ page }) => {
  const { run, inspect } = await openWebEngine(page);
  await expect(inspect(Buffer.alloc(0))).rejects.toThrow('This file is empty');
  await expect(inspect(Buffer.from('PK\x03\x04 a Word file'))).rejects.toThrow(
    'cannot open this kind of file',
  );
  await expect(run('inspectFile', { mediaId: 'gone' })).rejects.toThrow('not on this device');

  const wholeFiles = [
    await paperBytes('t120.pdf'),
    await paperBytes('t129.pdf'),
    await paperBytes('t061.jpg'),
    await slip().png().toBuffer(),
    await slip().webp().toBuffer(),
    flatTiff([0, 255]),
  ];
  for (const bytes of wholeFiles) {
    await expect(inspect(firstPart(bytes))).rejects.toThrow('damaged or was cut off');
  }
  await expect(inspect(flatTiff([0, 255], { loops: true }))).rejects.toThrow('damaged');

  const withVideo = Buffer.concat([wholeFiles[2], Buffer.alloc(20_000)]);
  expect((await inspect(withVideo)).format).toBe('jpeg');
  const withWebPage = Buffer.concat([wholeFiles[0], Buffer.from('<p>Thank you</p>'.repeat(2000))]);
  expect((await inspect(withWebPage)).pages).toHaveLength(3);
});

test('pictures come out upright, on white, and each page of a TIFF as itself', async ({ page }) => {
  const { run, add, inspect } = await openWebEngine(page);
  async function draw(bytes: Buffer, index = 0) {
    const source = { mediaId: await add(bytes), index };
    const requests = [{ maxSide: 2000, quality: 0.9 }];
    const [image] = await run('renderPage', { page: source, recipe: UNTOUCHED, requests });
    return { ...image, level: (await sharp(image.bytes).stats()).channels[0].mean };
  }

  const sideways = await slipOnPaper().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await inspect(sideways)).toEqual({
    format: 'jpeg',
    pages: [{ width: 300, height: 900 }],
    lock: 'none',
  });
  expect(await draw(sideways)).toMatchObject({ width: 300, height: 900 });
  const orientationAt = sideways.indexOf(Buffer.from([0x12, 0x01, 3, 0, 1, 0, 0, 0, 6])) + 8;
  const unstated = Buffer.from(sideways).fill(0, orientationAt, orientationAt + 1);
  expect(await draw(unstated)).toMatchObject({ width: 900, height: 300 });
  expect((await draw(await slip().png().toBuffer())).level).toBeGreaterThan(230);
  expect((await draw(flatTiff([40, 120, 200]), 1)).level).toBeCloseTo(120, -1);
});

test('a page has one fingerprint in any file, and another page has another', async ({ page }) => {
  const { run, add } = await openWebEngine(page);
  const fingerprint = async (image: sharp.Sharp) =>
    run('fingerprintPage', { page: { mediaId: await add(await image.toBuffer()), index: 0 } });

  const original = await fingerprint(slipOnPaper().png());
  expect(await fingerprint(slipOnPaper().webp({ lossless: true }))).toBe(original);
  expect(await fingerprint(slipOnPaper().tiff({ compression: 'lzw' }))).toBe(original);
  expect(await fingerprint(slipOnPaper().flop().png())).not.toBe(original);
});

test('a PDF with a password opens only with it, as a copy that needs none', async ({ page }) => {
  const { run, add, inspect, read } = await openWebEngine(page);
  const mediaId = await add(await paperBytes('t129.pdf'));
  expect(await run('inspectFile', { mediaId })).toEqual({ format: 'pdf', pages: [], lock: 'user' });
  expect(await run('unlockPdf', { mediaId, password: 'wrong' })).toBeNull();

  const copy = (await run('unlockPdf', { mediaId, password: 'NITI1982' }))!;
  expect((await inspect(copy)).lock).toBe('none');
  expect((await read(copy)).plain).toContain('7260 1815 9082');
});
