import type { Point, Quad } from '../../../types/geometry';
import { mean, shareOf } from '../../../utils/numbers';
import { medianColour } from '../colour';
import { pointsWithin } from '../homography';
import { indexAt } from '../plane';
import { depthInside, distance, insetFrom, pointAlong, type Side, startingAt } from '../quad';
import type { Scene } from '../scene';
import { type Edges, supportAlong } from './edges';
import { coloursAlong, likeness, MARGIN } from './margins';
import { type Mark, marksInside } from './print';
import { sideSupport } from './rating';

/** Pixels within which two quads share a corner. */
const SHARED_CORNER = 10;
const NARROWEST_STRIP = 7;
const LEAST_EVENNESS = 0.7;
const LEAST_SUPPORT = { flank: 0.4, farSide: 0.45 };
const UNBROKEN_FLANK = 0.65;
/** The rest of a flank may be a card's round corner. */
const STRAIGHT_SHARE = 0.65;
const MOST_LIKENESS = 0.35;
const LETTER_DEPTH = 0.15;
const LEAST_LETTERING = 0.02;
const STARTS = [0, 1, 2, 3];

/**
 * Takes in any lettered strip that carries on the page's sides. The edge of a dark banner
 * or of a passport's fold is often bolder than the true edge beyond it.
 */
export function widen(page: Quad, others: Quad[], scene: Scene, edges: Edges, marks: Mark[]): Quad {
  const wider = others.find((other) => {
    const strip = addedStrip(page, other);
    return strip && carriesOnPage(strip, scene, edges) && isLettered(strip, scene, marks);
  });
  return wider
    ? widen(
        wider,
        others.filter((other) => other !== wider),
        scene,
        edges,
        marks,
      )
    : page;
}

/** The part that `other` adds along one side of the page, starting with its far side. */
function addedStrip(page: Quad, other: Quad): Quad | undefined {
  for (const [a, b, c, d] of STARTS.map((start) => startingAt(page, start))) {
    for (const [farA, farB, sameC, sameD] of STARTS.map((start) => startingAt(other, start))) {
      const sharesSide = Math.max(distance(c, sameC), distance(d, sameD)) < SHARED_CORNER;
      if (sharesSide && Math.max(insetFrom(a, b, farA), insetFrom(a, b, farB)) < -NARROWEST_STRIP)
        return [farA, farB, b, a];
    }
  }
  return undefined;
}

function carriesOnPage(strip: Quad, scene: Scene, edges: Edges): boolean {
  const [farA, farB, b, a] = strip;
  if (sideSupport(edges, [farA, farB]) < LEAST_SUPPORT.farSide) return false;
  const flanks = [flankSupport(edges, a, farA), flankSupport(edges, b, farB)];
  if (Math.min(...flanks) > UNBROKEN_FLANK) return true;
  return mean(flanks) > LEAST_SUPPORT.flank && isEvenlyWide(strip) && standsOut(strip, scene);
}

function isEvenlyWide([farA, farB, b, a]: Quad): boolean {
  const widths = [distance(a, farA), distance(b, farB)];
  return Math.min(...widths) > LEAST_EVENNESS * Math.max(...widths);
}

function flankSupport(edges: Edges, from: Point, to: Point): number {
  return mean(supportAlong(edges, [from, pointAlong([from, to], STRAIGHT_SHARE)]));
}

/** A row of keys beside a card is edged and lettered too, but more of the same lies beyond it. */
function standsOut(strip: Quad, scene: Scene): boolean {
  const [farA, farB, b, a] = strip;
  const beside = (side: Side, inset: number) => medianColour(coloursAlong(scene, side, inset));
  const likenessAcross = (...side: Side) => likeness(beside(side, MARGIN), beside(side, -MARGIN));
  return (
    mean([likenessAcross(a, farA), likenessAcross(farA, farB), likenessAcross(farB, b)]) <
    MOST_LIKENESS
  );
}

function isLettered(strip: Quad, { ink }: Scene, marks: Mark[]): boolean {
  if (marks.some(({ line }) => line)) return marksInside(strip, marks).length > 0;
  const clearOfEdges = pointsWithin(strip, 24).filter((point) => depthInside(strip, point) > 3);
  return (
    shareOf(clearOfEdges, ({ x, y }) => ink.values[indexAt(ink, x, y)]! > LETTER_DEPTH) >
    LEAST_LETTERING
  );
}
