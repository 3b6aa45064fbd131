import type { Quad, Size } from '../../../types/geometry';
import { mean, ramp, spread } from '../../../utils/numbers';
import { type Colour, medianColour, tintGap } from '../colour';
import { pointsWithin } from '../homography';
import { pointAlong, type Side, sidesOf } from '../quad';
import { type Scene, surfaceAt } from '../scene';

/** The share of a side, at each end, that a card's rounded corner may take. */
export const CORNER_SHARE = 0.05;
/** Pixels from a side at which the colours on either hand are compared. */
export const MARGIN = 5;
export const SIDE_SAMPLES = spread(16, CORNER_SHARE, 1 - CORNER_SHARE);
const PAPER_SAMPLES_A_SIDE = 7;

/** Light counts for less than tint in telling paper from table, since shadows change it. */
const LIGHT_WEIGHT = 0.25;
const SAME_COLOUR = 0.03;
const OTHER_COLOUR = 0.25;
const FAINT_STEP = 0.02;
const CLEAR_STEP = 0.15;

export function paperColour(scene: Scene, quad: Quad): Colour {
  return medianColour(
    pointsWithin(quad, PAPER_SAMPLES_A_SIDE).map((point) => surfaceAt(scene, point)),
  );
}

/** The colours along a side, `inset` pixels inside it. */
export function coloursAlong(scene: Scene, side: Side, inset: number): Colour[] {
  return SIDE_SAMPLES.map((share) => surfaceAt(scene, pointAlong(side, share, inset)));
}

export function surroundOf(scene: Scene, quad: Quad): Colour[] {
  return sidesOf(quad).flatMap((side) => coloursAlong(scene, side, -2 * MARGIN));
}

/** 1 when a colour could be the same paper, down to 0 when it could not. */
export function likeness(colour: Colour, paper: Colour): number {
  return ramp(
    tintGap(colour, paper) + LIGHT_WEIGHT * Math.abs(colour.light - paper.light),
    OTHER_COLOUR,
    SAME_COLOUR,
  );
}

/** How clearly the colour changes across a side, 0 to 1. A printed rule has no such step. */
export function stepAcross(scene: Scene, side: Side): number {
  const outside = coloursAlong(scene, side, -MARGIN);
  const steps = coloursAlong(scene, side, MARGIN).map((inner, index) => {
    const outer = outside[index]!;
    return Math.abs(inner.light - outer.light) + 2 * tintGap(inner, outer);
  });
  return mean(steps.map((step) => ramp(step, FAINT_STEP, CLEAR_STEP)));
}

export function isOnBorder({ width, height }: Size, side: Side): boolean {
  const { x, y } = pointAlong(side, 0.5);
  return Math.min(x, y, width - x, height - y) < 1;
}
