import { documentBodyOf } from '../../database/repositories/recordRepository';
import type { Rows } from '../../database/table';
import type { StoredRecord } from '../../types/records';
import { isPresent } from '../../utils/collections';

export interface MergeContext {
  local: Rows<StoredRecord>;
  memberId: string;
  /** For each record of the backup, the id to use when its own is another member's here. */
  spareIds: ReadonlyMap<string, string>;
}

function contentKey(record: StoredRecord): string | null {
  const body = documentBodyOf(record);
  return body && [body.contentHash, ...body.files.map(({ sha256 }) => sha256)].join();
}

/** Which record here stands for each record of the backup, or will once it is restored. */
function matchIds(backedUp: StoredRecord[], { local, memberId, spareIds }: MergeContext) {
  const fromBackup = new Set([...spareIds].flat());
  const filedAgain = new Map(
    [...local.values()]
      .filter((record) => !fromBackup.has(record.id) && documentBodyOf(record)?.binnedAt === null)
      .map((record) => [contentKey(record), record.id]),
  );

  function match(record: StoredRecord): string {
    const here = local.get(record.id);
    const spareId = spareIds.get(record.id) ?? record.id;
    if (here?.body) return record.id;
    if (local.get(spareId)?.body) return spareId;
    const isFree = !here || here.ownerId === memberId;
    return filedAgain.get(contentKey(record)) ?? (isFree ? record.id : spareId);
  }

  const matches = new Map(backedUp.map((record) => [record.id, match(record)]));
  return (id: string) => matches.get(id) ?? id;
}

/** The record under its id here, with its links to others changed likewise. */
function relink(record: StoredRecord, idOf: (id: string) => string): StoredRecord {
  const id = idOf(record.id);
  const link = (target: string | null) => target && idOf(target);
  if (record.type === 'document' && record.body) {
    const { body } = record;
    const links = {
      personId: link(body.personId),
      folderId: idOf(body.folderId),
      vehicleId: link(body.vehicleId),
      policyId: link(body.policyId),
      editionIds: body.editionIds.map(idOf),
    };
    return { ...record, id, conflictOf: link(record.conflictOf), body: { ...body, ...links } };
  }
  if (record.type === 'vehicle' && record.body) {
    return { ...record, id, body: { ...record.body, personId: link(record.body.personId) } };
  }
  if (record.type === 'alias' && record.body) {
    return {
      ...record,
      id,
      body: { fromId: idOf(record.body.fromId), toId: link(record.body.toId) },
    };
  }
  return { ...record, id };
}

/**
 * What a backup adds to a library that is already in use: the records to save, by their id in the
 * backup. Nothing comes twice, and nothing newer is replaced.
 */
export function planMerge(
  backedUp: StoredRecord[],
  context: MergeContext,
): Map<string, StoredRecord> {
  const live = backedUp.filter(({ body }) => body);
  const idOf = matchIds(live, context);
  const hereOf = ({ id }: StoredRecord) => context.local.get(idOf(id));

  function isWanted(record: StoredRecord, evenIfDeleted: boolean): boolean {
    const here = hereOf(record);
    if (!here) return true;
    if (here.ownerId !== context.memberId || here.type !== record.type) return false;
    if (!here.body) return evenIfDeleted;
    const isSameRecord = here.id === record.id || here.id === context.spareIds.get(record.id);
    return isSameRecord && record.updatedAt > here.updatedAt;
  }

  const documents = live.filter(
    (record) => record.type === 'document' && isWanted(record, !record.conflictOf),
  );
  const linkedIds = new Set(
    documents
      .map(documentBodyOf)
      .filter(isPresent)
      .flatMap((body) => [body.personId, body.folderId, body.vehicleId]),
  );
  const holders = live.filter(
    (record) =>
      record.type !== 'document' &&
      record.type !== 'alias' &&
      isWanted(record, linkedIds.has(record.id)),
  );
  // An alias must not merge or remove what was already here.
  const newIds = new Set(holders.filter((record) => !hereOf(record)?.body).map(({ id }) => id));
  const aliases = live.filter(
    (record) =>
      record.type === 'alias' && newIds.has(record.body?.fromId ?? '') && isWanted(record, false),
  );

  return new Map(
    [...documents, ...holders, ...aliases].map((record) => [record.id, relink(record, idOf)]),
  );
}
