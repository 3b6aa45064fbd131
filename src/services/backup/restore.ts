import { enqueue } from '../../database/repositories/outboxRepository';
import { documentBodyOf } from '../../database/repositories/recordRepository';
import type { Transaction } from '../../database/Transaction';
import type { BackupSource } from '../../platform/BackupFolders';
import type { RestoreReport } from '../../types/backup';
import type { StoredRecord } from '../../types/records';
import type { WorkOptions } from '../../types/work';
import { textToBytes } from '../../utils/bytes';
import type { Core } from '../core';
import type { Entry } from './manifest';
import { createPacer } from './pacer';
import { mediaIdsIn } from './packs';
import { planMerge } from './planMerge';
import { type Brought, RestoredFiles } from './RestoredFiles';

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

function outcomeOf(files: Brought, isComing: boolean, exact: boolean): keyof RestoreReport {
  if (!isComing) return files.count > 0 ? 'repaired' : 'alreadyHere';
  // Files that sync had not yet brought can still arrive, but only for the very same record.
  return files.sound && (exact || files.hasOriginals) ? 'restored' : 'damaged';
}

function putExactly(
  { records }: Core,
  transaction: Transaction,
  record: StoredRecord,
  memberId: string,
) {
  records.replace(transaction, record.id, record);
  if (record.ownerId === memberId) enqueue(transaction, record.id);
}

/** Not `records.save`: its time must stay the backup's, or a newer backup would then look older. */
function putAsOwn({ records, member }: Core, transaction: Transaction, record: StoredRecord) {
  const revision = Math.max(
    record.revision,
    (records.get(transaction, record.id)?.revision ?? 0) + 1,
  );
  records.replace(transaction, record.id, {
    ...record,
    ownerId: member.getState().memberId,
    revision,
  });
  enqueue(transaction, record.id);
}

/** A version with an original that the backup's lacks stays, as a conflict copy. */
function keepDisplaced(core: Core, transaction: Transaction, record: StoredRecord, text = '') {
  const here = core.records.get(transaction, record.id);
  const coming = new Set(mediaIdsIn(record));
  if (!here || !documentBodyOf(here)?.files.some(({ mediaId }) => !coming.has(mediaId))) return;
  const id = core.crypto.newId();
  putAsOwn(core, transaction, { ...here, id, conflictOf: record.id });
  core.texts.put(transaction, id, text);
}

/** Files first, then every record in one write: a restore happens whole or not at all. */
export async function restoreBackup(
  core: Core,
  source: BackupSource,
  { entries, memberId }: { entries: Entry[]; memberId: string },
  { signal, onProgress }: WorkOptions,
  alsoWrite: (transaction: Transaction, report: RestoreReport) => void,
): Promise<RestoreReport> {
  const pace = createPacer(core.clock, signal);
  const documents = entries.filter(({ record }) => documentBodyOf(record));
  const spareIds = await makeSpareIds(core, entries);
  const expected = planRestore(core, entries, spareIds);
  const files = new RestoredFiles(core, source);
  const displacedTexts = new Map<string, string | undefined>();
  const paperHere = (id = '') => documentBodyOf(core.records.getState().get(id));

  const report: RestoreReport = { restored: 0, repaired: 0, alreadyHere: 0, damaged: 0 };
  const held = new Set<string>();
  try {
    for (const [done, entry] of documents.entries()) {
      onProgress?.({ done, total: documents.length });
      const { id } = entry.record;
      const coming = expected.records.get(id);
      const isComing = coming !== undefined;
      const here = paperHere(id) ?? paperHere(spareIds.get(id));
      if (coming && here) displacedTexts.set(id, await core.texts.read(coming.id));
      const outcome = outcomeOf(await files.bring(entry, here, isComing), isComing, expected.exact);
      report[outcome] += 1;
      if (outcome !== 'restored') held.add(id);
      await pace();
    }

    await core.database.write((transaction) => {
      const { exact, records } = planRestore(core, entries, spareIds);
      for (const [backupId, record] of records) {
        if (held.has(backupId)) continue;
        keepDisplaced(core, transaction, record, displacedTexts.get(backupId));
        if (exact) putExactly(core, transaction, record, memberId);
        else putAsOwn(core, transaction, record);
        const text = files.texts.get(backupId);
        if (text !== undefined) core.texts.put(transaction, record.id, text);
      }
      if (exact) core.member.patch(transaction, { memberId });
      core.settings.patch(transaction, { onboarded: true });
      alsoWrite(transaction, report);
    });
    return report;
  } finally {
    await files.dropUnused();
  }
}
