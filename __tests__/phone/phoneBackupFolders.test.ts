import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { Directory, File, Paths } from 'expo-file-system';
import { defineTask } from 'expo-task-manager';

import { FakeBackupFolder } from '../../dev/FakeBackupFolders';
import { openPhoneBackupFolder } from '../../src/platform/phone/phoneBackupFolder';
import { createPhoneBackupFolders } from '../../src/platform/phone/phoneBackupFolders';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

let folderCount = 0;

function newDirectory() {
  const directory = new Directory(Paths.document, `Backups${++folderCount}`);
  directory.create();
  return directory;
}

describe.each([
  ['a phone’s folder', () => openPhoneBackupFolder(newDirectory())],
  ['the stand-in', () => new FakeBackupFolder()],
])('%s', (_name, open) => {
  it('makes folders on the way, and replaces a longer file', async () => {
    const folder = open();
    await folder.write('Asha/Identity/PAN.pdf', Uint8Array.of(1, 2, 3));
    await folder.write('ASHA/Identity/PAN.pdf', Uint8Array.of(4));

    expect(await folder.list('Asha/Identity')).toEqual(['PAN.pdf']);
    expect([...(await folder.read('Asha/Identity/PAN.pdf'))]).toEqual([4]);
  });

  it('answers for what is not there', async () => {
    expect(await open().list('Nobody/Other')).toEqual([]);
    expect(await open().read('Nobody/Other/x.pdf')).toBeNull();
  });

  it('removes a folder only when it is empty', async () => {
    const folder = open();
    await folder.write('Asha/PAN.pdf', Uint8Array.of(1));
    await folder.remove('Asha');
    expect(await folder.list('Asha')).toEqual(['PAN.pdf']);

    for (const path of ['Asha/PAN.pdf', 'Asha', 'Asha']) await folder.remove(path);
    expect(await folder.list('')).toEqual([]);
  });
});

it('names an Android folder by the end of its encoded path', () => {
  const uri = 'content://com.android.externalstorage.documents/tree/primary%3AFamily%20papers/';
  expect(openPhoneBackupFolder({ uri }).name).toBe('Family papers');
});

it('reports lapsed access, and renews it only for the same folder', async () => {
  const folders = createPhoneBackupFolders();
  const [chosen, another] = [newDirectory(), newDirectory()];
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockResolvedValueOnce(another)
    .mockResolvedValueOnce(chosen);

  await expect(folders.renew(chosen.uri)).rejects.toThrow('not the backup folder');
  expect((await folders.renew(chosen.uri)).uri).toBe(chosen.uri);
  chosen.delete();
  expect(await folders.reopen(chosen.uri)).toBeNull();
});

it('holds a background run until the library is open', async () => {
  const [name, task] = jest.mocked(defineTask).mock.calls[0];
  const folders = createPhoneBackupFolders();
  const work = jest.fn();
  const run = task();
  await folders.runInBackground(work);
  await run;

  expect(work).toHaveBeenCalledTimes(1);
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 360 });
  await folders.runInBackground(null);
  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
});

it.each([
  ['primary:Paperkin backup.zip', 'Paperkin backup.zip'],
  ['msf:1042', 'Chosen ZIP'],
])('calls the ZIP whose address ends in %s “%s”', async (name, shown) => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ result: { name, size: 1 } });

  expect((await createPhoneBackupFolders().chooseArchive()).name).toBe(shown);
});
