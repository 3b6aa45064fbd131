import { enqueue } from '../../database/repositories/outboxRepository';
import { type Link, REVISIONS } from '../../database/repositories/syncRepository';
import type { Rows } from '../../database/table';
import type { Transaction } from '../../database/Transaction';
import type { StoredRecord } from '../../types/records';
import { requireOwner, type SyncContext } from './SyncContext';

/** Revisions count only within one library, and under one owner. The lineage is kept. */
export function forgetRevisions(transaction: Transaction, id: string): void {
  const known = transaction.get(REVISIONS, id);
  if (known) transaction.put(REVISIONS, id, { ...known, latest: 0, base: 0 });
}

/** A new edit with the old time, so that it never beats a real one. */
export function sendAgain(
  transaction: Transaction,
  { records }: SyncContext,
  record: StoredRecord,
): void {
  records.replace(transaction, record.id, { ...record, revision: record.revision + 1 });
  enqueue(transaction, record.id);
}

/** Ids stay, so links hold, and when two members take the same record, the cloud keeps one. */
function takeOver(
  transaction: Transaction,
  context: SyncContext,
  taken: StoredRecord[],
  ownerId: string,
): void {
  for (const record of taken) {
    sendAgain(transaction, context, { ...record, ownerId });
    forgetRevisions(transaction, record.id);
  }
}

/** Makes this device that member, with all that it owned until now. */
export function becomeMember(transaction: Transaction, context: SyncContext, memberId: string) {
  const own = [...context.records.getState().values()].filter(context.records.isOwn);
  takeOver(transaction, context, own, memberId);
  context.member.patch(transaction, { memberId });
}

/** Records of people with whom this device no longer shares a library. They are never dropped. */
export function leftBehind(records: Rows<StoredRecord>, memberId: string, link: Link | null) {
  const members = link && link.stage !== 'shut-out' ? link.family?.members : [];
  if (!members) return [];
  const present = new Set([memberId, ...members.map(({ id }) => id)]);
  return [...records.values()].filter(({ ownerId, body }) => body && !present.has(ownerId));
}

const leftBehindNow = ({ records, member, link }: SyncContext) =>
  leftBehind(records.getState(), member.getState().memberId, link.getState());

/** The people, folders and vehicles that one's own documents need must stay in the cloud. */
export function keepWhatIsInUse(transaction: Transaction, context: SyncContext): void {
  const left = leftBehindNow(context).filter(({ type }) => type !== 'document');
  if (left.length === 0) return;

  const { documents, binned, person, folder, vehicle } = context.library.whole.getState();
  const usedIds = new Set(
    [...documents, ...binned]
      .filter(({ editable }) => editable)
      .flatMap((each) => [person(each.personId), folder(each.folderId), vehicle(each.vehicleId)])
      .flatMap((item) => item?.recordIds ?? []),
  );
  const used = left.filter((record) =>
    usedIds.has(record.type === 'alias' && record.body ? record.body.fromId : record.id),
  );
  takeOver(transaction, context, used, context.member.getState().memberId);
}

export async function keepLeftBehind(context: SyncContext): Promise<void> {
  await context.database.load(REVISIONS);
  await context.database.write((transaction) =>
    takeOver(transaction, context, leftBehindNow(context), context.member.getState().memberId),
  );
}

export async function removeLeftBehind(context: SyncContext): Promise<void> {
  const { database, records } = context;
  await requireOwner(context, 'Remove documents from this device');
  await database.load(REVISIONS);
  await database.write((transaction) => {
    keepWhatIsInUse(transaction, context);
    for (const { id } of leftBehindNow(context)) {
      if (!records.isOwn(records.get(transaction, id))) records.replace(transaction, id, undefined);
      forgetRevisions(transaction, id);
    }
  });
}
