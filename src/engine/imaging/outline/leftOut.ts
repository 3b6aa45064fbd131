import type { Quad } from '../../../types/geometry';
import type { Colour } from '../colour';
import { shareOf } from '../numbers';
import { depthInside } from '../quad';
import type { Scene } from '../scene';
import { likeness, MARGIN, paperColour, surroundOf } from './margins';
import type { Mark } from './print';

/** Shares of all the print in the image. Ink gets more room than text: it may be a table's grain. */
const MOST_LEFT_OUT = { onOtherPapers: 0.3, ofText: 0.01, ofInk: 0.06 };
const PAPER_LIKENESS = 0.7;
const MOST_PAPER_AROUND = 0.4;

/** Whether print outside the quad may be more of the same document. */
export function leavesOutPrint(quad: Quad, scene: Scene, marks: Mark[]): boolean {
  const paper = paperColour(scene, quad);
  const couldBePaper = (colour: Colour) =>
    colour.light > paper.light || likeness(colour, paper) > PAPER_LIKENESS;
  const leftOut = marks.filter(
    ({ point, ground }) => depthInside(quad, point) < -MARGIN && couldBePaper(ground),
  );
  if (leftOut.length === 0) return false;

  const cutThrough = leftOut.filter(({ line }) =>
    line?.some((end) => depthInside(quad, end) > 2 * MARGIN),
  );
  if (cutThrough.length / marks.length > MOST_LEFT_OUT.ofText) return true;

  const share = leftOut.length / marks.length;
  // With table all around the quad, what lies beyond is clutter unless there is a lot of it.
  if (shareOf(surroundOf(scene, quad), couldBePaper) < MOST_PAPER_AROUND)
    return share > MOST_LEFT_OUT.onOtherPapers;
  return share > (marks.some(({ line }) => line) ? MOST_LEFT_OUT.ofText : MOST_LEFT_OUT.ofInk);
}
