import { distance } from 'fastest-levenshtein';

import { foldAccents, wordSet } from '../letters';
import { MONTHS } from '../lexicon/calendarWords';
import { FORM_WORDS, isFormWord, JOINING_WORDS, ORGANISATION_WORDS } from '../lexicon/formWords';

const PLAIN_FORMS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '`': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '‐': '-',
  '−': '-',
  '\\': 'l',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 's',
  ı: 'i',
  æ: 'a',
  þ: 't',
  ð: 'd',
};

const VOCABULARY = [
  ...new Set([
    ...JOINING_WORDS,
    ...FORM_WORDS,
    ...ORGANISATION_WORDS,
    ...MONTHS.flatMap((names) => names.split('|').slice(0, 2)),
  ]),
];

/** Words that decide a kind or a value, so they are worth finding with a letter wrong. */
const KEY_WORDS = wordSet(`
  aadhaar account address aufenthaltstitel certificate commencement conduire department driving
  election expiration expires expiry fuhrerschein government identity immatriculation insurance
  invoice licence license midnight nationality nominee number passport period permanent
  personalausweis policy policyholder premium previous receipt registration republic residence
  resident rijbewijs schedule statement surname through university until valid validity vehicle
  verblijfstitel
`);
/** Real words and names that look like a slip of another. */
const NEAR_MISSES = wordSet(`
  antil certificat drawing electron expire expired halid horne khalid licenced licencee licencia
  licensed lumber nationalite nummer passeport police polity precious president republica republik
  selection thorough though universite vahid vajid valida valide validite valido walid
`);

/** The same for letters that OCR takes for each other. */
const shapeOf = (word: string) =>
  word
    .replace(/rn/g, 'm')
    .replace(/[l1|!]/g, 'i')
    .replace(/0/g, 'o')
    .replace(/5/g, 's')
    .replace(/c/g, 'e');

const WORDS_BY_SHAPE = new Map(VOCABULARY.map((word) => [shapeOf(word), word]));

function mendWord(word: string): string {
  if (/^\d+$/.test(word) || isFormWord(word) || NEAR_MISSES.has(word)) return word;
  if (/^(?=.*\d)[\doil|]+$/.test(word)) return word.replace(/o/g, '0').replace(/[il|]/g, '1');
  const lookalike = word.length > 3 || /\d/.test(word) ? WORDS_BY_SHAPE.get(shapeOf(word)) : null;
  if (lookalike) return lookalike;
  if (word.length < 5 || /\d$/.test(word)) return word;
  const slips = word.length > 11 ? 2 : 1;
  return (
    [...KEY_WORDS].find(
      (key) => Math.abs(key.length - word.length) <= slips && distance(key, word) <= slips,
    ) ?? word
  );
}

function plainCharacter(character: string): string {
  const lower = foldAccents(character).toLowerCase().charAt(0) || ' ';
  return PLAIN_FORMS[lower] ?? lower;
}

/**
 * A word as printed, and as wordings match it: lower case, no accents, OCR slips mended.
 * Spaces pad the two to one length, so that an offset means the same in both.
 */
export function spell(printed: string): { text: string; plain: string } {
  const folded = printed.replace(/[^a-z\d]/g, plainCharacter).replace(/'s(?![a-z])/g, '  ');
  let text = '';
  let plain = '';
  for (const { 0: piece, index } of folded.matchAll(/[a-z\d]+(?:[|!][a-z\d]+)*|[^a-z\d]+/g)) {
    const mended = /^[a-z\d]/.test(piece) ? mendWord(piece) : piece;
    text += printed.slice(index, index + piece.length).padEnd(mended.length);
    plain += mended.padEnd(piece.length);
  }
  return { text, plain };
}
