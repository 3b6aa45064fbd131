import { schedulePurge } from '../../database/repositories/purgeRepository';
import type { IncomingFile } from '../../types/draft';
import type { SourceFile } from '../../types/records';
import type { Core } from '../core';

/** Stores bytes under a new id, and gives the id. */
export type Keep = (bytes: Uint8Array) => Promise<string>;

/** Files are written before the record that names them. If the work fails, they go again. */
export async function withNewFiles<Result>(
  { media, crypto, database }: Core,
  work: (keep: Keep, written: readonly string[]) => Promise<Result>,
): Promise<Result> {
  const written: string[] = [];
  async function keep(bytes: Uint8Array) {
    const id = crypto.newId();
    await media.put(id, bytes);
    written.push(id);
    return id;
  }

  try {
    return await work(keep, written);
  } catch (error) {
    // The first failure is the one to report; files left behind show in the library check.
    await Promise.allSettled([database.write((change) => schedulePurge(change, written))]);
    throw error;
  }
}

/** The file with its unlocked copy, or `null` when the password is wrong. */
export async function unlockFile(
  { engine }: Core,
  keep: Keep,
  file: SourceFile,
  password: string,
): Promise<SourceFile | null> {
  const bytes = await engine.run('unlockPdf', { mediaId: file.mediaId, password });
  if (!bytes) return null;
  const unlockedId = await keep(bytes);
  const { pages } = await engine.run('inspectFile', { mediaId: unlockedId });
  return { ...file, unlockedId, pageCount: pages.length };
}

export async function storeFile(
  core: Core,
  keep: Keep,
  incoming: IncomingFile,
  signal?: AbortSignal,
): Promise<SourceFile> {
  const bytes = await incoming.read();
  const [mediaId, sha256] = await Promise.all([keep(bytes), core.crypto.sha256(bytes)]);
  const { format, lock, pages } = await core.engine.run('inspectFile', { mediaId }, { signal });
  const file: SourceFile = {
    mediaId,
    name: incoming.name,
    format,
    byteSize: bytes.length,
    sha256,
    pageCount: pages.length,
    lock,
    unlockedId: null,
  };
  return (lock === 'owner' && (await unlockFile(core, keep, file, ''))) || file;
}
