import { MAX_DEVICES } from '../../src/wire/limits';
import type { Change } from '../../src/wire/values';
import type { RecordRow } from './store/layout';

export type UnplacedRecord = Omit<RecordRow, 'position'>;

type Content = Pick<RecordRow, 'version' | 'cappedUpdatedAt' | 'fileIds'>;

export const takenEditOf = ({ takenEdits }: RecordRow, writerId: string) =>
  takenEdits.find((taken) => taken.writerId === writerId)?.edit ?? null;

/** Why a change must not be stored, if there is a reason. */
export function objectionTo({ version }: Change, stored: RecordRow | undefined, ownerId: string) {
  if (!stored) return null;
  if (stored.ownerId !== ownerId) return 'not-owner';
  if (version.edit <= (takenEditOf(stored, version.writerId) ?? -1)) return 'repeat';
  // The device must see its rival first, since only it can tell whether the two differ.
  return version.revision === stored.version.revision + 1 ? null : 'stale';
}

/** A deletion beats any edit, so that deleted papers stay deleted. Otherwise the newest wins. */
const beats = (incoming: Content, stored: Content) =>
  incoming.version.deleted === stored.version.deleted
    ? incoming.cappedUpdatedAt > stored.cappedUpdatedAt
    : incoming.version.deleted;

/** The record after a change, and the conflict copy that the change leaves, if any. */
export function resolveChange(
  { version, baseRevision, fileIds }: Change,
  stored: RecordRow | undefined,
  { ownerId, now, newId }: { ownerId: string; now: number; newId: () => string },
): { record: UnplacedRecord; copy?: UnplacedRecord } {
  const { recordId: id, writerId, edit } = version;
  const others = stored?.takenEdits.filter((taken) => taken.writerId !== writerId) ?? [];
  const takenEdits = [{ writerId, edit }, ...others].slice(0, MAX_DEVICES);
  const incoming = { version, fileIds, cappedUpdatedAt: Math.min(version.updatedAt, now) };
  if (!stored || baseRevision === stored.version.revision) {
    return { record: { ...incoming, id, ownerId, takenEdits } };
  }

  const [winner, loser] = beats(incoming, stored) ? [incoming, stored] : [stored, incoming];
  const record = { ...winner, id, ownerId, takenEdits };
  if (loser.version.deleted) return { record };
  return { record, copy: { ...loser, id: newId(), ownerId, takenEdits: [] } };
}
