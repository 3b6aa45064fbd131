import type { Quad } from '../../../types/geometry';
import { logLevel } from '../colour';
import { mean, median, shareOf, spread } from '../numbers';
import { indexAt } from '../plane';
import { areaOf, depthInside, distance, pointAlong, type Side, sidesOf } from '../quad';
import type { Edges } from './edges';
import {
  coloursAlong,
  isOnBorder,
  likeness,
  MARGIN,
  paperColour,
  SIDE_SAMPLES,
  stepAcross,
} from './margins';
import type { Mark } from './print';
import { sideSupport } from './rating';
import type { Scene } from '../scene';

const LARGEST_AREA = 0.93;
const LEAST_SUPPORT = { side: 0.3, mean: 0.5 };
const LEAST_STEP = 0.2;
const RULE_DEPTH = 0.25;
const SCANNER_WHITE = logLevel(238);
/** Opposite sides differ by more than this share in nearly any shot taken by hand. */
const LEAST_PERSPECTIVE = 0.012;
const MOST_PRINT_LEFT_OUT = 0.12;

/** Whether the best quad is safe to trim to. Keeping the whole image loses nothing. */
export function isBeyondDoubt(quad: Quad, scene: Scene, edges: Edges, marks: Mark[]): boolean {
  return !(
    fillsImage(quad, scene) ||
    lacksEdges(quad, edges) ||
    isPrintedFrame(quad, scene) ||
    isOnScan(quad, scene) ||
    leavesOutPrint(quad, scene, marks)
  );
}

function fillsImage(quad: Quad, { width, height }: Scene): boolean {
  return areaOf(quad) > LARGEST_AREA * width * height;
}

function lacksEdges(quad: Quad, edges: Edges): boolean {
  const supports = sidesOf(quad)
    .filter((side) => !isOnBorder(edges, side))
    .map((side) => sideSupport(edges, side));
  return (
    supports.length < 3 ||
    Math.min(...supports) < LEAST_SUPPORT.side ||
    mean(supports) < LEAST_SUPPORT.mean
  );
}

/** A table or a certificate's border has the same paper on both sides of its lines. */
function isPrintedFrame(quad: Quad, scene: Scene): boolean {
  const level = sidesOf(quad).filter((side) => stepAcross(scene, side) < LEAST_STEP);
  return level.length > 2 || level.some((side) => inkAlong(scene, side) > RULE_DEPTH);
}

function inkAlong({ ink }: Scene, side: Side): number {
  const deepestAt = (share: number) =>
    Math.max(
      ...spread(2 * MARGIN, -MARGIN, MARGIN)
        .map((inset) => pointAlong(side, share, inset))
        .map(({ x, y }) => ink.values[indexAt(ink, x, y)]!),
    );
  return median(SIDE_SAMPLES.map(deepestAt));
}

/** A true rectangle on pure white is a part of a scanned or computer-made page. */
function isOnScan(quad: Quad, scene: Scene): boolean {
  const [a, b, c, d] = quad;
  const perspective = Math.max(
    Math.abs(1 - distance(a, b) / distance(d, c)),
    Math.abs(1 - distance(a, d) / distance(b, c)),
  );
  const surround = sidesOf(quad).flatMap((side) => coloursAlong(scene, side, -2 * MARGIN));
  return (
    perspective < LEAST_PERSPECTIVE && median(surround.map(({ light }) => light)) > SCANNER_WHITE
  );
}

/** Print on paper outside the quad may be more of the document. Print on a keyboard is not. */
function leavesOutPrint(quad: Quad, scene: Scene, marks: Mark[]): boolean {
  const paper = paperColour(scene, quad);
  const isLeftOut = ({ point, ground }: Mark) =>
    depthInside(quad, point) < -MARGIN &&
    (ground.light > paper.light || likeness(ground, paper) > 0.5);
  return shareOf(marks, isLeftOut) > MOST_PRINT_LEFT_OUT;
}
