import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { InboxItem, PileChoice, PilePerson } from '../types/filing';
import { countOf } from '../utils/format';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';
import { useTask } from './useTask';

export function useInbox() {
  const { inbox, drafts, reader } = useServices();
  const { attempt, confirm, notify } = useFeedback();
  const navigation = useNavigation();
  const saving = useTask();
  const items = useStoreValue(inbox.items);
  const people = useStoreValue(inbox.people);
  const [chosen, setChosen] = useState<ReadonlyMap<string, PileChoice>>(new Map());

  const open = useCallback(
    (draftId: string) => navigation.navigate('Review', { draftId }),
    [navigation],
  );

  const choiceFor = ({ name, personId }: PilePerson): PileChoice =>
    chosen.get(name) ?? (personId ? { id: personId } : 'new');

  const idsWhere = (test: (item: InboxItem) => boolean) =>
    items.filter(test).map(({ draft }) => draft.id);
  const sureIds = idsWhere(({ concern }) => concern === null);
  const unreadIds = idsWhere(({ reading }) => !reading.settled);
  const failedIds = idsWhere(
    ({ reading }) => (reading.readProblem ?? reading.storeProblem) !== null,
  );

  return {
    items,
    people,
    saving,
    sureCount: sureIds.length,
    unreadCount: unreadIds.length,
    failedCount: failedIds.length,
    stopReading: () => reader.stop(unreadIds),
    readAgain: () => reader.retry(failedIds),
    open,

    choiceFor,
    choose: ({ name }: PilePerson, choice: PileChoice) =>
      setChosen(new Map(chosen).set(name, choice)),
    chooseForNewcomers: (choice: 'new' | 'none') => {
      const newcomers = people.filter((person) => typeof choiceFor(person) === 'string');
      setChosen(new Map([...chosen, ...newcomers.map(({ name }) => [name, choice] as const)]));
    },
    confirmPeople: () =>
      saving.run(() =>
        inbox.confirmPeople(people, new Map(people.map((each) => [each.name, choiceFor(each)]))),
      ),

    saveSure: () =>
      saving.run(async (options) => {
        notify(`Saved ${countOf(await inbox.saveSure(sureIds, options), 'document')}`);
      }),

    join: ([firstId = '', ...otherIds]: string[]) => attempt(() => drafts.join(firstId, otherIds)),

    discard: (draftIds: string[]) =>
      attempt(async () => {
        const isSure = await confirm({
          title: `Discard ${countOf(draftIds.length, 'document')}?`,
          message: 'What has not been filed does not go to the Recycle Bin.',
          confirmLabel: 'Discard',
          destructive: true,
        });
        if (isSure) await drafts.discard(draftIds);
      }),
  };
}

export type Inbox = ReturnType<typeof useInbox>;
