import { PURGES } from '../../database/repositories/purgeRepository';
import { documentBodyOf } from '../../database/repositories/recordRepository';
import { coalesce } from '../../utils/coalesce';
import { isPresent } from '../../utils/collections';
import { mediaIdsOf } from '../../utils/documents';
import type { Core } from '../core';

/** Every file that a record or a draft names. */
export function namedMediaIds({ records, drafts }: Pick<Core, 'records' | 'drafts'>): Set<string> {
  const documents = [...records.getState().values()].map(documentBodyOf).filter(isPresent);
  return new Set([...documents, ...drafts.getState().values()].flatMap(mediaIdsOf));
}

/** Deletes the files that were let go of, unless something still names them: now and from now on. */
export async function startPurgingFiles(core: Core): Promise<void> {
  const { database, media, problems } = core;
  const pending = await database.load(PURGES);

  const purge = coalesce(async () => {
    if (pending.getState().size === 0) return;
    // A named file leaves the list in the same write, or a letting go meanwhile would be missed.
    const ids = await database.write((transaction) => {
      const named = namedMediaIds(core);
      const listed = [...pending.getState().keys()];
      for (const id of listed) if (named.has(id)) transaction.remove(PURGES, id);
      return listed.filter((id) => !named.has(id));
    });
    for (const id of ids) await media.delete(id);
    await database.write((transaction) => ids.forEach((id) => transaction.remove(PURGES, id)));
  });

  pending.subscribe(() => problems.watch(purge()));
  await purge();
}
