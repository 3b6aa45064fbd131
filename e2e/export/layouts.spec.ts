// The built engine with no app around it, so that many pages need no filing.
import { PDFDict, PDFDocument, PDFName } from 'pdf-lib/cjs';
import sharp from 'sharp';

import { openHarness } from '../../dev/propose/engineBrowser';
import { UNTOUCHED } from '../../src/constants/pages';
import { jsonToBytes } from '../../src/utils/bytes';
import { range } from '../../src/utils/collections';
import { textPdf } from '../support/files';
import { test as base, expect } from '../support/test';
import { extentOf, readPdf } from './copies';

const test = base.extend({
  async engine({ browser }, provide) {
    const { page, addFile } = await openHarness(await browser.newPage());

    async function run(job, input) {
      const { bytes, ...facts } = await page.evaluate(
        async (request) => {
          const { previews, bytes: made, ...rest } = await harness.engine.run(...request);
          return { ...rest, bytes: made.join() };
        },
        [job, input],
      );
      return { ...facts, bytes: Uint8Array.from(bytes.split(',')) };
    }

    /** A photo of one colour, and optionally a word read from it. */
    async function photo(width, height, background, text?) {
      const fileId = await addFile(
        await sharp({ create: { width, height, channels: 3, background } })
          .jpeg()
          .toBuffer(),
      );
      const words = [
        { text, box: { x: width / 2, y: height / 4, width: width / 4, height: 20 }, confidence: 1 },
      ];
      const wordsId = text
        ? await addFile(jsonToBytes({ width, height, words, source: 'ocr', turn: 0 }))
        : null;
      return {
        id: fileId,
        fileId,
        sourceIndex: 0,
        recipe: UNTOUCHED,
        wordsId,
        rendering: { imageId: fileId, width, height },
      };
    }

    async function pdf(texts: string[]) {
      const mediaId = await addFile(
        (
          await textPdf(
            'paper.pdf',
            texts.map((text) => [text]),
          )
        ).buffer,
      );
      return {
        files: [{ mediaId, format: 'pdf', pageCount: texts.length, unlockedId: null }],
        pages: texts.map((id, sourceIndex) => ({
          ...{ id, fileId: mediaId, sourceIndex, recipe: UNTOUCHED },
          rendering: { width: 1654, height: 2339 },
        })),
      };
    }

    await provide({ run, photo, pdf });
    await page.close();
  },
});

const isRed = (red, _green, blue) => red - blue > 40;
const isBlue = (red, _green, blue) => blue - red > 40;
const isInk = (red, green, blue) => Math.min(red, green, blue) < 200;

function expectMillimetres(extent, width: number, height: number) {
  expect(Math.abs((extent.width / 300) * 25.4 - width)).toBeLessThanOrEqual(0.2);
  expect(Math.abs((extent.height / 300) * 25.4 - height)).toBeLessThanOrEqual(0.2);
}

test('a photocopy has front and back on one A4 sheet at actual size, from a sideways photo too', async ({
  engine: { run, photo, pdf },
}) => {
  const papers = [
    {
      paperSize: 'card',
      files: [],
      pages: [await photo(1600, 980, 'red'), await photo(500, 800, 'blue')],
    },
    {
      paperSize: 'passport',
      files: [],
      pages: [await photo(1400, 1000, 'red'), await photo(1000, 1450, 'blue')],
    },
    { paperSize: 'card', files: [], pages: [await photo(900, 900, 'red')] },
    { paperSize: 'card', ...(await pdf(['An e-card on a full sheet'])) },
  ];
  const { bytes, uncropped } = await run('photocopy', { papers });
  const [cards, passport, square, sheet, ...others] = await readPdf(bytes, 300);

  expect(others).toHaveLength(0);
  expectMillimetres(cards.pixels, 210, 297);
  for (const side of [isRed, isBlue]) {
    expectMillimetres(extentOf(cards.pixels, side), 85.6, 54);
    expectMillimetres(extentOf(passport.pixels, side), 125, 88);
  }
  expect(extentOf(cards.pixels, isRed).top).toBeLessThan(extentOf(cards.pixels, isBlue).top);

  // What is not card-shaped is neither stretched nor shrunk to a card.
  expect(uncropped).toBe(1);
  expectMillimetres(extentOf(square.pixels, isRed), 54, 54);
  expect(extentOf(sheet.pixels, isInk).width).toBeGreaterThan(600);
});

test('a combined PDF of 20 documents has all 60 pages, a linked index and bookmarks', async ({
  engine: { run, photo, pdf },
}) => {
  const papers = [];
  for (const index of range(20)) {
    const texts = range(3).map((page) => `Leaf-${index * 3 + page + 1}`);
    const title =
      index === 0
        ? 'रसीद ₹500'
        : `Paper ${index} – ${'a name that needs a second line '.repeat(3)}`;
    const photos = async () => ({
      files: [],
      pages: await Promise.all(texts.map((text) => photo(400, 560, 'blue', text))),
    });
    papers.push({ title, paperSize: 'sheet', ...(index % 2 ? await photos() : await pdf(texts)) });
  }
  const { bytes } = await run('combine', { papers });
  const [first, second, ...leaves] = await readPdf(bytes);

  expect(leaves.map(({ text }) => text)).toEqual(range(60).map((index) => `Leaf-${index + 1}`));
  expect(leaves.filter(({ pixels }) => !extentOf(pixels, isInk))).toHaveLength(0);
  expect(leaves[3].words[0].quad[0]).toEqual({
    x: expect.closeTo(0.5, 1),
    y: expect.closeTo(0.25, 1),
  });
  expect(first.text).toContain('1. रसीद ₹500 3 2. Paper 1');
  expect(second.text).toMatch(/^Index, continued .* Paper 19 .* 60$/);

  const document = await PDFDocument.load(bytes);
  const pages = document.getPages();
  const targetOf = (item) =>
    pages.findIndex(({ ref }) => ref === item.lookup(PDFName.of('Dest')).get(0));
  const starts = range(20).map((index) => 2 + index * 3);
  const links = pages.slice(0, 2).flatMap(({ node }) => node.Annots().asArray());
  expect(links.map((link) => targetOf(document.context.lookup(link)))).toEqual(starts);

  const bookmarks = [];
  let mark = document.catalog.lookup(PDFName.of('Outlines'), PDFDict).lookup(PDFName.of('First'));
  for (; mark; mark = mark.lookup(PDFName.of('Next')))
    bookmarks.push([mark.lookup(PDFName.of('Title')).decodeText(), targetOf(mark)]);
  expect(bookmarks).toEqual([
    ['Index', 0],
    ...papers.map(({ title }, index) => [title, starts[index]]),
  ]);
});
