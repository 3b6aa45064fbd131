import JSZip from 'jszip';

import { createExportService } from '../../src/services/export/exportService';
import { writeZip } from '../../src/services/export/writeZip';
import { range } from '../../src/utils/collections';
import { addPerson, addVehicle } from '../support/records';
import { openTestCore } from '../support/testCore';
import { addFiles, addPdf, addScan, documentOf, newFile, newPdf, recordingSharing } from './papers';

let core, sharing, service;
beforeEach(async () => {
  core = await openTestCore();
  sharing = recordingSharing();
  service = createExportService(core, sharing);
});

async function zipOf(scope = {}) {
  const { warnings } = await service.makeCopy({ tool: 'zip', scope });
  const { name, bytes } = sharing.files.at(-1);
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  return { zip, name, warnings, paths: Object.keys(zip.files).sort() };
}

test('a ZIP is laid out as Person/Folder/name.pdf, without the bin', async () => {
  const personId = await addPerson(core, 'आशा / Asha');
  const pdfId = await addPdf(core, {
    personId,
    folderId: 'finance',
    docType: 'Form 16',
    detail: '2026/27',
  });
  await addScan(core, { docType: 'bill', createdAt: 2 });
  await addScan(core, { docType: 'Bill', createdAt: 1 });
  await addScan(core, { docType: 'Old', binnedAt: 1 });

  const { zip, name, paths } = await zipOf();

  expect(name).toBe('All documents.zip');
  expect(paths).toEqual([
    'Household/Other/Bill.pdf',
    'Household/Other/bill (2).pdf',
    'आशा - Asha/Finance/Form 16 – 2026-27 – आशा - Asha.pdf',
  ]);
  const original = await core.media.get(documentOf(core, pdfId).files[0].mediaId);
  expect(await zip.file(paths[2]).async('uint8array')).toEqual(original);
});

test('a scope covers a selection, a folder, a person or a vehicle', async () => {
  const personId = await addPerson(core, 'Asha');
  const vehicleId = await addVehicle(core, 'Swift', 'KA05MN4821');
  const ids = [
    await addScan(core, { docType: 'A', personId }),
    await addScan(core, { docType: 'B', vehicleId }),
    await addScan(core, { docType: 'C', folderId: 'medical' }),
  ];
  const initials = async (scope) =>
    (await zipOf(scope)).paths
      .map((path) => path.split('/')[2][0])
      .sort()
      .join('');

  expect(await initials({ personId })).toBe('A');
  expect(await initials({ vehicleId })).toBe('B');
  expect(await initials({ folderId: 'medical' })).toBe('C');
  expect(await initials({ documentIds: `${ids[2]},${ids[0]},${ids[0]},gone` })).toBe('AC');
  await expect(zipOf({ personId: 'gone' })).rejects.toThrow('no documents');
});

test('nothing of a shut drawer can be exported or shared', async () => {
  const personId = await addPerson(core, 'Asha');
  const id = await addScan(core, { personId });
  await addScan(core);
  await core.settings.update({ lockedPersonIds: [personId] });

  expect((await zipOf()).paths).toEqual(['Household/Other/Letter.pdf']);
  await expect(zipOf({ documentIds: id })).rejects.toThrow('no documents');
  await expect(service.shareDocument(id)).rejects.toThrow('no longer in your library');
});

test('a document whose files are elsewhere is left out, and named', async () => {
  await addScan(core);
  const id = await addScan(core, { docType: 'Deed' });
  await core.media.delete(documentOf(core, id).pages[0].rendering.imageId);

  expect(await zipOf()).toMatchObject({
    paths: ['Household/Other/Letter.pdf'],
    warnings: [expect.stringContaining('“Deed”')],
  });
});

test('a PDF filed without its password is zipped, but cannot be compressed', async () => {
  await addFiles(core, [
    await newFile(core, 'pdf', await newPdf(1), { lock: 'user', pageCount: 0 }),
  ]);
  const request = { tool: 'compress', scope: {}, pageIds: null, format: 'pdf', maxBytes: 100_000 };

  expect((await zipOf()).paths).toHaveLength(1);
  await expect(service.makeCopy(request)).rejects.toThrow('needs its password');
});

test('a PDF that already fits is left alone', async () => {
  const original = await core.media.get(documentOf(core, await addPdf(core)).files[0].mediaId);
  await service.makeCopy({
    tool: 'compress',
    scope: {},
    pageIds: null,
    format: 'pdf',
    maxBytes: original.length,
  });

  expect(sharing.files).toEqual([
    { name: 'Letter.pdf', mimeType: 'application/pdf', bytes: original },
  ]);
});

describe('a streamed ZIP', () => {
  const entriesOf = (load) =>
    range(3).map((index) => ({ path: `a/${index}`, load: async () => load(index) }));

  test('writes each large entry out before it loads the next', async () => {
    const steps = [];
    const entries = entriesOf(() => steps.push('load') && new Uint8Array(4_000_000));
    await writeZip(entries, async () => void steps.push('write'), { now: 0 });

    expect(steps.slice(0, 6)).toEqual(['load', 'write', 'load', 'write', 'load', 'write']);
  });

  test('takes empty entries', async () => {
    const pieces = [];
    await writeZip(
      entriesOf((index) => new Uint8Array(index % 2)),
      async (bytes) => void pieces.push(bytes),
      { now: core.clock.now() },
    );

    expect(Object.keys((await JSZip.loadAsync(Buffer.concat(pieces))).files)).toHaveLength(3);
  });

  test('stops when it is cancelled', async () => {
    const stop = new AbortController();
    const load = jest.fn(() => stop.abort() ?? new Uint8Array(1));

    await expect(
      writeZip(entriesOf(load), async () => {}, { now: 0, signal: stop.signal }),
    ).rejects.toThrow('Cancelled');
    expect(load).toHaveBeenCalledTimes(1);
  });
});
