import { nameWords } from '../../reading/personNames';
import type { PilePerson } from '../../types/filing';
import type { Person } from '../../types/library';
import { groupBy } from '../../utils/collections';
import { fullWords, mostAlike } from './likeness';

interface Named {
  draftId: string;
  name: string;
  isDoubtful?: boolean;
}

interface Group extends PilePerson {
  knownNames: string[];
}

/**
 * Fullest first, so that initials have somebody to fit. Among equals, the one that ends in the
 * household's commonest last word comes first, since that one has its surname last.
 */
function inMatchingOrder(papers: Named[]): [string, Named[]][] {
  const byLastWord = groupBy(papers, ({ name }) => nameWords(name).at(-1));
  const surnameVotes = (name: string) => byLastWord.get(nameWords(name).at(-1))?.length ?? 0;
  return [...groupBy(papers, ({ name }) => name)].sort(
    ([one, mine], [other, theirs]) =>
      fullWords(other).length - fullWords(one).length ||
      surnameVotes(other) - surnameVotes(one) ||
      theirs.length - mine.length ||
      (one < other ? -1 : 1),
  );
}

/** `null` when the name could be any of several people, which only its own Review can settle. */
function groupFor(name: string, groups: Group[]): Group | null | undefined {
  const alike = mostAlike(name, groups, (group) => [...group.knownNames, ...group.spellings]);
  // A slip in the surname is a misreading. One in the given name is as likely a sibling.
  const [givenName = ''] = nameWords(name);
  const holders = alike?.holders.filter(
    (group) =>
      alike.likeness !== 'close' ||
      (givenName.length > 1 && nameWords(group.name)[0] === givenName),
  );
  return holders && holders.length > 1 ? null : holders?.[0];
}

/** Works out who a pile's papers belong to, the same in whatever order they came. */
export function findPilePeople(papers: Named[], people: Person[]): PilePerson[] {
  const groups = people.map(({ id, displayName, nameVariants }): Group => ({
    name: displayName,
    personId: id,
    knownNames: nameVariants,
    spellings: [],
    draftIds: [],
  }));

  for (const [name, named] of inMatchingOrder(papers)) {
    const draftIds = named.map(({ draftId }) => draftId);
    const group = groupFor(name, groups);
    // A name that was only ever read with doubt may not be a holder's at all.
    if (group === undefined && named.some(({ isDoubtful }) => !isDoubtful)) {
      groups.push({ name, personId: null, knownNames: [], spellings: [name], draftIds });
    }
    group?.spellings.push(name);
    group?.draftIds.push(...draftIds);
  }

  return groups
    .filter(({ draftIds }) => draftIds.length > 0)
    .sort((one, other) => other.draftIds.length - one.draftIds.length)
    .map(({ knownNames, ...person }) => ({ ...person, name: person.spellings[0] ?? person.name }));
}
