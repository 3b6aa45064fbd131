import { useCallback, useMemo, useState } from 'react';

/** Ticks in a list. `ids` is `null` until selecting starts. */
export function useSelection<Item extends { id: string }>(items: readonly Item[]) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  // What has left the list, by a filter or a lock, is no longer acted on.
  const chosen = useMemo(() => (ids ? items.filter(({ id }) => ids.has(id)) : []), [items, ids]);

  const toggle = useCallback((id: string) => {
    setIds((last) => {
      const next = new Set(last);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  return {
    ids,
    chosen,
    toggle,
    choose: (wanted: readonly Item[]) => setIds(new Set(wanted.map(({ id }) => id))),
    stop: () => setIds(null),
  };
}
