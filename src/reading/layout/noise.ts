import type { Word } from '../../types/page';
import { isFormWord, wordsIn } from '../lexicon/formWords';
import type { WordGroup } from './rows';

export const OTHER_SCRIPT = /[\u0370-\u1dff\u200b-\u200f\u2e80-\uffff]+/g;

const MAX_WORD_LENGTH = 60;
const LEGIBLE = 0.6;
/** A licence sets its field numbers and short labels tight against what follows. */
const TIGHT_LABEL = /^(?:4[abd](?=[A-Z]{2})|[LF]N(?=[A-Z]{3})|DL(?=[A-Z]\d{7}$))/;

/** The Latin part of a word. One wholly in another script stays as a blank, to give its cell its width. */
export function latinPart(word: Word): Word[] {
  const text = word.text
    .replace('™', '')
    .normalize('NFKC')
    .slice(0, MAX_WORD_LENGTH)
    .replace(OTHER_SCRIPT, '')
    .replace(/\.{3,}|_+|^[|[]|\|$|®|^[*+«»](?=\p{L})|\s+/gu, ' ')
    .replace(TIGHT_LABEL, '$& ')
    .trim();
  const { x, y, width, height } = word.box;
  const isPlaced = Number.isFinite(x + y + width + height) && width >= 0 && height > 0;
  const isKept = text !== '' || word.text.search(OTHER_SCRIPT) >= 0;
  return isPlaced && isKept ? [{ ...word, text }] : [];
}

/** What OCR makes of a logo, a signature or a script that it does not know. */
export function isNoise({ text, confidence }: Word): boolean {
  if (!/[\p{L}\d]/u.test(text)) return true;
  const looksReal = /\d{4}|\d[/.-]\d|<|^\W?(?:\p{Lu}{4,}|\p{Lu}\p{Ll}{3,})\W?$/u.test(text);
  return (
    confidence < LEGIBLE &&
    !looksReal &&
    !wordsIn(text.toLowerCase()).some((word) => word.length > 2 && isFormWord(word))
  );
}

/** The half of a bilingual label that OCR could not read. One doubtful word may be an initial. */
function withoutNoisyEdges(group: WordGroup): WordGroup {
  const noisyCount = (words: Word[]) => {
    const noise = words.slice(
      0,
      words.findIndex((word) => !isNoise(word)),
    );
    const isPlausible = noise.every(({ text }) =>
      /^(?:[^\p{Ll}]*|.|[A-Z][a-z]{1,2}\.?)$/u.test(text),
    );
    return isPlausible ? 0 : noise.length;
  };
  const { words } = group;
  return {
    ...group,
    words: words.slice(noisyCount(words), words.length - noisyCount([...words].reverse())),
  };
}

/** Drops cells of noise, and restores the colon before a value, which OCR reads as 1, + or ©. */
export function withoutNoise(row: WordGroup[]): WordGroup[] {
  return row
    .map((group) => ({ ...group, words: group.words.filter(({ text }) => text) }))
    .filter(({ words }) => !words.every(isNoise))
    .map(withoutNoisyEdges)
    .map((group, index) => {
      const [first, ...rest] = group.words;
      if (!first || index === 0 || rest.length === 0) return group;
      const isColon =
        /^[^\p{L}\d/#(₹$£€]$/u.test(first.text) ||
        (/^[123ilt]$/.test(first.text) && first.confidence < 0.8);
      return isColon ? { ...group, words: [{ ...first, text: ':' }, ...rest] } : group;
    });
}
