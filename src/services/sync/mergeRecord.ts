import { OUTBOX } from '../../database/repositories/outboxRepository';
import { documentBodyOf } from '../../database/repositories/recordRepository';
import {
  DOWNLOADS,
  NEVER_SYNCED,
  REVISIONS,
  type Revisions,
} from '../../database/repositories/syncRepository';
import type { Transaction } from '../../database/Transaction';
import type { StoredRecord } from '../../types/records';
import { fingerprintOf } from './lineage';
import { sendAgain } from './ownership';
import type { Incoming } from './recordCodec';
import type { Session } from './Session';

// Both have been through the same schema, so their keys are in the same order.
const haveSameContent = (one: StoredRecord, other: StoredRecord) =>
  JSON.stringify([one.body, one.conflictOf]) === JSON.stringify([other.body, other.conflictOf]);

const grewFrom = (incoming: Incoming, local: StoredRecord) =>
  incoming.lineage.includes(fingerprintOf(local));

const isCoveredBy = (incoming: Incoming, local: StoredRecord) =>
  !incoming.version.deleted && grewFrom(incoming, local);

/** The user restored it from a backup, and only then does this device hear of its deletion. */
const isBroughtBack = (local: StoredRecord, incoming: Incoming, known: Revisions) =>
  known === NEVER_SYNCED && local.body !== null && incoming.version.deleted;

/** Its row was lost and then restored from a backup, so it counts its edits from 1 again. */
const hasStartedOver = (
  { revision }: StoredRecord,
  { takenEdit, version }: Incoming,
  known: Revisions,
) => (takenEdit ?? 0) > revision || (takenEdit === revision && version.revision === known.base);

/** The queued change has nothing left to tell the cloud. */
function isSettled(local: StoredRecord, incoming: Incoming, known: Revisions): boolean {
  if (incoming.takenEdit === local.revision) return true;
  if (incoming.version.revision === known.base) return false;
  if (haveSameContent(local, incoming.record)) return true;
  const isNewHere = known.base === 0 && incoming.takenEdit === null;
  return isNewHere && grewFrom(incoming, local) && !isBroughtBack(local, incoming, known);
}

/** The queued change comes after the incoming version, so the two are not in conflict. */
function followsOn(local: StoredRecord, incoming: Incoming, known: Revisions, writerId: string) {
  return (
    incoming.version.writerId === writerId ||
    isBroughtBack(local, incoming, known) ||
    (known.base === 0 && known.lineage.includes(fingerprintOf(incoming.record)))
  );
}

function adopt(transaction: Transaction, { context }: Session, incoming: Incoming): void {
  const { id, record, text, lineage, takenEdit } = incoming;
  const local = context.records.get(transaction, id);
  transaction.put(REVISIONS, id, { latest: record.revision, base: record.revision, lineage });
  transaction.remove(OUTBOX, id);
  const isEcho = local && takenEdit === local.revision && haveSameContent(local, record);
  if (isEcho) return;

  // The local revision numbers this device's edits, so it must never repeat.
  const revision = Math.max(record.revision, (local?.revision ?? 0) + 1, (takenEdit ?? 0) + 1);
  context.records.replace(transaction, id, { ...record, revision });
  if (documentBodyOf(record)) {
    context.texts.put(transaction, id, text);
    transaction.put(DOWNLOADS, id, 'downloading');
  }
}

/** Another member holds the id, so this member's record moves to a new one. Links to it hold. */
function keepUnderNewId(
  transaction: Transaction,
  { context: { records, texts, crypto } }: Session,
  local: StoredRecord,
  { text, isVacant }: { text: string | undefined; isVacant: boolean },
): void {
  const id = crypto.newId();
  const document = documentBodyOf(local);
  if (document) {
    const editionIds = document.editionIds.concat(isVacant ? local.id : []);
    records.save(transaction, 'document', id, { ...document, editionIds });
    texts.put(transaction, id, text ?? '');
    return;
  }
  records.save(transaction, local.type, id, local.body);
  if (local.type !== 'alias') {
    records.save(transaction, 'alias', crypto.newId(), { fromId: local.id, toId: id });
  }
}

/** The revision that a queued change is now based on. `null` when it need not be sent. */
function rebase(
  transaction: Transaction,
  session: Session,
  local: StoredRecord,
  incoming: Incoming,
  known: Revisions,
): number | null {
  const { version, takenEdit } = incoming;
  if (hasStartedOver(local, incoming, known)) {
    if (isCoveredBy(incoming, local)) return null;
    sendAgain(transaction, session.context, { ...local, revision: takenEdit ?? 0 });
    return version.deleted ? version.revision : 0;
  }
  if (isSettled(local, incoming, known)) return null;
  return followsOn(local, incoming, known, session.link().writerId) ? version.revision : known.base;
}

/**
 * What the key does not vouch for: an older version served again, or one record's ciphertext
 * passed off as a conflict copy in the place of another record.
 */
export function isReplay({ context, revisions }: Session, { id, ownerId, version }: Incoming) {
  const local = context.records.getState().get(id);
  const { latest } = revisions.getState().get(id) ?? NEVER_SYNCED;
  if (local?.ownerId === ownerId && version.revision < latest) return true;
  const isCopy = version.recordId !== id;
  return isCopy && (version.deleted || (latest > 0 && version.revision !== latest));
}

/**
 * Takes a pulled record in, unless that would lose a change that is waiting to be pushed.
 * `localText` is needed only where another member turns out to hold the id.
 */
export function mergeRecord(
  transaction: Transaction,
  session: Session,
  incoming: Incoming,
  localText: string | undefined,
): void {
  const { records } = session.context;
  const { id, version } = incoming;
  const local = records.get(transaction, id);
  const known = transaction.get(REVISIONS, id) ?? NEVER_SYNCED;

  if (local && records.isOwn(local)) {
    if (incoming.ownerId !== local.ownerId) {
      if (local.body && !isCoveredBy(incoming, local)) {
        keepUnderNewId(transaction, session, local, { text: localText, isVacant: version.deleted });
      }
    } else if (transaction.get(OUTBOX, id)) {
      const base = rebase(transaction, session, local, incoming, known);
      if (base !== null) {
        transaction.put(REVISIONS, id, { ...known, latest: version.revision, base });
        return;
      }
    }
  }
  adopt(transaction, session, incoming);
}
