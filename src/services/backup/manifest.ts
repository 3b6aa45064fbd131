import { z } from 'zod';

import { idSchema } from '../../database/schemas/page';
import { recordSchema } from '../../database/schemas/record';
import type { Cryptography } from '../../platform/Cryptography';
import type { Instant } from '../../types/calendar';
import { bytesToJson, textToBytes } from '../../utils/bytes';
import { concatenate } from '../../utils/concatenate';
import type { Pace } from './pacer';

/** Raise this, and keep a sample backup of the old format, when a stored shape changes. */
const BACKUP_FORMAT = 1;
const LINE_FEED = 10;
const LATEST_DATE = 8.64e15;

const checksum = z.string().regex(/^[0-9a-f]{64}$/);

/** Person/Folder/name, with no part that could lead out of the backup. */
const treePath = z.string().regex(/^([^./\\][^/\\]*\/){2}[^./\\][^/\\]*\.(pdf|jpg)$/);

const packSchema = z.object({
  sha256: checksum,
  parts: z.array(z.object({ id: idSchema, size: z.int().nonnegative() })),
});
const entrySchema = z.object({
  record: recordSchema,
  textId: idSchema.nullable(),
  packs: z.array(packSchema),
});
const copySchema = z.object({ path: treePath, source: z.string(), sha256: checksum.nullable() });

const sealSchema = z.object({ format: z.int().positive(), sha256: z.unknown() });
const headSchema = z.object({
  savedAt: z.number().min(0).max(LATEST_DATE),
  memberId: idSchema,
  copies: z.array(copySchema),
});

/** Stored files of one document, end to end in one file that is named by its checksum. */
export type Pack = z.infer<typeof packSchema>;
export type Entry = z.infer<typeof entrySchema>;
/** A file of the Person/Folder tree that Paperkin wrote or, with no checksum, was about to. */
export type Copy = z.infer<typeof copySchema>;

export interface Manifest {
  savedAt: Instant;
  memberId: string;
  entries: Entry[];
  copies: Copy[];
}

const lineOf = (value: unknown) => textToBytes(`${JSON.stringify(value)}\n`);

/** JSON lines, so that a large one is written and read in steps. The first line seals the rest. */
export async function encodeManifest(
  { entries, ...head }: Manifest,
  crypto: Cryptography,
  pace: Pace,
) {
  const lines = [lineOf(head)];
  for (const entry of entries) {
    lines.push(lineOf(entry));
    await pace();
  }
  const body = concatenate(lines);
  return concatenate([lineOf({ format: BACKUP_FORMAT, sha256: await crypto.sha256(body) }), body]);
}

function readLines(bytes: Uint8Array) {
  let at = 0;
  return {
    rest: () => bytes.subarray(at),
    next<Line>(schema: z.ZodType<Line>): Line | null {
      const start = at;
      at = bytes.indexOf(LINE_FEED, start) + 1 || bytes.length;
      try {
        return schema.parse(bytesToJson(bytes.subarray(start, at)));
      } catch {
        return null;
      }
    },
  };
}

/** `null` when the manifest is cut off or damaged. */
export async function parseManifest(
  bytes: Uint8Array,
  crypto: Cryptography,
  pace: Pace,
): Promise<Manifest | null> {
  const lines = readLines(bytes);
  const seal = lines.next(sealSchema);
  if (seal && seal.format > BACKUP_FORMAT) {
    throw new Error(
      'This backup was made by a newer version of Paperkin. Update the app to use it.',
    );
  }
  if (seal?.sha256 !== (await crypto.sha256(lines.rest()))) return null;

  const head = lines.next(headSchema);
  const entries: Entry[] = [];
  while (lines.rest().length > 0) {
    const entry = lines.next(entrySchema);
    if (!entry) return null;
    entries.push(entry);
    await pace();
  }
  return head && { ...head, entries };
}
