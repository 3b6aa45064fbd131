import type { RecordBodies, RecordType, StoredRecord } from '../../types/records';
import type { Clock } from '../../platform/Clock';
import type { Database } from '../Database';
import { recordSchema } from '../schemas/record';
import type { Table } from '../table';
import type { Transaction } from '../Transaction';
import type { DraftRepository } from './draftRepository';
import type { MemberRepository } from './memberRepository';
import { enqueue, OUTBOX } from './outboxRepository';
import { purgeDropped } from './purgeRepository';
import type { TextRepository } from './textRepository';

const RECORDS: Table<StoredRecord> = { name: 'records', schema: recordSchema, bucketCount: 256 };

interface Dependencies {
  database: Database;
  member: MemberRepository;
  texts: TextRepository;
  drafts: DraftRepository;
  clock: Clock;
}

export type RecordRepository = Awaited<ReturnType<typeof openRecordRepository>>;

export const documentBodyOf = (record: StoredRecord | undefined) =>
  record?.type === 'document' ? record.body : null;

/** Documents, people, folders, vehicles and aliases: everything that is backed up and synced. */
export async function openRecordRepository({
  database,
  member,
  texts,
  drafts,
  clock,
}: Dependencies) {
  const [rows] = await Promise.all([database.load(RECORDS), database.load(OUTBOX)]);

  const get = (transaction: Transaction, id: string) => transaction.get(RECORDS, id);

  const isOwn = (record: StoredRecord | undefined) =>
    record?.ownerId === member.getState().memberId;

  /** Sets or drops a record as it is, with no ownership check and no queueing: for sync. */
  function replace(transaction: Transaction, id: string, record: StoredRecord | undefined): void {
    const before = documentBodyOf(get(transaction, id));
    const after = documentBodyOf(record);
    purgeDropped(transaction, before, after);
    if (before) drafts.follow(transaction, id, before, after);
    if (before && !after) texts.remove(transaction, id);
    if (record) transaction.put(RECORDS, id, record);
    else transaction.remove(RECORDS, id);
  }

  /** Adds or changes one of this member's records. A `null` body deletes it, files and text too. */
  function save<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    id: string,
    body: RecordBodies[Type] | null,
  ): void {
    const former = get(transaction, id);
    if (former && !isOwn(former)) {
      throw new Error('Only the family member who added this can change it.');
    }
    const record: StoredRecord<Type> = {
      id,
      type,
      ownerId: member.getState().memberId,
      revision: (former?.revision ?? 0) + 1,
      updatedAt: clock.now(),
      conflictOf: former?.conflictOf ?? null,
      body,
    };
    replace(transaction, id, record as StoredRecord);
    enqueue(transaction, id);
  }

  /** Changes part of the stored body, so that what another tab changed meanwhile is kept. */
  function update<Type extends RecordType>(
    transaction: Transaction,
    type: Type,
    id: string,
    changes: Partial<RecordBodies[Type]>,
  ): void {
    const former = get(transaction, id);
    if (former?.type !== type || !former.body) throw new Error(`This ${type} has been deleted.`);
    save(transaction, type, id, { ...(former.body as RecordBodies[Type]), ...changes });
  }

  return { ...rows, get, isOwn, save, update, replace };
}
