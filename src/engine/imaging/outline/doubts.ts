import type { Quad } from '../../../types/geometry';
import { mean, median, quantile, spread } from '../../../utils/numbers';
import { trueShape } from '../camera';
import { logLevel } from '../colour';
import { indexAt } from '../plane';
import { areaOf, distance, pointAlong, type Side, sidesOf } from '../quad';
import type { Edges } from './edges';
import { isOnBorder, MARGIN, SIDE_SAMPLES, stepAcross, surroundOf } from './margins';
import { sideSupport } from './rating';
import type { Scene } from '../scene';

const LARGEST_AREA = 0.93;
const LEAST_SUPPORT = { side: 0.3, meanOfFour: 0.5, meanOfThree: 0.65 };
const MOST_SKEW = 0.27;
const LEAST_STEP = 0.2;
const RULE_DEPTH = 0.25;
const SCANNER_WHITE = logLevel(238);
const SCANNER_UNEVENNESS = 0.025;
/** Opposite sides differ by more than this share in nearly any shot taken by hand. */
const LEAST_PERSPECTIVE = 0.012;

/** Whether the quad is a sheet that lies on something, and not a part of a page. */
export function looksLikePage(quad: Quad, scene: Scene, edges: Edges): boolean {
  return !(
    fillsImage(quad, scene) ||
    lacksEdges(quad, edges) ||
    trueShape(quad, scene).skew > MOST_SKEW ||
    isPrintedFrame(quad, scene) ||
    isOnScan(quad, scene)
  );
}

function fillsImage(quad: Quad, { width, height }: Scene): boolean {
  return areaOf(quad) > LARGEST_AREA * width * height;
}

function lacksEdges(quad: Quad, edges: Edges): boolean {
  const supports = sidesOf(quad)
    .filter((side) => !isOnBorder(edges, side))
    .map((side) => sideSupport(edges, side));
  const leastMean = supports.length === 4 ? LEAST_SUPPORT.meanOfFour : LEAST_SUPPORT.meanOfThree;
  return (
    supports.length < 3 || Math.min(...supports) < LEAST_SUPPORT.side || mean(supports) < leastMean
  );
}

/** A table or a certificate's border has the same paper on both sides of its lines. */
export function isPrintedFrame(quad: Quad, scene: Scene): boolean {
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

/** Pure white with no sign of a camera is a scanned or computer-made page. */
function isOnScan(quad: Quad, scene: Scene): boolean {
  const [a, b, c, d] = quad;
  const perspective = Math.max(
    Math.abs(1 - distance(a, b) / distance(d, c)),
    Math.abs(1 - distance(a, d) / distance(b, c)),
  );
  const surround = surroundOf(scene, quad).map(({ light }) => light);
  const isEvenlyLit = quantile(surround, 0.9) - quantile(surround, 0.1) < SCANNER_UNEVENNESS;
  return median(surround) > SCANNER_WHITE && (isEvenlyLit || perspective < LEAST_PERSPECTIVE);
}
