import { enqueue } from '../../database/repositories/outboxRepository';
import { documentBodyOf } from '../../database/repositories/recordRepository';
import type { Transaction } from '../../database/Transaction';
import type { BackupSource } from '../../platform/BackupFolders';
import type { RestoreReport } from '../../types/backup';
import type { StoredRecord } from '../../types/records';
import type { WorkOptions } from '../../types/work';
import { bytesToText, textToBytes } from '../../utils/bytes';
import type { Core } from '../core';
import { namedMediaIds } from '../library/purgeFiles';
import { findFileFaults } from './fileFaults';
import type { Entry } from './manifest';
import { createPacer } from './pacer';
import { mediaIdsIn, packSize, partIdsOf, readPack, unpack } from './packs';
import { planMerge } from './planMerge';

interface Plan {
  /** Into an empty library, records go back as they were, owners and revisions too. */
  exact: boolean;
  /** By their id in the backup. */
  records: Map<string, StoredRecord>;
}

/** The same for each restore of a backup by this member, so that a second one makes no doubles. */
async function makeSpareIds({ crypto, member }: Core, entries: Entry[]) {
  const spareIds = new Map<string, string>();
  for (const { record } of entries) {
    const hash = await crypto.sha256(textToBytes(`${member.getState().memberId} ${record.id}`));
    spareIds.set(record.id, hash.slice(0, 32));
  }
  return spareIds;
}

function planRestore(
  { records, settings, member }: Core,
  entries: Entry[],
  spareIds: Map<string, string>,
): Plan {
  const local = records.getState();
  const backedUp = entries.map(({ record }) => record);
  return local.size === 0 && !settings.getState().syncEnabled
    ? { exact: true, records: new Map(backedUp.map((record) => [record.id, record])) }
    : { exact: false, records: planMerge(backedUp, { local, spareIds, ...member.getState() }) };
}

/** Hands over the wanted parts of a document. False when a pack is missing or damaged. */
async function readParts(
  { crypto }: Core,
  source: BackupSource,
  { packs }: Entry,
  isWanted: (id: string) => boolean,
  take: (id: string, bytes: Uint8Array) => Promise<void>,
): Promise<boolean> {
  for (const pack of packs.filter((each) => partIdsOf([each]).some(isWanted))) {
    const whole = await readPack(source, crypto, pack.sha256);
    if (whole?.length !== packSize(pack)) return false;
    for (const [id, bytes] of unpack(pack, whole)) if (isWanted(id)) await take(id, bytes);
  }
  return true;
}

function putRecord(
  { records }: Core,
  transaction: Transaction,
  record: StoredRecord,
  exactFor: string | null,
) {
  if (exactFor === null) return records.save(transaction, record.type, record.id, record.body);
  records.replace(transaction, record.id, record);
  if (record.ownerId === exactFor) enqueue(transaction, record.id);
}

/** Files first, then every record in one write: a restore happens whole or not at all. */
export async function restoreBackup(
  core: Core,
  source: BackupSource,
  { entries, memberId }: { entries: Entry[]; memberId: string },
  { signal, onProgress }: WorkOptions,
  alsoWrite: (transaction: Transaction, report: RestoreReport) => void,
): Promise<RestoreReport> {
  const { database, media } = core;
  const pace = createPacer(core.clock, signal);
  const documents = entries.filter(({ record }) => documentBodyOf(record));
  const spareIds = await makeSpareIds(core, entries);
  const expected = planRestore(core, entries, spareIds);
  const written: string[] = [];
  const texts = new Map<string, string>();

  async function bringFiles(entry: Entry): Promise<keyof RestoreReport> {
    const { record, textId } = entry;
    const isComing = expected.records.has(record.id);
    // Only the record that is already here may call a file of this device damaged.
    const local = core.records.getState();
    const here =
      documentBodyOf(local.get(record.id)) ??
      documentBodyOf(local.get(spareIds.get(record.id) ?? ''));
    const lacking = new Set(here ? (await findFileFaults(core, here)).keys() : []);
    for (const id of isComing ? mediaIdsIn(record) : [])
      if ((await media.size(id)) === null) lacking.add(id);
    const lacked = lacking.size;

    const isWanted = (id: string) => lacking.has(id) || (isComing && id === textId);
    const sound = await readParts(core, source, entry, isWanted, async (id, bytes) => {
      if (!lacking.delete(id)) return void texts.set(record.id, bytesToText(bytes));
      written.push(id);
      await media.put(id, bytes);
    });

    if (!isComing) return lacking.size < lacked ? 'repaired' : 'alreadyHere';
    // Files that sync had not yet brought can still arrive, but only for the very same record.
    return sound && (expected.exact || lacking.size === 0) ? 'restored' : 'damaged';
  }

  const report: RestoreReport = { restored: 0, repaired: 0, alreadyHere: 0, damaged: 0 };
  const held = new Set<string>();
  try {
    for (const [done, entry] of documents.entries()) {
      onProgress?.({ done, total: documents.length });
      const outcome = await bringFiles(entry);
      report[outcome] += 1;
      if (outcome !== 'restored') held.add(entry.record.id);
      await pace();
    }

    await database.write((transaction) => {
      const { exact, records } = planRestore(core, entries, spareIds);
      for (const [backupId, record] of records) {
        if (held.has(backupId)) continue;
        putRecord(core, transaction, record, exact ? memberId : null);
        const text = texts.get(backupId);
        if (text !== undefined) core.texts.put(transaction, record.id, text);
      }
      if (exact) core.member.patch(transaction, { memberId });
      core.settings.patch(transaction, { onboarded: true });
      alsoWrite(transaction, report);
    });
    return report;
  } finally {
    // What cannot be deleted here shows in the library check.
    const named = namedMediaIds(core);
    await Promise.allSettled(written.filter((id) => !named.has(id)).map((id) => media.delete(id)));
  }
}
