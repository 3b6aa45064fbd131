import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { StoredRecord } from '../../types/records';
import { jsonToBytes } from '../../utils/bytes';

const LINEAGE_LENGTH = 20;
const FINGERPRINT_BYTES = 8;

export const fingerprintOf = ({ body }: StoredRecord) =>
  bytesToHex(sha256(jsonToBytes(body)).subarray(0, FINGERPRINT_BYTES));

/**
 * Revisions mean nothing to a record from a backup or from another library. Its lineage, which
 * travels only inside the ciphertext, still tells an old state of it from a rival one.
 */
export function extendLineage(lineage: string[], record: StoredRecord): string[] {
  const newest = fingerprintOf(record);
  return [...lineage.filter((each) => each !== newest), newest].slice(-LINEAGE_LENGTH);
}
