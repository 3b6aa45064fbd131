import { distance } from 'fastest-levenshtein';

import { nameWords } from '../../reading/personNames';
import { personKey } from '../library/household';

const MAX_EDITS = 2;

/**
 * `same` differs only in case, titles or word order. `fits` is by initials or a dropped middle
 * name. `close` is a letter or two apart, as a misreading is, and as siblings often are.
 */
const LIKENESSES = ['same', 'fits', 'close'] as const;
export type Likeness = (typeof LIKENESSES)[number];

export const fullWords = (name: string) => nameWords(name).filter((word) => word.length > 1);

/** Given name first: as printed, and supposing that the surname was printed first. */
const orders = (words: string[]) => [words, [...words.slice(1), ...words.slice(0, 1)]];

const agree = (one = '', other = '') =>
  one === other || (Math.min(one.length, other.length) === 1 && one[0] === other[0]);

/** Anchored at both ends, since a father's given name is often his child's middle name. */
function abridges(short: string[], long: string[]): boolean {
  if (!agree(short[0], long[0]) || !agree(short.at(-1), long.at(-1))) return false;
  const middles = short.slice(1, -1);
  for (const word of long.slice(1, -1))
    if (middles.length > 0 && agree(middles[0], word)) middles.shift();
  return middles.length === 0;
}

function fit(one: string[], other: string[]): Likeness | null {
  const [short, long] = one.length <= other.length ? [one, other] : [other, one];
  if (!short.some((word) => word.length > 1 && long.includes(word))) return null;
  if (short.length === 1) return short[0] === long.find((word) => word.length > 1) ? 'fits' : null;

  const fitsLong = (words: string[]) => orders(long).some((whole) => abridges(words, whole));
  if (fitsLong(short)) return 'fits';
  if (!orders(short).some(fitsLong)) return null;
  // Turned round, "Gopal Joshi" abridges "Joshi Anil Gopal", who is more likely his son.
  return short.length === long.length ? 'fits' : 'close';
}

const isClose = (one: string[], other: string[]) =>
  orders(one).some((mine) =>
    orders(other).some((theirs) => distance(mine.join(''), theirs.join('')) <= MAX_EDITS),
  );

export function likenessOf(name: string, other: string): Likeness | null {
  const [mine, theirs] = [nameWords(name), nameWords(other)];
  if (mine.length === 0 || theirs.length === 0) return null;
  if (personKey(name) === personKey(other)) return 'same';
  return fit(mine, theirs) ?? (isClose(mine, theirs) ? 'close' : null);
}

/** Those whose names are most like the given one, and how like. */
export function mostAlike<Holder>(
  name: string,
  holders: Holder[],
  namesOf: (holder: Holder) => string[],
): { likeness: Likeness; holders: Holder[] } | null {
  const found = holders.map((holder) => {
    const names = namesOf(holder);
    // "M V Rao" fits "Meera Rao", but not once she is known to be Meera Anil Rao.
    const hasFuller = (each: string) =>
      names.some((other) => other.length > each.length && likenessOf(each, other) === 'fits');
    return names.map((each) => {
      const likeness = likenessOf(name, each);
      return likeness === 'fits' && hasFuller(each) ? null : likeness;
    });
  });
  for (const likeness of LIKENESSES) {
    const alike = holders.filter((_, index) => found[index]?.includes(likeness));
    if (alike.length > 0) return { likeness, holders: alike };
  }
  return null;
}
