import { unique } from './collections';

/**
 * One word of a query. Plain Latin letters must start a word. Anything else may sit anywhere and
 * run across spaces, since numbers are grouped in many ways and some scripts use no spaces.
 */
export interface Term {
  text: string;
  isLoose: boolean;
  /** As a search key spells it. */
  needle: string;
}

const NOT_PLAIN = /[^a-z]/;
const NOT_WORDLIKE = /[^\p{L}\p{M}\p{N}]+/gu;

/** Without case or Latin accents. The vowel signs of Indian scripts are kept. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const squash = (folded: string) =>
  NOT_PLAIN.test(folded) ? folded.replace(NOT_WORDLIKE, '') : folded;

export const plainWords = (folded: string): string[] => folded.match(/[a-z]+/g) ?? [];

const capitalise = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

export function termsOf(query: string): Term[] {
  const texts = fold(query)
    .split(/\s+/)
    .flatMap((piece) => (NOT_PLAIN.test(squash(piece)) ? squash(piece) : plainWords(piece)));
  return unique(texts).map((text) => {
    const isLoose = NOT_PLAIN.test(text);
    return { text, isLoose, needle: isLoose ? text : capitalise(text) };
  });
}

/**
 * A text boiled down for searching: each plain word once, with a capital to mark its start. Then
 * each number or foreign word, run together with its neighbours so that "MH 12 UX 4827" holds
 * "mh12ux4827".
 */
export function searchKeyOf(text: string): string {
  const folded = fold(text);
  const pieces = folded.split(/\s+/).map(squash).filter(Boolean);
  const isLoose = pieces.map((piece) => NOT_PLAIN.test(piece));
  const runs = pieces.map((piece, index) => {
    if (isLoose[index] || isLoose[index + 1]) return piece;
    return isLoose[index - 1] ? `${piece} ` : '';
  });
  const words = unique(plainWords(folded)).map(capitalise);
  return [words.join(''), ...unique(runs.join('').split(' '))].join(' ');
}

export const holds = (searchKey: string, { needle }: Term) => searchKey.includes(needle);
