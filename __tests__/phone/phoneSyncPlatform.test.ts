import * as SecureStore from 'expo-secure-store';

import { createNodeSyncPlatform } from '../../dev/nodeSync';
import { createPhoneSyncPlatform } from '../../src/platform/phone/phoneSyncPlatform';
import { keyNameOf } from '../../src/services/sync/SyncContext';

// Both libraries' own JavaScript runs. Only the native modules under them are stood in for.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () =>
  jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web'),
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  NativeModule: class {},
  registerWebModule: (Module) => new Module(),
}));
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    setValueWithKeyAsync: jest.fn(async (value, key) => void keychain.set(key, value)),
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  };
});

test('a build without Firebase settings has no cloud', () => {
  expect(createPhoneSyncPlatform().cloud).toBeNull();
});

test('the library key is kept in the keychain, for this device only', async () => {
  const { secrets } = createPhoneSyncPlatform();
  const name = keyNameOf('0b0c7c1e-5d1f-4a57-9f0e-3c5a1d2e4f60');
  await secrets.set(name, 'the key');
  expect(await secrets.get(name)).toBe('the key');
  const { setValueWithKeyAsync } = jest.requireMock('expo-secure-store/build/ExpoSecureStore');
  expect(setValueWithKeyAsync).toHaveBeenCalledWith('the key', name, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

  await secrets.delete(name);
  expect(await secrets.get(name)).toBeNull();
});

test.each([0, 1, 2, 1000])('%i bytes are sealed as standard AES-GCM', async (length) => {
  const key = new Uint8Array(32).fill(7);
  const [plain, binding] = [new Uint8Array(length).fill(1), Uint8Array.of(2)];
  const phone = await createPhoneSyncPlatform().createCipher(key);
  const node = await createNodeSyncPlatform(null, 'Node').createCipher(key);

  const sealed = await phone.seal(plain, binding);
  expect([...(await node.open(sealed, binding))]).toEqual([...plain]);
  expect([...(await phone.open(await node.seal(plain, binding), binding))]).toEqual([...plain]);
  await expect(phone.open(sealed, Uint8Array.of(3))).rejects.toBeDefined();
});
