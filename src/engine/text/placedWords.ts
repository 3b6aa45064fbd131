import type { Point, Quad } from '../../types/geometry';
import { mapQuad } from '../imaging/quad';

/** A word where it lies on an image, facing any way. */
export interface PlacedWord {
  text: string;
  /** Starts at the word's own top left, so its first side points the way that it reads. */
  quad: Quad;
  confidence: number;
}

/** Words in reading order. Never empty. */
export type PlacedLine = PlacedWord[];

export const moveWords = (words: PlacedWord[], move: (point: Point) => Point): PlacedWord[] =>
  words.map((word) => ({ ...word, quad: mapQuad(word.quad, move) }));

export function lineQuad(line: PlacedLine): Quad {
  const [first, last] = [line[0]!.quad, line.at(-1)!.quad];
  return [first[0], last[1], last[2], first[3]];
}

/** Degrees clockwise from left-to-right, in -180 to 180. */
export const slopeBetween = (from: Point, to: Point) =>
  (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
