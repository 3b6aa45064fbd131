import { capitalised, foldAccents, isShouted, singleSpaced } from './letters';

/** Titles that come before a name. "Kumari" after a given name is part of the name. */
export const TITLES =
  'mr|mrs|ms|miss|mx|master|mast|mstr|baby|dr|prof|shri|shree|sri|sh|smt|shrimati|srimati|sau|' +
  'ku|kum|kumari|km|thiru|thirumathi|tmt|selvi|selvan|col|lt|maj|capt|brig|cdr|adv|er|ca|rev|sir|' +
  'herrn?|frau|mme|mlle|monsieur|madame|dhr|mevr';

const LEADING_TITLES = new RegExp(`^(?:(?:${TITLES})(?:\\.? ?/ ?|\\. ?| )){1,4}(?=\\S)`, 'i');

const withoutTitles = (name: string) =>
  singleSpaced(name.replace(/\([^()]*\)/g, ' ')).replace(LEADING_TITLES, '');

/** For comparing names: lower case, no accents or titles, initials apart, in printed order. */
export function nameWords(name: string): string[] {
  return foldAccents(withoutTitles(name))
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s.,/-]+/)
    .filter(Boolean);
}

function tidyWord(word: string): string {
  const isInitials = /^[B-DF-HJ-NP-TV-XZ]{2,3}$/.test(word) && word !== 'MD';
  return isShouted(word) && !isInitials ? capitalised(word) : word;
}

/** As a person would write it: "MR NITIN M RANADE" becomes "Nitin M Ranade". */
export function tidyName(name: string): string {
  const spaced = withoutTitles(name).replace(/,/g, ' ').replace(/\./g, '. ');
  return singleSpaced(spaced).split(' ').map(tidyWord).join(' ');
}
