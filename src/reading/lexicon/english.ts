import commonWords from '@nkzw/safe-word-list';

import { COMMON_NAMES } from './commonNames';
import { isFormWord, wordsIn } from './formWords';

const COMMON_WORDS = new Set(commonWords);
const ENGLISH_ENDING =
  /^.{4,}(?:[st]ion|ment|ity|ness|[ae]nce|olog(?:y|ist)|[ai]ble|ical|ive|ory|[dklmnrst]ing|ated|ized|ised)$/;

function isEnglishWord(word: string): boolean {
  const forms = [
    word,
    word.replace(/(?<=...)(?:s|ing|ed|ly)$/, ''),
    word.replace(/(?<=...)(?:ing|ed)$/, 'e'),
    word.replace(/ies$/, 'y'),
  ];
  return (
    isFormWord(word) || forms.some((form) => COMMON_WORDS.has(form) || ENGLISH_ENDING.test(form))
  );
}

export const hasCommonName = (plain: string) =>
  wordsIn(plain).some((word) => COMMON_NAMES.has(word));

/** How much of a phrase is everyday English: 1 for "Wealth Goal", 0 for "Asha Rao". */
export function englishShare(plain: string): number {
  const words = wordsIn(plain);
  return hasCommonName(plain) ? 0 : words.filter(isEnglishWord).length / (words.length || 1);
}
