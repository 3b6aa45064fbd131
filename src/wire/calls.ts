import { z } from 'zod';

import { sum, unique } from '../utils/collections';
import {
  MAX_BYTES_PER_CALL,
  MAX_CHANGES_PER_PUSH,
  MAX_CHUNKS_PER_CALL,
  MAX_FILE_IDS_PER_PUSH,
  MAX_REREADS_PER_PULL,
} from './limits';
import {
  accessSchema,
  type Change,
  changeSchema,
  type Chunk,
  chunkSchema,
  type CloudRecord,
  count,
  id,
  type InviteKind,
  inviteKindSchema,
  type Outcome,
  type Roster,
  sealedNote,
} from './values';

export const fitsOnePush = (changes: Change[]) =>
  changes.length <= MAX_CHANGES_PER_PUSH &&
  sum(changes.map(({ version }) => version.data.length)) <= MAX_BYTES_PER_CALL / 2 &&
  sum(changes.map(({ fileIds }) => fileIds.length)) <= MAX_FILE_IDS_PER_PUSH;

const changes = z
  .array(changeSchema)
  .refine(fitsOnePush, 'Too large for one push')
  .refine(
    (all) => unique(all.map(({ version }) => version.recordId)).length === all.length,
    'Names a record twice',
  );

const lookup = z.string().regex(/^[0-9a-f]{64}$/);

/** What each Cloud Function accepts. */
export const REQUESTS = {
  createLibrary: z.strictObject({ libraryId: id, memberId: id }),
  pushChanges: z.strictObject({
    libraryId: id,
    changes,
    names: z.strictObject({ member: sealedNote.nullable(), device: sealedNote }).optional(),
  }),
  pullChanges: z.strictObject({
    libraryId: id,
    writerId: id,
    cursor: count,
    rereadIds: z.array(id).max(MAX_REREADS_PER_PULL),
  }),
  uploadChunks: z.strictObject({
    libraryId: id,
    chunks: z.array(chunkSchema).max(MAX_CHUNKS_PER_CALL),
  }),
  downloadChunks: z.strictObject({
    libraryId: id,
    wanted: z
      .array(z.strictObject({ ownerId: id, fileId: id, index: count }))
      .max(MAX_CHUNKS_PER_CALL),
  }),
  createShareInvite: z.strictObject({
    libraryId: id,
    kind: inviteKindSchema,
    lookup,
    wrappedKey: sealedNote,
    memberNames: sealedNote,
  }),
  /** Without `newMemberId` it only looks, and does not use the code up. */
  acceptShareInvite: z.strictObject({ lookup, newMemberId: id.nullable() }),
  revokeAccess: z.strictObject({ libraryId: id, access: accessSchema }),
  deleteLibrary: z.strictObject({ libraryId: id }),
};

export type CallName = keyof typeof REQUESTS;
export type Requests = { [Name in CallName]: z.infer<(typeof REQUESTS)[Name]> };

export interface Replies {
  createLibrary: null;
  /** In the order of the changes. */
  pushChanges: Outcome[];
  pullChanges: {
    records: CloudRecord[];
    cursor: number;
    hasMore: boolean;
    roster: Roster;
    deviceId: string;
  };
  uploadChunks: null;
  /** As many of the wanted chunks as fit, in order. `null` where the cloud has no such file. */
  downloadChunks: (Chunk | null)[];
  createShareInvite: { inviteId: string; expiresAt: number | null };
  acceptShareInvite: {
    libraryId: string;
    kind: InviteKind;
    memberNames: string;
    memberCount: number;
    admission: { memberId: string; wrappedKey: string } | null;
  };
  revokeAccess: null;
  deleteLibrary: null;
}
