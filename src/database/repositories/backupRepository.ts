import { z } from 'zod';

import type { Database } from '../Database';
import { idSchema } from '../schemas/page';
import { openValueRepository } from './valueRepository';

const schema = z.object({
  /** Marks this install's backups. Not the member id, which all of one person's devices share. */
  installId: idSchema,
  folderName: z.string().nullable(),
  /** Another install's manifests, restored here in full. Their folder may be carried on. */
  restoredManifests: z.array(z.string()),
  incomplete: z.int(),
});

export type BackupRepository = Awaited<ReturnType<typeof openBackupRepository>>;

/** `idIfNew` is stored with the first change, which comes before any backup. */
export const openBackupRepository = (database: Database, idIfNew: string) =>
  openValueRepository(database, {
    name: 'backup',
    schema,
    initial: { installId: idIfNew, folderName: null, restoredManifests: [], incomplete: 0 },
  });
