import { singleSpaced } from '../../reading/letters';
import type { Person } from '../../types/library';
import { unique } from '../../utils/collections';
import type { Core } from '../core';
import { personKey } from './household';
import { createMergedEdits } from './mergedEdits';
import { nameProblem, refuse } from './nameRules';

export function createPersonService(core: Core) {
  const { database, records, library, crypto, clock } = core;
  const edits = createMergedEdits(core, 'person');

  function requireOpen(personId: string): Person {
    const person = library.visible.getState().person(personId);
    if (!person) throw new Error('This person has been removed.');
    if (person.concealed) throw new Error(`Unlock ${person.displayName}’s drawer first.`);
    return person;
  }

  /** People with one name show as one, so taking a name would be a merge that nobody asked for. */
  function takenProblem(name: string, personId = ''): string | null {
    const isSame = ({ displayName }: { displayName: string }) =>
      personKey(displayName) === personKey(name);
    const holder = library.visible
      .getState()
      .people.find(
        (each) => !each.recordIds.includes(personId) && edits.bodiesOf(each).some(isSame),
      );
    if (!holder) return null;
    return isSame(holder)
      ? `${holder.displayName} already has a drawer. Use a different name, or merge the two.`
      : `That is an earlier name of ${holder.displayName}. Add a surname or an initial.`;
  }

  /** Not the names that their papers print: a misfiled paper must take its name along when moved. */
  const givenNames = (...people: Person[]) =>
    unique(
      people
        .flatMap(edits.bodiesOf)
        .flatMap(({ displayName, nameVariants }) => [displayName, ...nameVariants]),
    );

  const checkName = (name: string, personId?: string) =>
    nameProblem(name) ?? takenProblem(name, personId);

  return {
    /** Why a new person, or the given one, cannot have that name. */
    checkName,

    add: (name: string) =>
      database.write((transaction) => {
        refuse(checkName(name));
        const id = crypto.newId();
        const body = { displayName: singleSpaced(name), nameVariants: [], createdAt: clock.now() };
        records.save(transaction, 'person', id, body);
        return id;
      }),

    /** The old name stays a variant, so papers that print it still find their drawer. */
    rename: (personId: string, name: string) =>
      database.write((transaction) => {
        const person = requireOpen(personId);
        refuse(checkName(name, personId));
        const nameVariants = givenNames(person);
        edits.change(transaction, person, { displayName: singleSpaced(name), nameVariants });
      }),

    /** A lock on either drawer covers the merged one, since it is kept by record id. */
    merge: (fromId: string, intoId: string) =>
      database.write((transaction) => {
        const [from, into] = [requireOpen(fromId), requireOpen(intoId)];
        if (from === into) return;
        const nameVariants = givenNames(into, from);
        edits.merge(transaction, from, into, { nameVariants });
      }),

    /** Their documents stay, in no drawer. */
    remove: (personId: string) =>
      database.write((transaction) => {
        const person = requireOpen(personId);
        if (person.locked) {
          throw new Error(`Turn off the lock on ${person.displayName}’s drawer first.`);
        }
        edits.remove(transaction, person);
      }),
  };
}
