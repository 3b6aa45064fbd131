const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

/** Which library key sealed a value. Keys are not rotated yet, so there is one. */
export const KEY_EPOCH = 1;

/** What AES-GCM adds to a plaintext: a 12-byte nonce and a 16-byte tag. */
export const SEAL_OVERHEAD = 28;

/** Of plaintext. A Firestore document holds 1 MiB. */
export const CHUNK_BYTES = 700_000;
export const MAX_CHUNKS_PER_CALL = 100;
/** Of chunks, or of records. Keeps a Firestore commit under 4 MiB. */
export const MAX_BYTES_PER_CALL = 2_900_000;
/** Above the limit on imports, since a PDF can grow when it is unlocked. */
export const MAX_CLOUD_FILE_BYTES = 300_000_000;

/** In base64 characters. firestore.rules repeats this and `ROW_COST`. */
export const MAX_RECORD_LENGTH = 80_000;
export const MAX_CHANGES_PER_PUSH = 100;
export const MAX_FILE_IDS_PER_PUSH = 6_000;
export const MAX_RECORDS_PER_PULL = 250;
export const MAX_REREADS_PER_PULL = 50;

export const MAX_MEMBERS = 12;
export const MAX_DEVICES = 48;
export const MAX_OPEN_INVITES = 10;
export const INVITE_LIFETIME_MS = 2 * DAY_MS;

/** How often one sign-in may call, and how often it may make or try a library or a code. */
export const RATE_LIMITS = {
  transfer: { calls: 600, windowMs: MINUTE_MS },
  membership: { calls: 30, windowMs: 10 * MINUTE_MS },
};

/** Charged for each stored row, so that empty ones are not free. */
const ROW_COST = 500;

export const chunkCountOf = (byteSize: number) => Math.max(1, Math.ceil(byteSize / CHUNK_BYTES));

export const chunkSizeAt = (byteSize: number, index: number) =>
  Math.min(CHUNK_BYTES, byteSize - index * CHUNK_BYTES);

/** What a file and a record take of the library's allowance. */
export const fileCost = (byteSize: number) => byteSize + chunkCountOf(byteSize) * ROW_COST;
export const recordCost = ({ data }: { data: string }) => data.length + ROW_COST;
