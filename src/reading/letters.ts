export const wordSet = (words: string) => new Set(words.trim().split(/\s+/));

const SMALL_WORDS = wordSet('of and the for in at on to with de du des der van von da di del');
const SHORT_WORDS = wordSet('st dr mt pvt ltd shri smt');
const SPOKEN_INITIALS = wordSet(`
  icici ergo aig sbi lic idfc idbi uco iit iiit iim nit aiims rto rta uk usa uae ibm aws itr mba
  bba mca bca ev xuv tuv kuv axa ii iii iv vi vii viii ix xi xii cbse icse dav bses cesc covid
  nptel niit iffco it ai ho ies ctc ppo hmo epo
`);

export const foldAccents = (text: string) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

export const singleSpaced = (text: string) => text.replace(/\s+/g, ' ').trim();

/** A code in capitals, with no spaces or punctuation. */
export const squashed = (code: string) => code.toUpperCase().replace(/[^A-Z\d]/g, '');

export const isShouted = (text: string) => text === text.toUpperCase() && /[A-Z]/.test(text);

/** "O'ROURKE-SMITH" becomes "O'Rourke-Smith", and "MARY'S" becomes "Mary's". */
export const capitalised = (word: string) =>
  word.toLowerCase().replace(/(?:^|[-./(&]|['’](?!s$))[^-./(&]/g, (start) => start.toUpperCase());

function calmWord(word: string, index: number): string {
  const letters = foldAccents(word).toLowerCase();
  if (index > 0 && SMALL_WORDS.has(letters)) return letters;
  const isInitials = !/[aeiouy]/.test(letters) && !SHORT_WORDS.has(letters);
  return isInitials || /\d/.test(word) || SPOKEN_INITIALS.has(letters) ? word : capitalised(word);
}

/** Lowers a heading printed in capitals, and keeps initials such as HDFC. */
export function calmCapitals(text: string): string {
  const isAllCapitals = isShouted(text);
  return singleSpaced(text).replace(/[A-Za-zÀ-ž\d'’]+/g, (word, index: number) =>
    isShouted(word) && (isAllCapitals || word.length > 5 || SMALL_WORDS.has(word.toLowerCase()))
      ? calmWord(word, index)
      : word,
  );
}
