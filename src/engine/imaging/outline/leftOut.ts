import type { Quad } from '../../../types/geometry';
import { shareOf } from '../../../utils/numbers';
import type { Colour } from '../colour';
import { areaOf, depthInside, distance, type Side } from '../quad';
import type { Scene } from '../scene';
import { likeness, MARGIN, paperColour, surroundOf } from './margins';
import type { Mark } from './print';

/** Shares of all the print in the image. Ink gets more room than text: it may be a table's grain. */
const MOST_LEFT_OUT = { onOtherPapers: 0.3, ofText: 0.01, ofInk: 0.06 };
/** Shares of the page's size. */
const HEADING = { length: 0.35, reach: 0.15 };
const PAPER_LIKENESS = 0.7;
const MOST_PAPER_AROUND = 0.4;

/** Whether print outside the quad may be more of the same document. */
export function leavesOutPrint(quad: Quad, scene: Scene, marks: Mark[]): boolean {
  const outside = marks.filter(({ point }) => depthInside(quad, point) < -MARGIN);
  if (outside.length === 0) return false;
  const cutOff = outside.filter(({ line }) => line && belongsTo(quad, line));
  if (cutOff.length / marks.length > MOST_LEFT_OUT.ofText) return true;

  const paper = paperColour(scene, quad);
  const couldBePaper = (colour: Colour) =>
    colour.light > paper.light || likeness(colour, paper) > PAPER_LIKENESS;
  const share = outside.filter(({ ground }) => couldBePaper(ground)).length / marks.length;
  // With table all around the quad, what lies beyond is clutter unless there is a lot of it.
  if (shareOf(surroundOf(scene, quad), couldBePaper) < MOST_PAPER_AROUND)
    return share > MOST_LEFT_OUT.onOtherPapers;
  return share > (marks.some(({ line }) => line) ? MOST_LEFT_OUT.ofText : MOST_LEFT_OUT.ofInk);
}

/** A line that the outline cuts through, or a heading that runs along just outside it. */
function belongsTo(quad: Quad, line: Side): boolean {
  const depths = line.map((end) => depthInside(quad, end));
  if (Math.max(...depths) > 2 * MARGIN) return true;
  const size = Math.sqrt(areaOf(quad));
  return distance(...line) > HEADING.length * size && Math.min(...depths) > -HEADING.reach * size;
}
