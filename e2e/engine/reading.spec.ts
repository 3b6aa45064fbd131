import { degrees } from 'pdf-lib/cjs';

import { shownBox } from '../../src/utils/boxes';
import { expect, test } from '../support/test';
import { onePagePdf, paperBytes, SLIP_TEXT, slipOnPaper } from './specimens';
import { openWebEngine } from './webEngine';

test('print is read whichever way it faces, and each word is found where it lies', async ({
  page,
}) => {
  const { run, read } = await openWebEngine(page);
  for (const angle of [0, 90, 180, 270]) {
    const { plain, framing } = await read(await slipOnPaper().rotate(angle).png().toBuffer());
    expect({ plain, framing }).toEqual({
      plain: SLIP_TEXT,
      framing: { crop: null, rotation: (360 - angle) % 360 },
    });
  }

  const tilted = await read(
    await slipOnPaper().rotate(8, { background: 'white' }).png().toBuffer(),
  );
  expect(tilted.plain).toBe(SLIP_TEXT);
  expect(Math.abs(tilted.text.skew! - 8)).toBeLessThan(1);

  const { mediaId } = await read(await slipOnPaper().rotate(90).png().toBuffer());
  const leftSideways = {
    page: { mediaId, index: 0 },
    framing: { crop: null, rotation: 0 as const },
  };
  const { text } = await run('readPage', leftSideways);
  const firstWord = shownBox(text, text.words.find((word) => word.text === 'Premium')!.box);
  expect(text.turn).toBe(270);
  expect(firstWord.y).toBeCloseTo(40 / 900, 1);
  expect(firstWord.x + firstWord.width / 2).toBeCloseTo(1 - 97 / 300, 1);
});

test('a photographed passport gives its Hindi and its machine lines exactly', async ({ page }) => {
  const { read } = await openWebEngine(page);
  const { plain } = await read(await paperBytes('t037.jpg'));
  expect(plain).toContain('भारत गणराज्य');
  expect(plain).toContain('P<INDRANADE<<RIYA<NITIN<<<<<<<<<<<<<<<<<<<<<');
  expect(plain).toContain('V2068413<9IND1004223F26101172073918245021<06');
});

test('a PDF gives its text and form values where a viewer shows them, with no OCR', async ({
  page,
}) => {
  const loaded: string[] = [];
  page.context().on('request', (request) => loaded.push(request.url()));
  const { read } = await openWebEngine(page);
  const { plain, text, framing } = await read(
    await onePagePdf((sheet, pdf) => {
      sheet.drawText('Name of insured', { x: 150, y: 600, size: 12 });
      const field = pdf.getForm().createTextField('name');
      field.setText('Meera Nair');
      field.addToPage(sheet, { x: 260, y: 595, width: 150, height: 18 });
      sheet.drawText('Outside the crop', { x: 0, y: 20, size: 12 });
      sheet.setCropBox(100, 100, 400, 600);
      sheet.setRotation(degrees(90));
    }),
  );
  expect(plain).toBe('Name of insured Meera Nair');
  expect(framing).toEqual({ crop: null, rotation: 270 });
  expect(text).toMatchObject({ source: 'pdf', width: 400, height: 600 });
  expect(text.words[0].box.x).toBeCloseTo(50, 0);
  expect(loaded.filter((url) => /onnx|tesseract/.test(url))).toEqual([]);
});

test('a picture of text is read beside a header, and in place of a garbled layer', async ({
  page,
}) => {
  const { read } = await openWebEngine(page);
  const scanWith = (layer: string, opacity: number) =>
    onePagePdf(async (sheet, pdf) => {
      const picture = await pdf.embedPng(await slipOnPaper().png().toBuffer());
      sheet.drawImage(picture, { x: 50, y: 400, width: 450, height: 150 });
      sheet.drawText(layer, { x: 50, y: 750, size: 12, opacity });
    });

  expect((await read(await scanWith('Scanned at the branch', 1))).plain).toBe(
    `Scanned at the branch\n${SLIP_TEXT}`,
  );
  expect((await read(await scanWith('Ð®»³·«³ ®»½»·°¬ º±® Ó»»®¿', 0))).plain).toBe(SLIP_TEXT);
});

test('a watermark neither hides nor turns the scan under it', async ({ page }) => {
  const { run, add } = await openWebEngine(page);
  const marked = await onePagePdf(async (sheet, pdf) => {
    const picture = await pdf.embedPng(await slipOnPaper().png().toBuffer());
    sheet.drawImage(picture, { x: 50, y: 400, width: 450, height: 150 });
    sheet.drawText('COPY', { x: 180, y: 300, size: 160, rotate: degrees(55) });
  });
  const sheet = { mediaId: await add(marked), index: 0 };
  const before = await run('fingerprintPage', { page: sheet });

  const { text, framing } = await run('readPage', { page: sheet, framing: null });
  expect(text.words.map((word) => word.text).sort()).toEqual(
    ['COPY', ...SLIP_TEXT.split(/\s/)].sort(),
  );
  expect(framing.rotation).toBe(0);
  expect(await run('fingerprintPage', { page: sheet })).toBe(before);
});
