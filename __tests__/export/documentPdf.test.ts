import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib/cjs';
import sharp from 'sharp';

import { documentPdf } from '../../src/services/export/documentPdf';
import { textToBytes } from '../../src/utils/bytes';
import { openTestCore } from '../support/testCore';
import { addFiles, addPdf, addScan, documentOf, keep, newFile, newPdf } from './papers';

let core;
beforeEach(async () => {
  core = await openTestCore();
});

const pdfOf = (id, edit = (pages) => pages) => {
  const document = documentOf(core, id);
  return documentPdf(core.media, { ...document, pages: edit(document.pages) });
};
const addStoredPdf = async (bytes, facts) =>
  addFiles(core, [await newFile(core, 'pdf', bytes, facts)]);
const asText = (bytes) => Buffer.from(bytes).toString('latin1');
const pictureCount = async (bytes) =>
  (await PDFDocument.load(bytes)).context
    .enumerateIndirectObjects()
    .filter(([, object]) => object instanceof PDFRawStream && object.dict.has(PDFName.of('Width')))
    .length;

test('an unedited PDF comes back byte for byte', async () => {
  const id = await addPdf(core);
  expect(await pdfOf(id)).toEqual(await core.media.get(documentOf(core, id).files[0].mediaId));
});

test.each([
  ['user', true, 'unlocked'],
  ['owner', true, 'original'],
  ['user', false, 'original'],
])('a PDF with a %s password (opened: %s) gives its %s bytes', async (lock, opened, expected) => {
  const unlockedId = opened ? await keep(core, textToBytes('unlocked')) : null;
  const id = await addStoredPdf(textToBytes('original'), {
    lock,
    unlockedId,
    pageCount: opened ? 1 : 0,
  });
  expect(asText(await pdfOf(id))).toBe(expected);
});

test('reordered and turned PDF pages stay PDF pages, and a filtered one becomes its picture', async () => {
  const bytes = await pdfOf(await addPdf(core, {}, 3), ([first, second, third]) => [
    { ...third, framedByUser: true, recipe: { ...third.recipe, rotation: 90 } },
    first,
    { ...second, recipe: { ...second.recipe, filter: 'bw' } },
  ]);

  const pages = (await PDFDocument.load(bytes)).getPages();
  expect(pages.slice(0, 2).map((page) => [page.getWidth(), page.getRotation().angle])).toEqual([
    [102, 90],
    [100, 0],
  ]);
  expect(await pictureCount(bytes)).toBe(1);
});

test('a removed page does not travel inside the copy, even when a kept page links to it', async () => {
  const pdf = await PDFDocument.create();
  const [kept, removed] = [pdf.addPage(), pdf.addPage()];
  const { context } = pdf;
  removed.node.set(PDFName.of('Contents'), context.register(context.stream('% salary slip')));
  kept.node.addAnnot(
    context.register(context.obj({ Subtype: 'Link', Dest: [removed.ref, 'Fit'] })),
  );
  const id = await addStoredPdf(await pdf.save(), { pageCount: 2 });

  expect(asText(await pdfOf(id))).toContain('salary slip');
  expect(asText(await pdfOf(id, ([first]) => [first]))).not.toContain('salary slip');
});

test('a photo inside a copied PDF page loses its camera data', async () => {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .withExif({ IFD3: { GPSMapDatum: 'home address' } })
    .jpeg()
    .toBuffer();
  const pdf = await PDFDocument.create();
  pdf.addPage().drawImage(await pdf.embedJpg(new Uint8Array(photo)));
  pdf.addPage();
  const id = await addStoredPdf(await pdf.save(), { pageCount: 2 });

  expect(asText(await pdfOf(id, ([first]) => [first]))).not.toContain('home address');
  expect(asText(await pdfOf(id))).toContain('home address');
});

test('pages of a PDF that cannot be taken apart go as their pictures', async () => {
  const id = await addStoredPdf(textToBytes('%PDF-1.4 flawed'), { pageCount: 3 });
  expect(await pictureCount(await pdfOf(id, (pages) => pages.slice(1)))).toBe(2);
});

test('an unlocked copy keeps its own pages despite its stale cross-reference stream', async () => {
  const stale =
    '\n90 0 obj <</Type/XRef/Filter/FlateDecode/Length 4/Size 1/W[1 1 1]>>stream\nxxxx\nendstream endobj';
  const unlockedId = await keep(core, Buffer.concat([await newPdf(2), textToBytes(stale)]));
  const id = await addStoredPdf(textToBytes('locked'), { lock: 'user', unlockedId, pageCount: 2 });
  jest.spyOn(console, 'warn').mockImplementation();

  expect(await pictureCount(await pdfOf(id, ([first]) => [first]))).toBe(0);
});

test('a scan gives the same bytes every time, with a page for each photo', async () => {
  const id = await addScan(core, {}, 2);
  const bytes = await pdfOf(id);

  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(2);
  expect(await pdfOf(id)).toEqual(bytes);
});
