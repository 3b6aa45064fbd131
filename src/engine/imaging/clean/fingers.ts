import type { Size } from '../../../types/geometry';
import { type Colour, colourAt } from '../colour';
import { close, dilate, open } from '../morphology';
import { createPlane, type Plane, planeOf } from '../plane';
import type { Scene } from '../scene';
import { fillHollows } from './hollows';
import { isBare, maskOf, type Region, regionsOf } from './regions';

/** Against the paper, on the log scale. Skin of every tone has much the same hue. */
const SKIN_REDNESS = { least: 0.08, most: 0.65 };
const SKIN_YELLOWNESS_PER_REDNESS = { least: -0.3, most: 1.7 };
const SKIN_DEPTH = 0.04;
const DEEPEST_CREASE = 0.5;

/** Parts a finger from any thin strip of table along the page's edge. */
const SLIVER_RADIUS = 4;
const NAIL_RADIUS = 13;
const FRINGE = 3;
/** Shares of the page. */
const AREA = { least: 0.0005, most: 0.12 };
const LONGEST_REACH = 0.6;
/** A fingertip is round: a shape that fills its box is printed. */
const FULLEST_BOX = 0.95;

/** A mask of the bare, rounded, skin-coloured shapes that reach in over the page's edge. */
export function findFingers(scene: Scene, paper: Colour): Plane {
  const skin = planeOf(scene, (index) => Number(isSkin(colourAt(scene.surface, index), paper)));
  const shapes = regionsOf(open(skin, SLIVER_RADIUS)).filter((region) =>
    isFingerShaped(region, scene),
  );
  if (shapes.length === 0) return createPlane(scene);
  // A pale or painted nail is a hole in the skin around it.
  const withNails = regionsOf(fillHollows(close(maskOf(scene, shapes), NAIL_RADIUS)));
  const fingers = withNails.filter((region) => isBare(region, scene.ink, DEEPEST_CREASE));
  return dilate(maskOf(scene, fingers), FRINGE);
}

function isSkin(colour: Colour, paper: Colour): boolean {
  const redness = colour.redness - paper.redness;
  const yellowness = colour.yellowness - paper.yellowness;
  return (
    paper.light - colour.light > SKIN_DEPTH &&
    isWithin(redness, SKIN_REDNESS) &&
    isWithin(yellowness / redness, SKIN_YELLOWNESS_PER_REDNESS)
  );
}

function isFingerShaped({ members, border }: Region, page: Size): boolean {
  if (border.length === 0 || !isWithin(members.length / (page.width * page.height), AREA))
    return false;
  const width = new Set(members.map((index) => index % page.width)).size;
  const height = new Set(members.map((index) => Math.floor(index / page.width))).size;
  return (
    Math.max(width / page.width, height / page.height) < LONGEST_REACH &&
    members.length < FULLEST_BOX * width * height
  );
}

function isWithin(value: number, { least, most }: { least: number; most: number }): boolean {
  return value >= least && value <= most;
}
