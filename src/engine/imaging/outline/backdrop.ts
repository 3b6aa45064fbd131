import type { Quad, Size } from '../../../types/geometry';
import { UNCROPPED } from '../../../utils/cropping';
import { shareOf } from '../../../utils/numbers';
import { invert, project, squareToQuad } from '../homography';
import { depthInside, inPixels } from '../quad';
import { MARGIN } from './margins';
import { type Mark, marksInside } from './print';

/** The slope against a quad's sides past which a line of text was not printed square to them. */
const ASKEW = 0.06;
const MOST_LINES = 0.7;
const SOME_LINES = 0.2;

/** Drops the print of a newspaper under a card: it slants against the card and runs out of shot. */
export function withoutBackdrop(marks: Mark[], card: Quad, image: Size): Mark[] {
  const toCard = invert(squareToQuad(card));
  const frame = inPixels(UNCROPPED, image);
  const runsOff = ({ line }: Mark) => !!line?.some((end) => depthInside(frame, end) < MARGIN);
  const isAskew = ({ line }: Mark) => {
    if (!line) return false;
    const [from, to] = [project(toCard, line[0]), project(toCard, line[1])];
    const runs = [Math.abs(to.x - from.x), Math.abs(to.y - from.y)];
    return Math.min(...runs) > ASKEW * Math.max(...runs);
  };
  const inside = marksInside(card, marks);
  const outside = marks.filter((mark) => !inside.includes(mark));
  const liesOnPrint =
    shareOf(inside, (mark) => !isAskew(mark)) > MOST_LINES &&
    shareOf(outside, isAskew) > MOST_LINES &&
    shareOf(outside, runsOff) > SOME_LINES;
  return liesOnPrint ? inside : marks;
}
