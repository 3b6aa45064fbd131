import type { AliasBody } from '../../types/records';
import { connect } from '../../utils/connect';
import type { DrawerLocks } from './household';

/** A lock covers every id that was merged with its own, even once another device removes them. */
export function spreadLocks({ locked, revealed }: DrawerLocks, aliases: AliasBody[]): DrawerLocks {
  const merges = aliases.flatMap(({ fromId, toId }) => (toId ? [[fromId, toId] as const] : []));
  const groupOf = connect(merges);

  function spread(ids: string[]): Set<string> {
    const groups = new Set(ids.map(groupOf));
    return new Set([...ids, ...merges.flat().filter((id) => groups.has(groupOf(id)))]);
  }

  const all = spread([...locked]);
  const shut = spread([...locked].filter((id) => !revealed.has(id)));
  return { locked: all, revealed: new Set([...all].filter((id) => !shut.has(id))) };
}
