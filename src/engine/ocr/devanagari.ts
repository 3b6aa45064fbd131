import { INK } from './cleanStrip';
import type { Grey } from './grey';
import type { OcrModels, Piece } from './OcrModels';
import { confidenceOf, middleOf, textOf } from './pieces';

/** In strip heights: longer than the bar of any Latin letter. */
const SHORTEST_HEADLINE = 0.6;
const SURE_ENGLISH = 0.85;
const LEAST_SURE_HINDI = 0.7;
const HEADLINE_BONUS = 0.35;

export const isDevanagari = ({ text }: Piece) => /[\u0904-\u0939]/.test(text);

/** Reads a strip as English, and reads it again as Hindi only when its ink looks like Devanagari. */
export async function readBothScripts(strip: Grey, models: OcrModels): Promise<Piece[]> {
  const latin = await models.readWords(strip, 'latin');
  const sure = latin.filter(
    ({ text, confidence }) => confidence >= SURE_ENGLISH && text.length > 3,
  );
  const headlines = findHeadlines(strip).filter(
    (column) => !sure.some((word) => covers(word, column)),
  );
  if (headlines.length === 0) return latin;

  const rivalsOf = (word: Piece) => latin.filter((other) => overlap(word, other));
  const wins = (word: Piece) => {
    const bonus = headlines.some((column) => covers(word, column)) ? HEADLINE_BONUS : 0;
    return word.confidence + bonus > Math.max(LEAST_SURE_HINDI, confidenceOf(rivalsOf(word)) + 0.1);
  };
  // The Hindi model knows no Latin letters, so only its Devanagari words can be believed.
  const hindi = (await models.readWords(strip, 'devanagari')).filter(isDevanagari).filter(wins);
  // Blurred Latin print also reads as stray syllables, but never as a whole sure word.
  if (!hindi.some(({ text, confidence }) => text.length >= 3 && confidence >= LEAST_SURE_HINDI))
    return latin;
  return [
    ...hindi.map((word) => withEnglishHalf(word, rivalsOf(word))),
    ...latin.filter((word) => !hindi.some((other) => overlap(word, other))),
  ].sort((a, b) => a.left - b.left);
}

/** Cards join a label's two languages with a slash and no space: "तिथि/DOB". */
function withEnglishHalf(word: Piece, latin: Piece[]): Piece {
  const english = /\/[A-Z].+/.exec(textOf(latin))?.[0];
  return english ? { ...word, text: word.text.replace(/[/\d].*/, '') + english } : word;
}

const covers = ({ left, right }: Piece, column: number) => column >= left && column <= right;
const overlap = (a: Piece, b: Piece) => covers(a, middleOf(b)) || covers(b, middleOf(a));

/** The middles of the bars that Devanagari words hang from. */
export function findHeadlines({ data, width, height }: Grey): number[] {
  const middles: number[] = [];
  for (let y = Math.round(0.2 * height); y < 0.5 * height; y++) {
    for (let x = 0, run = 0; x <= width; x++) {
      const isInk = x < width && data[y * width + x]! < INK;
      if (!isInk && run >= SHORTEST_HEADLINE * height) middles.push(x - run / 2);
      run = isInk ? run + 1 : 0;
    }
  }
  return middles;
}
