import type { Quad, Size } from '../../../types/geometry';
import type { Colour } from '../colour';
import { invert, project, squareToQuad } from '../homography';
import { shareOf } from '../numbers';
import { depthInside, inPixels, WHOLE_IMAGE } from '../quad';
import type { Scene } from '../scene';
import { likeness, MARGIN, paperColour, surroundOf } from './margins';
import type { Mark } from './print';

/** Shares of all the print in the image. Ink gets more room than text: it may be a table's grain. */
const MOST_LEFT_OUT = { onOtherPapers: 0.3, ofText: 0.01, ofInk: 0.06 };
const PAPER_LIKENESS = 0.7;
const MOST_PAPER_AROUND = 0.4;
/** The slope against a quad's sides past which a line of text was not printed square to them. */
const ASKEW = 0.06;
const BACKDROP = { askew: 0.7, runningOff: 0.2 };

/** Whether print outside the quad may be more of the same document. */
export function leavesOutPrint(quad: Quad, scene: Scene, marks: Mark[]): boolean {
  const paper = paperColour(scene, quad);
  const couldBePaper = (colour: Colour) =>
    colour.light > paper.light || likeness(colour, paper) > PAPER_LIKENESS;
  const leftOut = marks.filter(
    ({ point, ground }) => depthInside(quad, point) < -MARGIN && couldBePaper(ground),
  );
  if (leftOut.length === 0 || isBackdrop(leftOut, marks, quad, scene)) return false;

  const share = leftOut.length / marks.length;
  // With table all around the quad, what lies beyond is clutter unless there is a lot of it.
  if (shareOf(surroundOf(scene, quad), couldBePaper) < MOST_PAPER_AROUND)
    return share > MOST_LEFT_OUT.onOtherPapers;
  return share > (marks.some(({ line }) => line) ? MOST_LEFT_OUT.ofText : MOST_LEFT_OUT.ofInk);
}

/** A newspaper under a card: its lines slant against the card's own and run out of the shot. */
function isBackdrop(leftOut: Mark[], marks: Mark[], quad: Quad, image: Size): boolean {
  const toPage = invert(squareToQuad(quad));
  const frame = inPixels(WHOLE_IMAGE, image);
  const runsOff = ({ line }: Mark) => !!line?.some((end) => depthInside(frame, end) < MARGIN);
  const isAskew = ({ line }: Mark) => {
    if (!line) return false;
    const [from, to] = [project(toPage, line[0]), project(toPage, line[1])];
    const runs = [Math.abs(to.x - from.x), Math.abs(to.y - from.y)];
    return Math.min(...runs) > ASKEW * Math.max(...runs);
  };
  const held = marks.filter(({ point }) => depthInside(quad, point) > 0);
  return (
    shareOf(leftOut, runsOff) > BACKDROP.runningOff &&
    shareOf(leftOut, isAskew) > BACKDROP.askew &&
    shareOf(held, (mark) => !isAskew(mark)) > BACKDROP.askew
  );
}
