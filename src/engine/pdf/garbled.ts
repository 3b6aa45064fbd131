const MOST_ODD_WORDS = 0.3;
const FEWEST_WORDS_TO_JUDGE_SPELLING = 12;
/** European languages and romanised Indian names have 0.33 or more. Shifted alphabets have less. */
const FEWEST_VOWELS = 0.26;

/** Unknown characters, accents in a row, or symbols in the middle of a word. */
const ODD_WORD = /\ufffd.*\ufffd|[\u00a1-\u00ff]{3}|\p{L}[#$%^~`{}[\]\\|]+[\p{L}\d]/u;

/** Whether a text layer is the nonsense that a font with a missing or wrong character map gives. */
export function isGarbled(words: string[]): boolean {
  const long = words.filter((word) => word.length >= 3);
  if (long.filter((word) => ODD_WORD.test(word)).length > MOST_ODD_WORDS * long.length) return true;

  const spelt = [...new Set(long.join(' ').match(/[a-z]{4,}/gi))];
  if (spelt.length < FEWEST_WORDS_TO_JUDGE_SPELLING) return false;
  const letters = spelt.join('');
  return letters.replace(/[^aeiouy]/gi, '').length < FEWEST_VOWELS * letters.length;
}
