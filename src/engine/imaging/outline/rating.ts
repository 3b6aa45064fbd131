import type { Quad } from '../../../types/geometry';
import { mean, ramp } from '../../../utils/numbers';
import { trueShape } from '../camera';
import { areaOf, depthInside, distance, pointAlong, type Side, sidesOf } from '../quad';
import { BORDER_SUPPORT } from './candidates';
import { type Edges, supportAlong } from './edges';
import {
  coloursAlong,
  CORNER_SHARE,
  isOnBorder,
  likeness,
  MARGIN,
  paperColour,
  stepAcross,
} from './margins';
import { type Mark, marksInside } from './print';
import type { Scene } from '../scene';

/** What each sign, measured from 0 to 1, counts for or against a quad being the page. */
const WEIGHTS = {
  support: 1,
  weakestSide: 0.4,
  overrun: -0.8,
  paperInside: 0.3,
  paperOutside: -0.15,
  step: 0.1,
  lighterInside: 0.1,
  size: 0.25,
  skew: -0.4,
  central: 0.15,
  printHeld: 0.6,
};

/** Pixels past a corner in which a page's edge should have ended. */
const OVERRUN = { from: 3, to: 16 };
const CLEARLY_LIGHTER = 0.2;
const SKEW = { slight: 0.05, gross: 0.4 };
const CENTRE_DEPTH = { missed: -60, held: 20 };
/** Added to the count of marks, so that a few stray ones decide nothing. */
const STRAY_MARKS = 5;

/** The higher, the more the quad looks like a sheet or card lying in the middle of the shot. */
export function rateLook(quad: Quad, scene: Scene, edges: Edges): number {
  return rateEdges(quad, edges) + rateColours(quad, scene) + rateShape(quad, scene);
}

export function sideSupport(edges: Edges, side: Side): number {
  if (isOnBorder(edges, side)) return BORDER_SUPPORT;
  return mean(
    supportAlong(edges, [pointAlong(side, CORNER_SHARE), pointAlong(side, 1 - CORNER_SHARE)]),
  );
}

function rateEdges(quad: Quad, edges: Edges): number {
  const sides = sidesOf(quad);
  const supports = sides.map((side) => sideSupport(edges, side));
  const overruns = sides.flatMap(([from, to]) => [
    overrun(edges, [from, to]),
    overrun(edges, [to, from]),
  ]);
  return (
    WEIGHTS.support * mean(supports) +
    WEIGHTS.weakestSide * Math.min(...supports) +
    WEIGHTS.overrun * mean(overruns)
  );
}

/** Edges run on past the corners of a check in a cloth, or of a page cut short at its banner. */
function overrun(edges: Edges, side: Side): number {
  const beyond = (pixels: number) => pointAlong(side, 1 + pixels / distance(...side));
  return mean(supportAlong(edges, [beyond(OVERRUN.from), beyond(OVERRUN.to)]));
}

function rateColours(quad: Quad, scene: Scene): number {
  const paper = paperColour(scene, quad);
  const ratings = sidesOf(quad).map((side) => {
    const inside = coloursAlong(scene, side, MARGIN);
    const outside = coloursAlong(scene, side, -MARGIN);
    const rises = inside.map(({ light }, index) =>
      ramp(light - outside[index]!.light, -CLEARLY_LIGHTER, CLEARLY_LIGHTER),
    );
    return (
      WEIGHTS.paperInside * mean(inside.map((colour) => likeness(colour, paper))) +
      WEIGHTS.paperOutside * mean(outside.map((colour) => likeness(colour, paper))) +
      WEIGHTS.step * stepAcross(scene, side) +
      WEIGHTS.lighterInside * mean(rises)
    );
  });
  return mean(ratings);
}

function rateShape(quad: Quad, scene: Scene): number {
  const centreDepth = depthInside(quad, { x: scene.width / 2, y: scene.height / 2 });
  return (
    WEIGHTS.size * Math.sqrt(areaOf(quad) / (scene.width * scene.height)) +
    WEIGHTS.skew * ramp(trueShape(quad, scene).skew, SKEW.slight, SKEW.gross) +
    WEIGHTS.central * ramp(centreDepth, CENTRE_DEPTH.missed, CENTRE_DEPTH.held)
  );
}

/** What the print inside a quad adds to its look. */
export function ratePrint(quad: Quad, marks: Mark[]): number {
  return (WEIGHTS.printHeld * marksInside(quad, marks).length) / (marks.length + STRAY_MARKS);
}
