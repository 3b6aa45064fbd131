import { OUTBOX } from '../../database/repositories/outboxRepository';
import type { StoredRecord } from '../../types/records';
import type { WorkOptions } from '../../types/work';
import { chunk, isPresent } from '../../utils/collections';
import { downloadDocuments } from './downloadDocuments';
import { becomeMember, keepWhatIsInUse } from './ownership';
import { pullRecords } from './pullRecords';
import { pushRecords, type PushResult } from './pushRecords';
import type { Session } from './Session';
import { unlessAlreadyOut } from './SyncContext';

const DOCUMENTS_PER_ROUND = 25;
/** The cloud's version is not what this device took it for, so it is read again. */
const DISPUTES: PushResult[] = ['stale', 'not-owner', 'repeat'];
const REFUSALS: PushResult[] = ['stale', 'not-owner', 'needs-files', 'full', 'too-large'];

/** A restored backup can bring another member id, and queue records that are not this member's. */
function tidyQueue(session: Session): Promise<void> {
  const { member, outbox, records } = session.context;
  return session.write((transaction) => {
    const { memberId } = session.link();
    if (member.getState().memberId !== memberId) {
      becomeMember(transaction, session.context, memberId);
    }
    for (const id of outbox.getState().keys()) {
      if (records.get(transaction, id)?.ownerId !== memberId) transaction.remove(OUTBOX, id);
    }
  });
}

/** Records that were synced, and whose rows on this device can no longer be read. */
function lostRecordIds({ context: { database, records }, revisions }: Session): string[] {
  if (database.damagedRowCount === 0) return [];
  const known = [...revisions.getState()].filter(([, { latest }]) => latest > 0);
  return known.map(([id]) => id).filter((id) => !records.getState().has(id));
}

/** Pulls, after sending any names that are waiting, so that the roster comes back with them. */
async function checkIn(session: Session): Promise<void> {
  const { vault, context } = session;
  const { libraryId, memberId, unsentNames } = session.link();
  await tidyQueue(session);
  if (unsentNames) {
    const names = {
      member:
        unsentNames.member && (await vault.sealNote(`member/${memberId}`, unsentNames.member)),
      device: await vault.sealNote(`device/${memberId}`, context.platform.deviceName),
    };
    await session.call('pushChanges', { libraryId, changes: [], names });
  }
  await pullRecords(session, lostRecordIds(session));
  await session.write((transaction) => {
    keepWhatIsInUse(transaction, context);
    if (unsentNames && session.link().unsentNames?.member === unsentNames.member) {
      context.patchLink(transaction, { unsentNames: null });
    }
  });
}

async function leaveFormerLibraries(session: Session): Promise<void> {
  const { former } = session.link();
  if (former.length === 0) return;
  for (const request of former) await unlessAlreadyOut(session.call('revokeAccess', request));
  await session.patchLink({ former: [] });
}

/**
 * One full sync. Uploads and downloads take turns, and each thing is tried once, so that nothing
 * holds up the rest. Gives the records that were turned down, with why.
 */
export async function exchange(session: Session): Promise<Map<string, PushResult>> {
  const { outbox, downloads, records, partialFiles } = session.context;
  const refused = new Map<string, PushResult>();
  const [pushed, fetched] = [new Set<string>(), new Set<string>()];
  // A record that changes during the sync, here or in the cloud, gets another try.
  const stateOf = (id: string, record = records.getState().get(id)) =>
    [id, record?.revision, session.revisions.getState().get(id)?.latest].join();

  async function push(queued: StoredRecord[]) {
    const results = await pushRecords(session, queued);
    for (const record of queued) {
      const result = results.get(record.id);
      if (!result) continue;
      pushed.add(stateOf(record.id, record));
      if (REFUSALS.includes(result)) refused.set(record.id, result);
      else refused.delete(record.id);
    }
    const disputed = [...results].filter(([, each]) => DISPUTES.includes(each));
    await pullRecords(
      session,
      disputed.map(([id]) => id),
    );
  }

  await checkIn(session);
  for (;;) {
    const queued = [...outbox.getState().keys()]
      .filter((id) => !pushed.has(stateOf(id)))
      .map((id) => records.getState().get(id))
      .filter(isPresent)
      .filter(records.isOwn);
    if (queued.length > 0) await push(queued);

    const wanted = [...downloads.getState().keys()]
      .filter((id) => !fetched.has(stateOf(id)))
      .slice(0, DOCUMENTS_PER_ROUND);
    wanted.forEach((id) => fetched.add(stateOf(id)));
    if (wanted.length > 0) await downloadDocuments(session, wanted);
    else if (queued.length === 0) break;
  }

  partialFiles.clear();
  if (outbox.getState().size === 0) await leaveFormerLibraries(session);
  return refused;
}

/** Brings down all that the cloud has and sends no record: for just before access to it ends. */
export async function fetchEverything(session: Session, { onProgress }: WorkOptions) {
  await checkIn(session);
  const ids = [...session.context.downloads.getState().keys()];
  for (const [round, some] of chunk(ids, DOCUMENTS_PER_ROUND).entries()) {
    onProgress?.({ done: round * DOCUMENTS_PER_ROUND, total: ids.length });
    await downloadDocuments(session, some);
  }
}
