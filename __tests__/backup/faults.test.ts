import { bytesToText, textToBytes } from '../../src/utils/bytes';
import { addScan, documentOf, newPage } from '../export/papers';
import { changeDocument } from '../support/records';
import { settle } from '../support/testCore';
import {
  addHousehold,
  copyOf,
  deleteForever,
  failAfter,
  openDevice,
  restoredState,
  stateOf,
  treeOf,
} from './device';

const works = () => undefined;

let device, core, backup, ids;
beforeEach(async () => {
  device = await openDevice();
  ({ core, backup } = device);
  ids = await addHousehold(core);
  await device.start();
});

test('a backup cut off at any write restores the state before it or after it, and the next one tidies up', async () => {
  const before = await stateOf(core);
  await addScan(core, { docType: 'New' }, 2);
  await deleteForever(core, ids.scan);
  await changeDocument(core, ids.renewed, { issuer: 'Acko' });
  await changeDocument(core, ids.photo, {
    pages: [await newPage(core, documentOf(core, ids.photo).files[0].mediaId)],
  });
  const after = await stateOf(core);
  const treesAfterRetry = new Set();

  for (let allowed = 0; ; allowed++) {
    const folder = (device.backupFolders.folder = await copyOf(device.folder));
    const { lastBackupAt } = core.settings.getState();
    core.clock.advance(1000);
    folder.duringWrite = failAfter(allowed);
    if (await backup.backUpNow()) {
      expect(allowed).toBeGreaterThan(10);
      expect([...treesAfterRetry]).toEqual([treeOf(folder).join()]);
      break;
    }

    expect(backup.status.getState().problem).toEqual({
      kind: 'failed',
      message: 'The drive was unplugged.',
    });
    expect(core.settings.getState().lastBackupAt).toBe(lastBackupAt);
    expect([before, after]).toContainEqual(await restoredState(folder));

    folder.duringWrite = works;
    expect(await backup.backUpNow()).toBe(true);
    expect(await restoredState(folder)).toEqual(after);
    treesAfterRetry.add(treeOf(folder).join());
  }
});

test('a file that the user puts where a cut-off backup meant to write is left alone', async () => {
  const { folder } = device;
  const path = 'Household/Other/Letter.jpg';
  await addScan(core);
  folder.duringWrite = (written) => (written === path ? failAfter(0)() : undefined);
  await backup.backUpNow();
  folder.duringWrite = works;
  await folder.write(path, textToBytes('mine'));
  await backup.backUpNow();

  expect(bytesToText(await folder.read(path))).toBe('mine');
  expect(treeOf(folder)).toContain('Household/Other/Letter (2).jpg');
});

test('a page edited while a backup runs is backed up as edited', async () => {
  const added = [await addScan(core, { docType: 'One' }), await addScan(core, { docType: 'Two' })];
  const last = [...core.records.getState().keys()].findLast((id) => added.includes(id));
  device.folder.duringWrite = async () => {
    device.folder.duringWrite = works;
    await changeDocument(core, last, {
      pages: [await newPage(core, documentOf(core, last).files[0].mediaId)],
    });
    await settle();
  };

  expect(await backup.backUpNow()).toBe(true);
  expect(treeOf(device.folder)).toHaveLength(6);
  expect(await restoredState(device.folder)).toEqual(await stateOf(core));
});

test('an old picture stays in the tree until its successor has arrived', async () => {
  const tree = treeOf(device.folder);
  const page = await newPage(core, documentOf(core, ids.photo).files[0].mediaId);
  await core.media.delete(page.rendering.imageId);
  await changeDocument(core, ids.photo, { pages: [page] });
  await backup.backUpNow();

  expect(treeOf(device.folder)).toEqual(tree);
});

test('a drive that garbles what it is given fails the backup and keeps the old one', async () => {
  const { folder } = device;
  const before = await stateOf(core);
  await addScan(core);
  const write = folder.write.bind(folder);
  folder.write = (path, bytes) => write(path, bytes.slice().reverse());

  expect(await backup.backUpNow()).toBe(false);
  expect(backup.status.getState().problem.message).toContain('did not read back');
  expect(await restoredState(folder)).toEqual(before);
});

test('a cancelled backup is no failure, and does not count as made', async () => {
  const { lastBackupAt } = core.settings.getState();
  core.clock.advance(1000);
  await addScan(core);
  device.folder.duringWrite = () => void backup.cancel();

  expect(await backup.backUpNow()).toBe(false);
  expect(backup.status.getState()).toMatchObject({ running: false, problem: null });
  expect(core.settings.getState().lastBackupAt).toBe(lastBackupAt);
});

test('a restore cut off at any write leaves no record, and works when tried again', async () => {
  const whole = await stateOf(core);

  for (let allowed = 0; ; allowed++) {
    const { platform, restore } = await openDevice(device.folder);
    platform.media.beforeWrite = platform.storage.beforeWrite = failAfter(allowed);
    if (await restore().catch(() => null)) {
      expect(allowed).toBe(Object.keys(whole.files).length + 1);
      break;
    }

    platform.media.beforeWrite = platform.storage.beforeWrite = works;
    const restarted = await openDevice(device.folder, platform);
    expect(restarted.core.records.getState().size).toBe(0);
    expect(restarted.core.settings.getState().onboarded).toBe(false);
    await restarted.restore();
    expect(await stateOf(restarted.core)).toEqual(whole);
  }
});

test('a restore that runs out of space takes its files away again', async () => {
  const { platform, restore } = await openDevice(device.folder);
  platform.storage.beforeWrite = failAfter(0);

  await expect(restore()).rejects.toThrow('unplugged');
  expect(await platform.media.list()).toEqual([]);
});
