import { DOWNLOADS } from '../../database/repositories/syncRepository';
import type { StoredRecord } from '../../types/records';
import { isPresent } from '../../utils/collections';
import { fitsOnePush } from '../../wire/calls';
import { MAX_CLOUD_FILE_BYTES } from '../../wire/limits';
import type { Change, NeededFile, Outcome } from '../../wire/values';
import { encodeRecord, type Outgoing } from './recordCodec';
import type { Session } from './Session';
import { findFile, type LocalFile, roomNeededBy, uploadFiles } from './uploadFiles';

/** So that in a long first upload, documents reach other devices as it goes. */
const UPLOAD_BYTES_PER_ROUND = 30_000_000;

export type PushResult = Outcome['result'] | 'too-large';

/** By record id. A record that is left out was put off until the next round. */
type PushResults = Map<string, PushResult>;

async function encodeBatch(session: Session, records: StoredRecord[], results: PushResults) {
  const batch: Outgoing[] = [];
  for (const record of records) {
    const outgoing = await encodeRecord(session, record);
    if (!fitsOnePush([outgoing.change])) results.set(record.id, 'too-large');
    else if (fitsOnePush([...batch, outgoing].map(({ change }) => change))) batch.push(outgoing);
    else break;
  }
  return batch;
}

async function send(session: Session, changes: Change[]): Promise<Outcome[]> {
  if (changes.length === 0) return [];
  return session.call('pushChanges', { libraryId: session.link().libraryId, changes });
}

/** A file that is neither here nor in the cloud must not hold back the rest of its document. */
async function gatherFiles(session: Session, outgoing: Outgoing, needed: NeededFile[]) {
  const { change } = outgoing;
  const found = await Promise.all(needed.map((file) => findFile(session, outgoing, file)));
  const lostIds = needed.filter((_, at) => !found[at]).map(({ fileId }) => fileId);
  if (lostIds.length > 0) {
    const { recordId } = change.version;
    await session.write((transaction) => transaction.put(DOWNLOADS, recordId, 'missing'));
  }
  const fileIds = change.fileIds.filter((id) => !lostIds.includes(id));
  return { change: { ...change, fileIds }, files: found.filter(isPresent) };
}

async function sendWithFiles(
  session: Session,
  lacking: Map<Outgoing, NeededFile[]>,
  results: PushResults,
): Promise<void> {
  const { family } = session.link();
  const room = family ? family.allowanceBytes - family.usedBytes : Infinity;
  const changes: Change[] = [];
  const uploads: LocalFile[] = [];

  for (const [outgoing, needed] of lacking) {
    if (roomNeededBy(uploads) > UPLOAD_BYTES_PER_ROUND) break;
    const { change, files } = await gatherFiles(session, outgoing, needed);
    if (files.some(({ byteSize }) => byteSize > MAX_CLOUD_FILE_BYTES)) {
      results.set(change.version.recordId, 'too-large');
    } else if (roomNeededBy([...uploads, ...files]) > room) {
      results.set(change.version.recordId, 'full');
    } else {
      changes.push(change);
      uploads.push(...files);
    }
  }

  await uploadFiles(session, uploads);
  const outcomes = await send(session, changes);
  changes.forEach(({ version }, at) =>
    results.set(version.recordId, outcomes[at]?.result ?? 'stale'),
  );
}

/**
 * Pushes as many of the records as fit one call. The server takes a record only once it has all
 * its files. The queue is left alone: a record leaves it when a pull shows that it was taken.
 */
export async function pushRecords(session: Session, records: StoredRecord[]): Promise<PushResults> {
  const results: PushResults = new Map();
  const batch = await encodeBatch(session, records, results);
  const outcomes = await send(
    session,
    batch.map(({ change }) => change),
  );

  const lacking = new Map<Outgoing, NeededFile[]>();
  batch.forEach((outgoing, at) => {
    const outcome = outcomes[at] ?? { result: 'stale' };
    if (outcome.result === 'needs-files') lacking.set(outgoing, outcome.files);
    else results.set(outgoing.change.version.recordId, outcome.result);
  });
  await sendWithFiles(session, lacking, results);
  return results;
}
