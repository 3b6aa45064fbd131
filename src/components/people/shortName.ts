import { tidyName } from '../../reading/personNames';
import type { Person } from '../../types/library';

/** The first word that is neither a title nor an initial. */
const givenNameOf = ({ displayName }: Person) =>
  tidyName(displayName)
    .split(' ')
    .find((word) => !/^.\.?$/.test(word)) ?? displayName;

/** What the family calls someone: the given name, unless two of them share it. */
export function shortName(person: Person, family: Person[]): string {
  const given = givenNameOf(person);
  const isShared = family.some((other) => other !== person && givenNameOf(other) === given);
  return isShared ? person.displayName : given;
}
