import type { Box } from '../../types/geometry';
import { boundsOf, centreOf, contains, WHOLE_PAGE } from '../../utils/boxes';
import type { PlacedWord } from '../text/placedWords';
import type { Artwork } from './artwork';
import { isGarbled } from './garbled';
import { UNKNOWN_CHARACTER } from './textLayer';

/** Shares of the page. An ID card on A4 covers 0.07, and a letterhead strip about as much. */
const SMALLEST_PICTURE = 0.002;
const LEAST_PICTURE_AREA = 0.02;
/** About a line of outlined letters. A logo has fewer. */
const LEAST_OUTLINE_SEGMENTS = 400;
/** Words to a whole page. A picture under this many is a backdrop, or a scan already read. */
const WORDS_ON_A_READ_PAGE = 60;

export interface ReadingPlan {
  /** The part of the text layer that can be believed. */
  words: PlacedWord[];
  /** The part of the page, in fractions, that OCR must look at too. */
  unread: Box | null;
}

export function planReading(layer: PlacedWord[], artwork: Artwork[]): ReadingPlan {
  const shown = layer.filter(({ quad }) => contains(WHOLE_PAGE, centreOf(boundsOf(quad))));
  if (shown.length === 0 || isGarbled(shown.map(({ text }) => text))) {
    return { words: [], unread: WHOLE_PAGE };
  }
  const words = shown
    .map((word) => ({ ...word, text: word.text.replaceAll(UNKNOWN_CHARACTER, '') }))
    .filter(({ text }) => text !== '');
  const corners = [...unreadPictures(artwork, words), ...outlinedText(artwork, words)]
    .flatMap(({ quad }) => quad)
    .map(({ x, y }) => ({ x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) }));
  const unread = corners.length > 0 ? boundsOf(corners) : null;
  return { words, unread: unread && areaOf(unread) >= SMALLEST_PICTURE ? unread : null };
}

const areaOf = ({ width, height }: Box) => width * height;

function unreadPictures(artwork: Artwork[], words: PlacedWord[]): Artwork[] {
  const centres = words.map(({ quad }) => centreOf(boundsOf(quad)));
  const pictures = artwork.filter(({ quad, segments }) => {
    const box = boundsOf(quad);
    if (segments > 0 || areaOf(box) < SMALLEST_PICTURE) return false;
    // Distinct words, because a watermark repeats a few all over the page.
    const over = new Set(
      words.filter((_, at) => contains(box, centres[at]!)).map(({ text }) => text),
    );
    return over.size < WORDS_ON_A_READ_PAGE * Math.min(1, areaOf(box));
  });
  const area = pictures.reduce((sum, { quad }) => sum + areaOf(boundsOf(quad)), 0);
  return area >= LEAST_PICTURE_AREA ? pictures : [];
}

function outlinedText(artwork: Artwork[], words: PlacedWord[]): Artwork[] {
  const shapes = artwork.filter(({ segments }) => segments > 0);
  const segments = shapes.reduce((sum, shape) => sum + shape.segments, 0);
  return words.length < WORDS_ON_A_READ_PAGE && segments >= LEAST_OUTLINE_SEGMENTS ? shapes : [];
}
