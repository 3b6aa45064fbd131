import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

import { serve } from '../functions/src/serve';
import type { Store } from '../functions/src/store/Store';
import type { Clock } from '../src/platform/Clock';
import type { Cipher, Cloud, SyncPlatform } from '../src/platform/SyncPlatform';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The same bytes as expo-crypto gives: nonce, ciphertext, tag. */
const nodeCipher = (key: Uint8Array): Cipher => ({
  seal(plain, binding) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(binding);
    const parts = [nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()];
    return Promise.resolve(Buffer.concat(parts).toString('base64'));
  },
  open(base64, binding) {
    const sealed = Buffer.from(base64, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES));
    decipher.setAAD(binding).setAuthTag(sealed.subarray(-TAG_BYTES));
    const parts = [decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
    return Promise.resolve(new Uint8Array(Buffer.concat(parts)));
  },
});

/** Lets a Node process play a device. */
export function createNodeSyncPlatform(cloud: Cloud | null, deviceName: string): SyncPlatform {
  const secrets = new Map<string, string>();
  return {
    cloud,
    deviceName,
    createCipher: (key) => Promise.resolve(nodeCipher(key)),
    secrets: {
      get: (name) => Promise.resolve(secrets.get(name) ?? null),
      set: (name, value) => Promise.resolve(void secrets.set(name, value)),
      delete: (name) => Promise.resolve(void secrets.delete(name)),
    },
  };
}

const overTheWire = <Value>(value: Value) => JSON.parse(JSON.stringify(value)) as Value;

/** The real server logic in this process, as one sign-in reaches it. */
export const createLocalCloud = (store: Store, clock: Clock, deviceId = randomUUID()): Cloud => ({
  async call(name, request) {
    const call = { store, deviceId, now: clock.now(), newId: randomUUID };
    return overTheWire(await serve(name, overTheWire(request), call));
  },
  refreshToken: () => Promise.resolve(),
});
