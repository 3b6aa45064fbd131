import { createStore } from 'zustand/vanilla';

import type { Choice, Draft, DraftReading } from '../../types/draft';
import type { Filing, InboxItem, PileChoice, PilePerson } from '../../types/filing';
import type { Library } from '../../types/library';
import type { WorkOptions } from '../../types/work';
import { throwIfCancelled } from '../../utils/errors';
import { memoize } from '../../utils/memoize';
import { deriveStore } from '../../utils/store';
import type { Core } from '../core';
import type { DraftReader } from '../drafts/DraftReader';
import type { DraftService } from '../drafts/draftService';
import { concernOf, isHolderUnsettled } from './concerns';
import { addPerson } from './fileDraft';
import type { FilingService } from './filingService';
import { findPilePeople } from './pilePeople';

/** Files a pile: every draft with its proposed name, people confirmed once, sure ones together. */
export function createInboxService(
  core: Core,
  drafts: DraftService,
  reader: DraftReader,
  filing: FilingService,
) {
  const library = core.library.visible;
  // Each page that is read changes one draft: the others' suggestions still hold.
  const suggestionsIn = memoize<Library, WeakMap<Draft, Filing>>(() => new WeakMap());

  function itemOf(draft: Draft, reading: DraftReading, shelves: Library): InboxItem {
    const known = suggestionsIn(shelves).get(draft);
    const suggested =
      known?.proposal === reading.proposal
        ? known
        : filing.suggest(draft, reading.proposal, shelves);
    suggestionsIn(shelves).set(draft, suggested);
    return { draft, reading, filing: suggested, concern: concernOf(draft, reading, suggested) };
  }

  // Every save changes the library, and weighing all the rest again each time is quadratic.
  const beforeSaving = createStore<Library | null>(() => null);
  const listedAgainst = deriveStore([beforeSaving, library], (before, now) => before ?? now);

  const items = deriveStore(
    [drafts.visible, reader.readings, listedAgainst],
    (all, readings, shelves) =>
      all.flatMap((draft) => {
        const reading = readings.get(draft.id);
        return reading ? itemOf(draft, reading, shelves) : [];
      }),
  );

  /** Empty until the whole pile is read, since the fullest form of a name may come last. */
  const people = deriveStore([items, listedAgainst], (all, shelves) => {
    if (all.some(({ reading }) => !reading.settled)) return [];
    const unsettled = all.filter((item) => isHolderUnsettled(item.draft, item.filing));
    const named = unsettled.map((item) => ({
      draftId: item.draft.id,
      name: item.filing.form.owner,
      isDoubtful: item.filing.doubtful.includes('owner'),
    }));
    return findPilePeople(named, shelves.people);
  });

  /** Adds the new people and gives every paper its person, in one write. `choices` goes by name. */
  const confirmPeople = (pile: PilePerson[], choices: ReadonlyMap<string, PileChoice>) =>
    core.database.write((transaction) => {
      const settled = new Map<string, Choice>();
      for (const [name, choice] of choices) {
        if (choice === 'new') settled.set(name, { id: addPerson(core, transaction, name) });
        else if (choice === 'none' || 'id' in choice) settled.set(name, choice);
      }
      const personFor = (name: string): Choice | undefined => {
        const choice = choices.get(name);
        const isAlias = typeof choice === 'object' && 'sameAs' in choice;
        return isAlias ? personFor(choice.sameAs) : settled.get(name);
      };
      for (const { name, draftIds } of pile) {
        const person = personFor(name);
        for (const id of draftIds) {
          const draft = core.drafts.get(transaction, id);
          if (draft && person)
            core.drafts.put(transaction, { ...draft, edits: { ...draft.edits, person } });
        }
      }
    });

  /** Each is weighed again at its turn: one saved before it may be its twin, or its older year. */
  async function saveEach(
    draftIds: string[],
    { signal, onProgress }: WorkOptions = {},
  ): Promise<number> {
    let saved = 0;
    for (const [done, id] of draftIds.entries()) {
      throwIfCancelled(signal);
      onProgress?.({ done, total: draftIds.length });
      const draft = core.drafts.getState().get(id);
      const reading = reader.readings.getState().get(id);
      const item = draft && reading && itemOf(draft, reading, library.getState());
      if (item?.concern !== null) continue;
      await filing.save(id, item.filing, { signal });
      saved += 1;
    }
    return saved;
  }

  function saveSure(draftIds: string[], options?: WorkOptions): Promise<number> {
    beforeSaving.setState(library.getState(), true);
    return saveEach(draftIds, options).finally(() => beforeSaving.setState(null, true));
  }

  return { items, people, confirmPeople, saveSure };
}
