import type { Instant } from '../../types/calendar';
import type { Merged } from '../../types/library';
import type { AliasBody, LiveRecord } from '../../types/records';
import { groupBy, unique } from '../../utils/collections';
import { connect } from '../../utils/connect';

export interface MergedRecords<Body> extends Merged {
  body: Body;
  /** Of every record in the group, the leading one's too. */
  bodies: Body[];
}

/**
 * Shows as one the records that an alias joins, and those with the same key, as when two devices
 * each add the same person. The oldest record that was not merged away leads its group.
 */
export function mergeRecords<Body extends { createdAt: Instant }>(
  records: LiveRecord<Body>[],
  aliases: AliasBody[],
  keyOf: (body: Body) => string,
): MergedRecords<Body>[] {
  const removed = new Set(aliases.filter(({ toId }) => !toId).map(({ fromId }) => fromId));
  const kept = records
    .filter(({ id, conflictOf }) => !removed.has(conflictOf ?? id))
    .sort((a, b) => a.body.createdAt - b.body.createdAt || (a.id < b.id ? -1 : 1));

  const merges = [
    ...aliases.flatMap(({ fromId, toId }) => (toId ? [[fromId, toId] as const] : [])),
    ...kept.flatMap(({ id, conflictOf }) => (conflictOf ? [[id, conflictOf] as const] : [])),
  ];
  const twins = kept.map(({ id, body }) => [id, `key:${keyOf(body) || id}`] as const);
  const groupOf = connect([...merges, ...twins]);
  const mergedAway = new Set(merges.map(([fromId]) => fromId));
  const idsByGroup = groupBy(unique([...kept.map(({ id }) => id), ...merges.flat()]), groupOf);

  return [...groupBy(kept, ({ id }) => groupOf(id))].flatMap(([group, members]) => {
    const winners = members.filter(({ conflictOf }) => !conflictOf);
    const lead = winners.find(({ id }) => !mergedAway.has(id)) ?? winners[0];
    if (!lead) return [];
    const bodies = members.map(({ body }) => body);
    return { id: lead.id, recordIds: idsByGroup.get(group) ?? [], body: lead.body, bodies };
  });
}
