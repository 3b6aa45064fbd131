import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { Cryptography } from '../../platform/Cryptography';
import { textToBytes } from '../../utils/bytes';
import { chunk } from '../../utils/collections';

/** Crockford's, which has no I, L, O or U to misread. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** At five bits each, 130 bits. */
const RANDOM_LENGTH = 26;
/** Tells a slip of the finger from a code that has expired. */
const CHECK_LENGTH = 2;
const CODE_LENGTH = RANDOM_LENGTH + CHECK_LENGTH;
const GROUP_LENGTH = 4;
const JOIN_LINK = 'paperkin://join?code=';

const spell = (bytes: Uint8Array) =>
  Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');

const withCheck = (random: string) =>
  random + spell(sha256(textToBytes(random)).subarray(0, CHECK_LENGTH));

export const newCode = (crypto: Cryptography) =>
  withCheck(spell(crypto.randomBytes(RANDOM_LENGTH)));

export const presentCode = (code: string) => ({
  text: chunk([...code], GROUP_LENGTH)
    .map((group) => group.join(''))
    .join('-'),
  link: JOIN_LINK + code,
});

/** Takes a code as a person typed it, or a pasted link or message that ends with one. */
export function parseCode(typed: string): string {
  const code = typed
    .replace(/^[^]*code[=:]/i, '')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (code.length !== CODE_LENGTH) {
    throw new Error(`A code has ${CODE_LENGTH} letters and digits. This one has ${code.length}.`);
  }
  if (withCheck(code.slice(0, RANDOM_LENGTH)) !== code) {
    throw new Error('There is a typing mistake in this code. Check it against the original.');
  }
  return code;
}

/** The server gets `lookup`. It says nothing of `wrappingKey`, which stays on the two devices. */
export function secretsOf(code: string) {
  const derive = (label: string) =>
    hkdf(sha256, textToBytes(code), undefined, textToBytes(`paperkin/1/${label}`), 32);
  return { lookup: bytesToHex(derive('code-lookup')), wrappingKey: derive('key-wrap') };
}
