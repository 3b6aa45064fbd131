import { useMemo } from 'react';

import type { DatedDocument } from '../types/reminders';
import { deadlinesOf, groupByUrgency } from '../utils/deadlines';
import { idsOf } from '../utils/documentLists';
import { useFeedback } from './useFeedback';
import { useLibrary } from './useLibrary';
import { useServices } from './useServices';
import { useShare } from './useShare';
import { useStoreValue } from './useStoreValue';
import { useToday } from './useToday';

/** The expiry dates outside locked drawers, the earliest first. */
export function useDeadlines() {
  const library = useLibrary();
  const today = useToday();
  const mutedIds = useStoreValue(useServices().reminders.muted);

  return useMemo(() => {
    const all = deadlinesOf(library);
    const watched = all.filter(({ id }) => !mutedIds.has(id));
    return {
      groups: groupByUrgency(watched, today),
      upcoming: watched.filter(({ expiryDate }) => expiryDate >= today),
      muted: all.filter(({ id }) => mutedIds.has(id)),
    };
  }, [library, mutedIds, today]);
}

export function useReminders() {
  const { reminders } = useServices();
  const { attempt } = useFeedback();
  const { shareFile } = useShare();

  return {
    reminderOf: useStoreValue(reminders.reminderOf),
    setMuted: ({ id }: DatedDocument, isMuted: boolean) =>
      attempt(() => reminders.setMuted(id, isMuted)),
    addToCalendar: (documents: DatedDocument[]) =>
      attempt(async () => shareFile(await reminders.calendarFile(idsOf(documents)))),
  };
}
