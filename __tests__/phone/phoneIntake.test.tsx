import { act, render } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ShareIntentModule } from 'expo-share-intent';

import { createPhoneIntake } from '../../src/platform/phone/phoneIntake';

jest.mock('expo-linking', () => ({ useLinkingURL: () => null, createURL: () => 'paperkin://' }));
jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => {
  const events = new (jest.requireActual('node:events').EventEmitter)();
  return {
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
    emit: (name, event) => events.emit(name, event),
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
});

function fileIn(directory, name, byte) {
  const file = new File(directory, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(Uint8Array.of(byte));
  return file;
}

/** Gives the files that the app is handed for what the native module reports. */
function share(value) {
  const { intake, ShareHost } = createPhoneIntake();
  const arrive = jest.fn();
  intake.onArrival(arrive);
  render(<ShareHost />);
  act(() => void ShareIntentModule.emit('onChange', { value }));
  expect(arrive).toHaveBeenCalledTimes(1);
  return arrive.mock.lastCall[0];
}

it('keeps two Android files with one name apart', async () => {
  const filePath = fileIn(Paths.cache, 'scan.pdf', 2).uri.replace('file://', '');
  const files = [1, 2].map((byte) => ({
    contentUri: fileIn(Paths.document, `sender-${byte}`, byte).uri,
    filePath,
    fileName: 'scan.pdf',
    mimeType: 'application/pdf',
  }));

  const contents = await Promise.all(share({ files }).map(({ read }) => read()));
  expect(contents.map(([byte]) => byte)).toEqual([1, 2]);
});

it('removes the copy that an iOS share leaves in the app group', () => {
  const group = new Directory(Paths.document, 'group');
  jest.spyOn(Paths, 'appleSharedContainers', 'get').mockReturnValue({ group });
  const copy = fileIn(group, 'copy.pdf', 1);
  const files = [{ path: copy.uri, fileName: 'PAN.pdf', mimeType: 'application/pdf' }];

  const [shared] = share(JSON.stringify({ files }));
  shared.release();
  expect([shared.name, copy.exists]).toEqual(['PAN.pdf', false]);
});
