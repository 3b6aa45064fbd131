import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { SEAL_OVERHEAD } from '../../wire/limits';
import type { Cipher } from '../SyncPlatform';

export async function createExpoCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return {
    async seal(plain, additionalData) {
      return (await aesEncryptAsync(plain, key, { additionalData })).combined();
    },
    async open(sealed, additionalData) {
      const plain = await aesDecryptAsync(AESSealedData.fromCombined(sealed), key, {
        additionalData,
      });
      // Android hands back its whole output buffer, which a provider may make too long.
      return plain.subarray(0, sealed.length - SEAL_OVERHEAD);
    },
  };
}
