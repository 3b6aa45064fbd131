import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';

import type { Cryptography } from '../Cryptography';

// Hermes has no `crypto`, which the calendar library calls for each event.
globalThis.crypto ??= { getRandomValues } as Crypto;

export const expoCryptography: Cryptography = {
  newId: () => randomUUID(),
  // Not getRandomBytes, which can fall back to Math.random in a development build.
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  async sha256(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return bytesToHex(new Uint8Array(hash));
  },
};
