import type { Roster, Version } from '../../../src/wire/values';
import { collectionAt } from './Store';

export type Member = Roster['members'][number];
export type Device = Roster['devices'][number];

/** `usedBy` lets the device that used a code repeat a call whose answer was lost. */
export type Invite = Roster['invites'][number] & { usedBy: string | null };

/** One document, so that a call learns all that it may do in one read. */
export interface LibraryRow {
  /** Oldest first. */
  members: Member[];
  /** By sign-in, for the security rules. */
  devices: Record<string, Device>;
  invites: Invite[];
  /** Former members whose records and files are still to be deleted. */
  departedIds: string[];
  /** The `position` of the record that changed last. */
  cursor: number;
  usedBytes: number;
  allowanceBytes: number;
}

export interface RecordRow {
  id: string;
  ownerId: string;
  position: number;
  version: Version;
  /** No later than when the server took it, so that a fast clock wins no later conflict. */
  cappedUpdatedAt: number;
  fileIds: string[];
  /** The newest edit taken from each writer, by which a repeated or late push is known. */
  takenEdits: { writerId: string; edit: number }[];
}

export interface FileName {
  ownerId: string;
  fileId: string;
}

export interface FileRow extends FileName {
  byteSize: number;
  /** Chunks are stored in order, and this many are in. */
  nextIndex: number;
  /** How many records name it. */
  useCount: number;
  /** When it may be deleted. `null` while it is in use. */
  sweepAt: number | null;
}

export interface ChunkRow {
  epoch: number;
  data: Uint8Array;
}

/** What a code unlocks. Whether it still works is in its library's `invites`. */
export interface InviteRow {
  libraryId: string;
  wrappedKey: string;
  memberNames: string;
}

export const LIBRARIES = collectionAt<LibraryRow>('libraries');
export const INVITES = collectionAt<InviteRow>('invites');
export const RATES = collectionAt<{ since: number; calls: number }>('rates');

export function libraryPaths(libraryId: string) {
  const library = LIBRARIES.ref(libraryId);
  const files = collectionAt<FileRow>(`${library.path}/files`);
  const chunks = collectionAt<ChunkRow>(`${library.path}/chunks`);
  return {
    library,
    records: collectionAt<RecordRow>(`${library.path}/records`),
    files,
    // The owner is part of the name, so no member can touch another's file.
    file: ({ ownerId, fileId }: FileName) => files.ref(`${ownerId}.${fileId}`),
    chunk: ({ ownerId, fileId }: FileName, index: number) =>
      chunks.ref(`${ownerId}.${fileId}.${index}`),
  };
}
