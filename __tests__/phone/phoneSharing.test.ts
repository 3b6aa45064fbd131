import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import { createPhoneSharing } from '../../src/platform/phone/phoneSharing';
import { STAGED_COPY_LIFETIME_MS } from '../../src/platform/Sharing';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const PDF = { name: 'PAN.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2) };

const stagedCount = () => new Directory(Paths.cache, 'outgoing').list().length;
const lastShared = () => new File(jest.mocked(shareAsync).mock.lastCall[0]);

afterEach(() => jest.restoreAllMocks());

it('shares a streamed file from the cache, under its own name', async () => {
  const file = await createPhoneSharing().stageStream(PDF, async (append) => {
    await append(Uint8Array.of(1));
    await append(Uint8Array.of(2, 3));
  });
  await file.share();

  expect(file.byteSize).toBe(3);
  expect(lastShared().uri).toMatch(new RegExp(`^${Paths.cache.uri}.*/PAN.pdf$`));
  expect([...(await lastShared().bytes())]).toEqual([1, 2, 3]);
});

it('says that the phone is full when a copy cannot be written', async () => {
  const close = jest.fn();
  jest.spyOn(File.prototype, 'open').mockReturnValue({
    writeBytes() {
      throw new Error('There isn’t enough space.');
    },
    close,
  });

  await expect(createPhoneSharing().stage(PDF)).rejects.toThrow('out of storage space');
  expect(close).toHaveBeenCalled();
});

it('sends a number together with its document', async () => {
  await (await createPhoneSharing().stage(PDF)).share('BQRPN4821K');

  expect(Share.open).toHaveBeenCalledWith({
    url: expect.stringMatching(/^file:.*PAN\.pdf$/),
    type: 'application/pdf',
    message: 'BQRPN4821K',
    failOnCancel: false,
  });
});

it('saves to a picked folder, and takes a closed picker calmly', async () => {
  const file = await createPhoneSharing().stage(PDF);
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' }))
    .mockResolvedValueOnce(Paths.document);

  expect(await file.save()).toBe('dismissed');
  expect(await file.save()).toBe('saved');
  expect(new File(Paths.document, 'PAN.pdf').size).toBe(2);
});

it('clears copies whose time is over, and one that failed', async () => {
  const sharing = createPhoneSharing();
  await sharing.stage(PDF);
  expect(stagedCount()).toBeGreaterThan(0);

  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + STAGED_COPY_LIFETIME_MS);
  await expect(sharing.stageStream(PDF, () => Promise.reject(new Error('Full')))).rejects.toThrow(
    'Full',
  );
  expect(stagedCount()).toBe(0);
});
