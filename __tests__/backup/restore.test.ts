import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import JSZip from 'jszip';

import { OUTBOX } from '../../src/database/repositories/outboxRepository';
import { textToBytes } from '../../src/utils/bytes';
import { addFiles, addScan, documentOf, newFile, newJpeg, newPage } from '../export/papers';
import { addPerson, changeDocument } from '../support/records';
import { settle } from '../support/testCore';
import { addHousehold, deleteForever, openDevice, stateOf, treeOf } from './device';

const NOTHING = { restored: 0, repaired: 0, alreadyHere: 0, damaged: 0 };

const archiveOf = (bytes) => ({
  name: 'backup.zip',
  byteSize: bytes.length,
  read: async () => bytes,
});
const namesIn = ({ library }) =>
  library.whole
    .getState()
    .documents.map(({ displayName, status }) => `${displayName} (${status})`)
    .sort();

let device, core, folder, ids;
beforeEach(async () => {
  device = await openDevice();
  ({ core, folder } = device);
  ids = await addHousehold(core);
  await device.start();
  core.clock.advance(1000);
});

test('a new device becomes the same member, past onboarding, with its records ready to sync', async () => {
  const fresh = await openDevice(folder);

  expect(await fresh.restore()).toEqual({ ...NOTHING, restored: 5 });
  expect(fresh.core.member.getState()).toEqual(core.member.getState());
  expect(fresh.core.settings.getState().onboarded).toBe(true);
  expect((await fresh.core.database.load(OUTBOX)).getState().size).toBe(8);
});

test('on the same device it brings back what was deleted, and keeps what is newer', async () => {
  await deleteForever(core, ids.scan);
  await changeDocument(core, ids.photo, { docType: 'Tax card' });
  await settle();

  expect(await device.restore()).toEqual({ ...NOTHING, restored: 1, alreadyHere: 4 });
  expect(documentOf(core, ids.scan)).toMatchObject({ docType: 'Report', revision: 3 });
  expect(await core.texts.read(ids.scan)).toBe('one\ftwo');
  expect(documentOf(core, ids.photo).docType).toBe('Tax card');
  expect(await device.backup.checkLibrary()).toMatchObject({ faults: [], strayIds: [] });
});

test('in another member’s library the papers become that member’s own, linked as before, and only once', async () => {
  const other = await openDevice(folder);
  await addPerson(other.core, 'Asha Rao');

  expect(await other.restore()).toEqual({ ...NOTHING, restored: 5 });
  expect(await other.restore()).toEqual({ ...NOTHING, alreadyHere: 5 });

  const library = other.core.library.whole.getState();
  expect(namesIn(other.core)).toEqual(namesIn(core));
  expect(library.people).toHaveLength(1);
  expect(
    library.documents.filter(({ vehicleId }) => vehicleId === library.vehicles[0].id),
  ).toHaveLength(2);
  expect(library.documents.filter(({ editable }) => !editable)).toEqual([]);
});

test('a paper that was filed again is not restored a second time', async () => {
  const other = await openDevice(folder);
  const { files, contentHash } = documentOf(core, ids.photo);
  await addFiles(
    other.core,
    [await newFile(other.core, 'jpeg', await core.media.get(files[0].mediaId))],
    { contentHash },
  );

  expect(await other.restore()).toEqual({ ...NOTHING, restored: 4, alreadyHere: 1 });
});

test('a newer backup brings an older library up to date', async () => {
  const other = await openDevice(folder);
  await other.restore();
  await changeDocument(core, ids.photo, { docType: 'Tax card' });
  await addScan(core);
  await device.backup.backUpNow();

  expect(await other.restore()).toEqual({ ...NOTHING, restored: 2, alreadyHere: 4 });
  expect(namesIn(other.core)).toEqual(namesIn(core));
});

test('a paper that another member deleted comes back once, under a new id and still renewed', async () => {
  const deletion = { ...core.records.getState().get(ids.old), ownerId: 'another', body: null };
  await core.database.write((transaction) => core.records.replace(transaction, ids.old, deletion));
  await deleteForever(core, ids.renewed);
  await settle();

  expect(await device.restore()).toMatchObject({ restored: 2 });
  expect(await device.restore()).toMatchObject({ restored: 0 });
  expect(documentOf(core, ids.old)).toBeUndefined();
  expect(namesIn(core)).toContain('Car – 2025 – Asha Rao (superseded)');
});

test('restoring an old backup does not make a newer one look old', async () => {
  const other = await openDevice(folder);
  other.core.clock.advance(5000);
  await addPerson(other.core, 'Dev');
  await other.restore();
  await changeDocument(core, ids.photo, { docType: 'Tax card' });
  await device.backup.backUpNow();
  await other.restore();

  expect(documentOf(other.core, ids.photo).docType).toBe('Tax card');
});

test('a page added only here survives a newer backup, in a conflict copy', async () => {
  const { core: here, restore } = await openDevice(folder);
  await restore();
  const { files, pages } = documentOf(here, ids.photo);
  const back = await newFile(here, 'jpeg', await newJpeg());
  await changeDocument(here, ids.photo, {
    files: [...files, back],
    pages: [...pages, await newPage(here, back.mediaId)],
  });
  await changeDocument(core, ids.photo, { docType: 'Tax card' });
  await device.backup.backUpNow();
  await restore();
  await settle();

  const copy = here.library.whole
    .getState()
    .documents.find(({ conflictOf }) => conflictOf === ids.photo);
  expect(copy.pages).toHaveLength(2);
  expect(await here.texts.read(copy.id)).toBe('आयकर विभाग');
  expect(await here.media.size(back.mediaId)).toBe(back.byteSize);
});

test('a lost thumbnail does not cost the document', async () => {
  const id = await addScan(core);
  await core.media.delete(documentOf(core, id).pages[0].rendering.thumbnailId);
  await device.backup.backUpNow();
  await deleteForever(core, id);
  await settle();

  expect(await device.restore()).toMatchObject({ restored: 1, damaged: 0 });
});

test('it repairs missing and damaged files', async () => {
  const before = await stateOf(core);
  await core.media.delete(documentOf(core, ids.scan).pages[1].rendering.imageId);
  await core.media.put(documentOf(core, ids.old).files[0].mediaId, textToBytes('noise'));

  expect(await device.restore()).toEqual({ ...NOTHING, repaired: 2, alreadyHere: 3 });
  expect(await stateOf(core)).toEqual(before);
});

test('a damaged pack costs one document, and the folder is not taken over', async () => {
  await folder.write(
    folder.paths.find((path) => path.endsWith('.pack')),
    textToBytes('noise'),
  );
  const fresh = await openDevice(folder);

  expect(await fresh.restore()).toEqual({ ...NOTHING, restored: 4, damaged: 1 });
  expect(await fresh.backup.checkLibrary()).toMatchObject({
    documentCount: 4,
    faults: [],
    strayIds: [],
  });
  expect(await fresh.backup.chooseFolder()).not.toBeNull();
});

test('a ZIP backup holds the same tree, and restores the same', async () => {
  await device.backup.saveArchive();
  const [{ name, bytes }] = device.sharing.files;
  const fresh = await openDevice();
  fresh.backupFolders.archive = archiveOf(bytes);
  await fresh.restore('zip');

  expect(name).toBe('Paperkin backup 2027-01-07.zip');
  expect(treeOf({ paths: Object.keys((await JSZip.loadAsync(bytes)).files).sort() })).toEqual(
    treeOf(folder),
  );
  expect(await stateOf(fresh.core)).toEqual(await stateOf(core));
});

test('what is no backup is refused, with the reason', async () => {
  const { backup, backupFolders } = await openDevice();
  await expect(backup.findBackup('folder')).rejects.toThrow('holds no Paperkin backup');

  backupFolders.archive = archiveOf(textToBytes('a letter'));
  await expect(backup.findBackup('zip')).rejects.toThrow('is not a ZIP file');

  backupFolders.archive.byteSize = 2e9;
  await expect(backup.findBackup('zip')).rejects.toThrow('Unzip it first');
});

test('a backup stored in format 1 still restores', async () => {
  const fresh = await openDevice();
  fresh.backupFolders.archive = archiveOf(
    readFileSync(join(__dirname, '../fixtures/backup-format-1.zip')),
  );

  expect(await fresh.restore('zip')).toEqual({ ...NOTHING, restored: 5 });
  expect(namesIn(fresh.core)).toEqual([
    'Car – 2025 – Asha Rao (superseded)',
    'Car – 2026 – Asha Rao (active)',
    'PAN – Asha Rao (active)',
    'Report (active)',
  ]);
  expect(await fresh.backup.checkLibrary()).toMatchObject({ documentCount: 5, faults: [] });
});
