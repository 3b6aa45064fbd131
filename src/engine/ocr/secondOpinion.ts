import { foldAccents } from '../../reading/letters';
import { isDevanagari } from './devanagari';
import type { Grey } from './grey';
import { isMachineLine, readMachineLine } from './machineLine';
import type { OcrModels, Piece, ReadStrip } from './OcrModels';
import { confidenceOf, textOf } from './pieces';
import { readColumns, splitWords } from './spellOut';

/** Tesseract's confidence under which each kind of word is read again. Codes always are. */
const SURE = { number: 0.88, name: 0.88, word: 0.8, prose: 0.5 };
const WORDS_IN_PROSE = 10;
const CODE = /^(?=.{5}).*([a-z]\d|\d[a-z])/i;
/** PP-OCR's mean confidence under which its reading is set aside. */
const SURE_SECOND_READING = 0.8;
/** Columns of strip on one page, at about 3,000 a second. Numbers go on after words have stopped. */
const ALLOWANCE = { words: 7000, numbers: 10_000 };
const NARROWEST_STRETCH = 8;

/** Neighbouring words that are all doubtful or all sure, and the columns that they own. */
interface Stretch {
  words: Piece[];
  doubtful: boolean;
  from: number;
  to: number;
}

/** For one page: has PP-OCR, which is five times slower, read what Tesseract was unsure of. */
export function createSecondOpinion(models: OcrModels) {
  let spent = 0;
  let previous: Promise<unknown> = Promise.resolve();

  function affords({ words, from, to }: Stretch): boolean {
    const text = textOf(words);
    const allowance = /\d\d/.test(text) ? ALLOWANCE.numbers : ALLOWANCE.words;
    const isScrap = /^\W+$/.test(text) || to - from < NARROWEST_STRETCH;
    if (isScrap || spent + to - from > allowance) return false;
    spent += to - from;
    return true;
  }

  /** `null` for a machine line, which is always read again, in its own way. */
  function plan({ strip, words }: ReadStrip): Stretch[] | null {
    if (isMachineLine({ strip, words })) return null;
    return stretchesOf(words, strip.width).map((part) => ({
      ...part,
      doubtful: part.doubtful && affords(part),
    }));
  }

  return async <Reading extends ReadStrip>(reading: Promise<Reading>): Promise<Reading> => {
    // The allowance is spent in the order of asking, so that no result depends on timing.
    const planned = Promise.all([reading, previous]).then(([first]) => plan(first));
    previous = planned;
    const [first, stretches] = await Promise.all([reading, planned]);
    const { strip } = first;
    if (!stretches) return { ...first, words: await readMachineLine(strip, models) };
    const parts = stretches.map(async ({ words, doubtful, from, to }) =>
      doubtful ? settle(words, await readColumns(strip, from, to, models), strip) : words,
    );
    return { ...first, words: (await Promise.all(parts)).flat() };
  };
}

function isDoubtful(word: Piece, line: Piece[]): boolean {
  const { text, confidence } = word;
  if (isDevanagari(word)) return false;
  if (/\d/.test(text)) return CODE.test(text) || confidence < SURE.number;
  if (line.length >= WORDS_IN_PROSE) return confidence < SURE.prose;
  return confidence < (/^[A-Z]\w\w/.test(text) ? SURE.name : SURE.word);
}

function stretchesOf(words: Piece[], width: number): Stretch[] {
  if (confidenceOf(words) < SURE.prose && !words.some(isDevanagari)) {
    return [{ words, doubtful: true, from: 0, to: width }];
  }
  const stretches: Stretch[] = [];
  for (const word of words) {
    const doubtful = isDoubtful(word, words);
    const last = stretches.at(-1);
    if (last?.doubtful === doubtful) {
      last.words.push(word);
      continue;
    }
    // Tesseract can overstate where a word ends, but seldom where it starts.
    const gapStart = Math.min(last?.words.at(-1)?.right ?? 0, word.left - 4);
    if (last) last.to = Math.round((gapStart + word.left) / 2);
    stretches.push({ words: [word], doubtful, from: last?.to ?? 0, to: width });
  }
  return stretches;
}

function settle(first: Piece[], characters: Piece[], strip: Grey): Piece[] {
  if (confidenceOf(characters) < SURE_SECOND_READING) return first;
  const second = splitWords(characters, first, strip).map((word) => {
    // Two readers that agree are surer than either.
    const same = first.find(({ text }) => agree(text, word.text));
    return same ? { ...same, confidence: 1 - (1 - same.confidence) * (1 - word.confidence) } : word;
  });
  return confidenceOf(second) >= confidenceOf(first) ? second : first;
}

/** PP-OCR misses accents, thin marks inside a word, and capitals shaped like small letters. */
function agree(tesseract: string, paddle: string): boolean {
  const plain = foldAccents(tesseract);
  const withoutThinMarks = plain.replace(/([a-z])[/'’](?=[a-z])/gi, '$1');
  const uncapitalised = plain.replace(/^[COSUVWXZ]/, (first) => first.toLowerCase());
  return [plain, withoutThinMarks, uncapitalised].includes(paddle);
}
