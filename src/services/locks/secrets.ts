import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { StoredSecret } from '../../database/repositories/lockRepository';
import type { Cryptography } from '../../platform/Cryptography';
import { chunk } from '../../utils/collections';

const ROUNDS = 20_000;
const RESET_CODE_BYTES = 8;
const FREE_TRIES = 3;
const FIRST_WAIT_MS = 15_000;
const LONGEST_WAIT_MS = 15 * 60_000;

const hashOf = async (text: string, salt: string) =>
  bytesToHex(await pbkdf2Async(sha256, text, salt, { c: ROUNDS }));

export async function sealSecret(crypto: Cryptography, text: string): Promise<StoredSecret> {
  const salt = crypto.newId();
  return { salt, hash: await hashOf(text, salt) };
}

export const isSecret = async (text: string, secret: StoredSecret | null) =>
  secret !== null && (await hashOf(text, secret.salt)) === secret.hash;

export const newResetCode = (crypto: Cryptography) =>
  chunk([...bytesToHex(crypto.randomBytes(RESET_CODE_BYTES)).toUpperCase()], 4)
    .map((group) => group.join(''))
    .join('-');

/** How long the next try must wait after this many wrong ones in a row. */
export const waitAfter = (wrongTries: number) =>
  wrongTries < FREE_TRIES
    ? 0
    : Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (wrongTries - FREE_TRIES));
