import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createPhoneMediaStore } from '../../src/platform/phone/phoneMediaStore';
import { itBehavesAsMediaStore } from '../support/mediaStoreContract';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// Runs on the in-memory file system that expo-file-system supplies for Jest.
const roots = () => [Paths.document, new Directory(Paths.document.parentDirectory, 'Library')];

const filesIn = (entry: Directory | File): File[] => {
  if (!entry.exists) return [];
  return entry instanceof File ? [entry] : entry.list().flatMap(filesIn);
};

const everyFile = () => roots().flatMap(filesIn);

afterEach(() => {
  jest.restoreAllMocks();
  everyFile().forEach((file) => file.delete());
});

describe('the contract', () => {
  itBehavesAsMediaStore(createPhoneMediaStore, (uri) => new File(uri).bytes());
});

it('keeps its files out of the folder that iOS shows in Files', async () => {
  const store = createPhoneMediaStore();
  await store.put('page', Uint8Array.of(1));
  const { uri } = await store.open('page');
  expect(uri.startsWith(Paths.document.uri)).toBe(Platform.OS === 'android');
});

it('says that the phone is full, and leaves nothing behind', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('No space left on device'));
  const put = createPhoneMediaStore().put('page', Uint8Array.of(1));
  await expect(put).rejects.toThrow('out of storage space');
  expect(everyFile()).toEqual([]);
});

it('shows no file for a write that was cut off, and clears it at the next launch', async () => {
  await new Promise((cutOff) => {
    jest.spyOn(File.prototype, 'move').mockImplementation(() => new Promise(cutOff));
    void createPhoneMediaStore().put('page', Uint8Array.of(1));
  });
  expect(everyFile()).toHaveLength(1);
  expect(await createPhoneMediaStore().list()).toEqual([]);
  expect(everyFile()).toEqual([]);
});

it('never follows an id out of its folder', async () => {
  const store = createPhoneMediaStore();
  await store.put('page', Uint8Array.of(1));
  await expect(store.put('../page', Uint8Array.of(2))).rejects.toThrow('damaged id');
  await store.delete('../media/page');
  expect(everyFile().map(({ name }) => name)).toEqual(['page']);
});
