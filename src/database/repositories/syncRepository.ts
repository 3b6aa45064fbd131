import { z } from 'zod';

import type { DownloadState } from '../../types/sync';
import { deriveStore } from '../../utils/store';
import { accessSchema, rosterSchema } from '../../wire/values';
import type { Database } from '../Database';
import { idSchema } from '../schemas/page';
import type { Table } from '../table';
import type { Transaction } from '../Transaction';
import { OUTBOX } from './outboxRepository';
import { openValueRepository } from './valueRepository';

const linkSchema = z.object({
  libraryId: idSchema,
  memberId: idSchema,
  writerId: idSchema,
  /** `new` until the server has heard of a library that was started here. */
  stage: z.enum(['new', 'joined', 'shut-out']),
  cursor: z.int(),
  family: rosterSchema.extend({ deviceId: idSchema }).nullable(),
  /** While set, the device's name, and the member's if given, are still to be sent. */
  unsentNames: z.object({ member: z.string().nullable() }).nullable(),
  /** Records that failed their check. Each pull asks for them again. */
  unreadableIds: z.array(idSchema),
  /** Libraries to leave once everything has been sent to this one. */
  former: z.array(z.object({ libraryId: idSchema, access: accessSchema })),
});

/** This device's place in a cloud library. The library's key is not here but in `Secrets`. */
export type Link = z.infer<typeof linkSchema>;

const revisionsSchema = z.object({
  /** The newest revision seen in the cloud. */
  latest: z.int(),
  /** The revision that the local record grew from. Below `latest`, the two are in conflict. */
  base: z.int(),
  /** Fingerprints of its recent states, which outlive a restore or a change of library. */
  lineage: z.array(z.string()),
});
export type Revisions = z.infer<typeof revisionsSchema>;

export const NEVER_SYNCED: Revisions = { latest: 0, base: 0, lineage: [] };

/** By record id. Loaded only when sync runs. */
export const REVISIONS: Table<Revisions> = {
  name: 'revisions',
  schema: revisionsSchema,
  bucketCount: 64,
};

/** Documents whose files may not all be on this device. */
export const DOWNLOADS: Table<DownloadState> = {
  name: 'downloads',
  schema: z.enum(['downloading', 'missing']),
  bucketCount: 4,
};

export type SyncRepository = Awaited<ReturnType<typeof openSyncRepository>>;

export async function openSyncRepository(database: Database) {
  const schema = z.object({ link: linkSchema.nullable() });
  const [stored, outbox, downloads] = await Promise.all([
    openValueRepository(database, { name: 'sync', schema, initial: { link: null } }),
    database.load(OUTBOX),
    database.load(DOWNLOADS),
  ]);

  const setLink = (transaction: Transaction, link: Link | null) =>
    stored.patch(transaction, { link });

  /** At most once in a transaction. */
  function patchLink(transaction: Transaction, changes: Partial<Link>): void {
    const { link } = stored.getState();
    if (link) setLink(transaction, { ...link, ...changes });
  }

  return { link: deriveStore([stored], ({ link }) => link), outbox, downloads, setLink, patchLink };
}
