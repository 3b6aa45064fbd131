import { sum } from '../../utils/collections';
import type { Piece } from './OcrModels';

export const textOf = (pieces: Piece[]) => pieces.map(({ text }) => text).join('');

/** The mean over all their characters. 0 for none. */
export const confidenceOf = (pieces: Piece[]) =>
  sum(pieces.map(({ text, confidence }) => text.length * confidence)) /
  (textOf(pieces).length || 1);

export const middleOf = ({ left, right }: Piece) => (left + right) / 2;

/** One word of these characters, which is only as sure as the least sure of them. */
export const joined = (characters: Piece[]): Piece => ({
  text: textOf(characters),
  left: characters[0]!.left,
  right: characters.at(-1)!.right,
  confidence: Math.min(...characters.map(({ confidence }) => confidence)),
});
