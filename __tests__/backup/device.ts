import { FakeBackupFolder, FakeBackupFolders } from '../../dev/FakeBackupFolders';
import { createBackupService } from '../../src/services/backup/backupService';
import { SIDE_FOLDER } from '../../src/services/backup/sideFolder';
import { createDraftService } from '../../src/services/drafts/draftService';
import { addPdf, addScan, recordingSharing } from '../export/papers';
import { addPerson, addRecord, addVehicle } from '../support/records';
import { openTestCore, settle, sha256, testPlatform } from '../support/testCore';

/** An install of the app whose pickers answer with `folder`. */
export async function openDevice(folder = new FakeBackupFolder(), platform = testPlatform()) {
  const core = await openTestCore(platform);
  const backupFolders = new FakeBackupFolders(folder);
  const sharing = recordingSharing();
  const locks = { confirmOwner: jest.fn(async () => true) };
  const backup = await createBackupService(
    core,
    { backupFolders, sharing },
    locks,
    createDraftService(core),
  );

  async function idle() {
    do await settle();
    while (backup.status.getState().running);
    return backup.status.getState();
  }

  return {
    ...{ core, platform, folder, backupFolders, sharing, locks, backup, idle },
    start: () => backup.chooseFolder().then(idle),
    restore: async (kind = 'folder') => (await backup.findBackup(kind)).restore(),
  };
}

/** One of each thing that a backup must hold. */
export async function addHousehold(core) {
  const personId = await addPerson(core, 'Asha Rao');
  const vehicleId = await addVehicle(core, 'Swift', 'KA05MN4821', personId);
  const folderId = await addRecord(core, 'folder', { name: 'School 2026/27' });
  const policy = { kind: 'car_policy', docType: 'Car', folderId: 'insurance', personId, vehicleId };
  const old = await addPdf(core, { ...policy, year: 2025, expiryDate: '2026-03-01' }, 1);
  return {
    personId,
    old,
    renewed: await addPdf(
      core,
      { ...policy, year: 2026, expiryDate: '2027-03-01', editionIds: [old] },
      1,
    ),
    photo: await addScan(core, {
      docType: 'PAN',
      folderId: 'identity',
      personId,
      text: 'आयकर विभाग',
    }),
    scan: await addScan(core, { docType: 'Report', folderId, text: 'one\ftwo' }, 2),
    binned: await addScan(core, { docType: 'Binned', binnedAt: core.clock.now() }),
  };
}

export const treeOf = (folder) => folder.paths.filter((path) => !path.startsWith(SIDE_FOLDER));

export const deleteForever = (core, id) =>
  core.database.write((transaction) => core.records.save(transaction, 'document', id, null));

/** Every record, text and file. */
export async function stateOf(core) {
  await settle();
  const records = Object.fromEntries(core.records.getState());
  const texts = await Promise.all(
    Object.keys(records)
      .sort()
      .map((id) => core.texts.read(id)),
  );
  const files = Object.fromEntries([...core.media.files].map(([id, bytes]) => [id, sha256(bytes)]));
  return { records, texts, files };
}

export async function restoredState(folder) {
  const device = await openDevice(folder);
  await device.restore();
  return stateOf(device.core);
}

export const contentsOf = (folder) =>
  Promise.all(folder.paths.map(async (path) => [path, sha256(await folder.read(path))]));

export async function copyOf(folder) {
  const copy = new FakeBackupFolder();
  for (const path of folder.paths) await copy.write(path, await folder.read(path));
  return copy;
}

/** Lets that many writes through, and fails all the rest, as a dead drive or a killed app would. */
export function failAfter(allowed) {
  let count = 0;
  return () => {
    if (++count > allowed) throw new Error('The drive was unplugged.');
  };
}
