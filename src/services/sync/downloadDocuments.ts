import { purgeDropped } from '../../database/repositories/purgeRepository';
import { documentBodyOf } from '../../database/repositories/recordRepository';
import { DOWNLOADS } from '../../database/repositories/syncRepository';
import type { StoredRecord } from '../../types/records';
import { mediaIdsOf } from '../../utils/documents';
import { type CloudFile, downloadFiles } from './downloadFiles';
import { sendAgain } from './ownership';
import type { Session } from './Session';

export function filesOf(record: StoredRecord | undefined): CloudFile[] {
  const body = documentBodyOf(record);
  if (!record || !body) return [];
  return mediaIdsOf(body).map((fileId) => ({ ownerId: record.ownerId, fileId }));
}

/** Fetches the files that these documents lack, and takes the whole ones off the queue. */
export async function downloadDocuments(session: Session, ids: string[]): Promise<void> {
  const { records, media } = session.context;
  const before = records.getState();

  const lacking = new Map<string, CloudFile>();
  for (const file of ids.flatMap((id) => filesOf(before.get(id)))) {
    if ((await media.size(file.fileId)) === null) lacking.set(file.fileId, file);
  }
  await downloadFiles(session, [...lacking.values()], async (fileId, bytes) => {
    await media.put(fileId, bytes);
    lacking.delete(fileId);
  });

  await session.write((transaction) => {
    for (const id of ids) {
      const [was, is] = [before.get(id), records.get(transaction, id)];
      // It may have been edited or deleted here while its files were on their way.
      purgeDropped(transaction, documentBodyOf(was), documentBodyOf(is));
      if (was?.revision !== is?.revision) continue;
      const wasMissing = transaction.get(DOWNLOADS, id) === 'missing';
      if (filesOf(is).some(({ fileId }) => lacking.has(fileId))) {
        if (!wasMissing) transaction.put(DOWNLOADS, id, 'missing');
        continue;
      }
      transaction.remove(DOWNLOADS, id);
      // Mended from a backup, it now has a file that the cloud may lack.
      if (is && wasMissing && records.isOwn(is)) sendAgain(transaction, session.context, is);
    }
  });
}
