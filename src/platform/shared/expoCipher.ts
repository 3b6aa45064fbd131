import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { SEAL_OVERHEAD } from '../../wire/limits';
import type { Cipher } from '../SyncPlatform';

const NONCE_BASE64_LENGTH = 16;

/** Base64 goes in and out as text, so that phones convert it natively, off the UI thread. */
export async function createExpoCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async seal(plain, additionalData) {
      return (await aesEncryptAsync(plain, key, { additionalData })).combined('base64');
    },
    async open(sealed, additionalData) {
      // Not `fromCombined`, which takes no text on Android.
      const data = AESSealedData.fromParts(
        sealed.slice(0, NONCE_BASE64_LENGTH),
        sealed.slice(NONCE_BASE64_LENGTH),
      );
      const plain = await aesDecryptAsync(data, key, { additionalData });
      // Android hands back its whole output buffer, which a provider may make too long.
      return plain.subarray(0, data.combinedSize - SEAL_OVERHEAD);
    },
  };
}
