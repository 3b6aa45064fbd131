import { z } from 'zod';

import {
  CHUNK_BYTES,
  MAX_CLOUD_FILE_BYTES,
  MAX_FILE_IDS_PER_PUSH,
  MAX_RECORD_LENGTH,
} from './limits';

/** Ids become Firestore paths, where those that start with two underscores are reserved. */
export const id = z.string().regex(/^(?!__)[\w-]{1,100}$/);
export const count = z.int().nonnegative();

const sealed = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .regex(/^[A-Za-z0-9+/]*={0,2}$/);

/** A name, a few names or a key, encrypted. */
export const sealedNote = sealed(4_000);

/** One state of a record, as a device sealed it. The ciphertext is bound to every other field. */
export const versionSchema = z.strictObject({
  recordId: id,
  /** One more than the newest revision that its writer had seen. */
  revision: z.int().positive(),
  /** Stands for one device, from when it joins the library until it leaves. */
  writerId: id,
  /** Rises with each edit of this record on that device. */
  edit: count,
  updatedAt: z.number(),
  deleted: z.boolean(),
  epoch: z.int().positive(),
  data: sealed(MAX_RECORD_LENGTH),
});
export type Version = z.infer<typeof versionSchema>;

export const changeSchema = z.strictObject({
  version: versionSchema,
  /** The revision that the edit started from, or 0. */
  baseRevision: count,
  fileIds: z.array(id).max(MAX_FILE_IDS_PER_PUSH),
});
export type Change = z.infer<typeof changeSchema>;

export const chunkSchema = z.strictObject({
  fileId: id,
  /** Of the whole file. */
  byteSize: count.max(MAX_CLOUD_FILE_BYTES),
  index: count,
  epoch: z.int().positive(),
  data: sealed(CHUNK_BYTES * 1.5),
});
export type Chunk = z.infer<typeof chunkSchema>;

/** What a member, device or code loses its access by. */
export const accessSchema = z.strictObject({ kind: z.enum(['member', 'device', 'invite']), id });
export type Access = z.infer<typeof accessSchema>;

export const inviteKindSchema = z.enum(['device', 'family', 'recovery']);
export type InviteKind = z.infer<typeof inviteKindSchema>;

const name = z.string().nullable();

/** Who is in a library, and how full it is. The server has the names only sealed. */
export const rosterSchema = z.object({
  members: z.array(z.object({ id, role: z.enum(['keeper', 'member']), name })),
  devices: z.array(z.object({ id, memberId: id, name, joinedAt: count })),
  invites: z.array(
    z.object({
      id,
      kind: inviteKindSchema,
      memberId: id,
      deviceId: id,
      createdAt: count,
      expiresAt: count.nullable(),
    }),
  ),
  usedBytes: count,
  allowanceBytes: count,
});
export type Roster = z.infer<typeof rosterSchema>;

/** A record whose `id` is not its version's `recordId` is the conflict copy of that record. */
export interface CloudRecord {
  id: string;
  ownerId: string;
  version: Version;
  /** The caller's newest edit of it that the server has taken, as winner or loser. */
  takenEdit: number | null;
}

/** A file that is not whole in the cloud, and the chunk that its upload goes on from. */
export interface NeededFile {
  fileId: string;
  nextIndex: number;
}

/** `stale` means that the record has changed since the caller last pulled. */
export type Outcome =
  | { result: 'stored' | 'conflict' | 'repeat' | 'stale' | 'not-owner' | 'full' }
  | { result: 'needs-files'; files: NeededFile[] };
