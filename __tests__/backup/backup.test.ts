import { bytesToText, textToBytes } from '../../src/utils/bytes';
import { addScan, documentOf, newPage } from '../export/papers';
import { changeDocument } from '../support/records';
import {
  addHousehold,
  contentsOf,
  deleteForever,
  openDevice,
  restoredState,
  stateOf,
  treeOf,
} from './device';

const PAN = 'Asha Rao/Identity/PAN – Asha Rao.jpg';
const REPORT = 'Household/School 2026-27/Report.pdf';
const TREE = [
  PAN,
  'Asha Rao/Insurance/Car – 2025 – Asha Rao.pdf',
  'Asha Rao/Insurance/Car – 2026 – Asha Rao.pdf',
  REPORT,
];

let device, core, folder, backup, ids, touched;
beforeEach(async () => {
  device = await openDevice();
  ({ core, folder, backup } = device);
  ids = await addHousehold(core);
  await core.settings.update({ lockedPersonIds: [ids.personId] });
  await device.start();
  touched = [];
  folder.duringWrite = (path) => void touched.push(path);
});

test('writes a tree of ordinary files, locked drawers included', async () => {
  expect(treeOf(folder)).toEqual(TREE);
  expect(await folder.read(TREE[1])).toEqual(
    await core.media.get(documentOf(core, ids.old).files[0].mediaId),
  );
  expect(core.settings.getState()).toMatchObject({
    backupFrequency: 'daily',
    lastBackupAt: core.clock.now(),
  });
});

test('restores every record, text and file on a wiped device, binned and superseded ones too', async () => {
  expect(documentOf(core, ids.old).status).toBe('superseded');
  expect(await restoredState(folder)).toEqual(await stateOf(core));
});

test('writes nothing when nothing changed', async () => {
  expect(await backup.backUpNow()).toBe(true);
  expect(touched).toEqual([]);
});

test('follows a rename and a move without storing the pages again', async () => {
  await changeDocument(core, ids.scan, {
    docType: 'Marks',
    folderId: 'education',
    personId: ids.personId,
  });
  await changeDocument(core, ids.photo, { docType: 'Pan' });
  await backup.backUpNow();

  expect(treeOf(folder)).toEqual([
    'Asha Rao/Education/Marks – Asha Rao.pdf',
    'Asha Rao/Identity/Pan – Asha Rao.jpg',
    TREE[1],
    TREE[2],
  ]);
  expect(await folder.list('')).not.toContain('Household');
  expect(touched.filter((path) => path.endsWith('.pack'))).toEqual([]);
});

test('follows a page edit, and keeps nothing of a deleted document', async () => {
  const page = await newPage(core, documentOf(core, ids.photo).files[0].mediaId);
  await changeDocument(core, ids.photo, { pages: [page] });
  await deleteForever(core, ids.scan);
  await backup.backUpNow();

  expect(await folder.read(PAN)).toEqual(await core.media.get(page.rendering.imageId));
  expect(treeOf(folder)).not.toContain(REPORT);
  expect(folder.paths.filter((path) => path.endsWith('.pack'))).toHaveLength(4);
  expect(folder.paths.filter((path) => path.endsWith('.jsonl'))).toHaveLength(1);
  expect(await restoredState(folder)).toEqual(await stateOf(core));
});

test('never touches a file that it did not write, nor one that the user has changed', async () => {
  const theirs = ['Household/Other/letter.jpg', 'Paperkin restore data/notes.txt', PAN, REPORT];
  for (const path of theirs) await folder.write(path, textToBytes('mine'));
  await addScan(core);
  await deleteForever(core, ids.scan);
  await changeDocument(core, ids.photo, { pages: [await newPage(core, 'retaken')] });
  await backup.backUpNow();
  await backup.backUpNow();

  for (const path of theirs) expect(bytesToText(await folder.read(path))).toBe('mine');
  expect(treeOf(folder)).toEqual(
    expect.arrayContaining([
      'Household/Other/Letter (2).jpg',
      'Asha Rao/Identity/PAN – Asha Rao (2).jpg',
    ]),
  );
});

test('puts back what was deleted from the folder, or has decayed there', async () => {
  const [lost, decayed] = folder.paths.filter((path) => path.endsWith('.pack'));
  await folder.remove(lost);
  await folder.remove(PAN);
  await folder.write(decayed, textToBytes('noise'));
  await backup.backUpNow();

  expect(treeOf(folder)).toEqual(TREE);
  expect(await restoredState(folder)).toEqual(await stateOf(core));
});

test('keeps its copy of a file that the device has lost', async () => {
  const before = await stateOf(core);
  const { imageId } = documentOf(core, ids.photo).pages[0].rendering;
  await core.media.delete(imageId);
  await changeDocument(core, ids.photo, { docType: 'Tax card' });
  await backup.backUpNow();

  expect(treeOf(folder)).toContain(PAN);
  expect((await restoredState(folder)).files).toEqual(before.files);
});

test('does not replace a sound original with one that has decayed on the device', async () => {
  const [{ mediaId, sha256 }] = documentOf(core, ids.photo).files;
  await core.media.put(mediaId, textToBytes('noise'));
  await changeDocument(core, ids.photo, { pages: [await newPage(core, mediaId)] });
  await backup.backUpNow();

  expect((await restoredState(folder)).files[mediaId]).toBe(sha256);
});

test('keeps its copy of a record that the device can no longer read', async () => {
  const before = await stateOf(core);
  const { values } = device.platform.storage;
  for (const [key, value] of values)
    values.set(key, value.replace('"docType":"PAN"', '"docType":5'));
  const restarted = await openDevice(folder, device.platform);
  await restarted.backup.backUpNow();

  expect(documentOf(restarted.core, ids.photo)).toBeUndefined();
  expect(await restoredState(folder)).toEqual(before);
});

test('goes on without files that sync has not brought yet, and adds them later', async () => {
  const { imageId } = documentOf(core, await addScan(core)).pages[0].rendering;
  const picture = await core.media.get(imageId);
  await core.media.delete(imageId);

  expect(await backup.backUpNow()).toBe(true);
  expect(backup.status.getState()).toMatchObject({ incomplete: 1, problem: null });

  await core.media.put(imageId, picture);
  await backup.backUpNow();
  expect(await folder.read('Household/Other/Letter.jpg')).toEqual(picture);
  expect(await restoredState(folder)).toEqual(await stateOf(core));
});

describe('the backup of another install', () => {
  test('is offered for restoring, and left alone', async () => {
    const other = await openDevice(folder);

    expect(await other.backup.chooseFolder()).toMatchObject({
      documentCount: 5,
      savedAt: core.clock.now(),
    });
    expect(other.core.settings.getState().backupFolderUri).toBeNull();
    expect(touched).toEqual([]);
  });

  test('can be carried on once it is restored, and the first install then stops', async () => {
    const other = await openDevice(folder);
    await other.restore();
    await addScan(other.core);
    await other.start();
    const contents = await contentsOf(folder);

    expect(treeOf(folder)).toHaveLength(TREE.length + 1);
    expect(await backup.backUpNow()).toBe(false);
    expect(backup.status.getState().problem.kind).toBe('occupied');
    expect(await contentsOf(folder)).toEqual(contents);
  });

  test('is not carried on if it has grown since the restore', async () => {
    const other = await openDevice(folder);
    await other.restore();
    await addScan(core);
    await backup.backUpNow();

    expect(await other.backup.chooseFolder()).toMatchObject({ documentCount: 6 });
  });
});

test('nothing leaves or enters without authentication', async () => {
  const other = await openDevice();
  other.locks.confirmOwner.mockResolvedValue(false);
  await other.start();
  expect(other.folder.paths).toEqual([]);
  expect(await other.backup.saveArchive()).toBe(false);

  other.backupFolders.folder = folder;
  expect(await other.restore()).toBeNull();
  expect(other.sharing.files).toEqual([]);
  expect(other.core.records.getState().size).toBe(0);
});
