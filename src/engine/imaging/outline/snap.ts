import type { Quad } from '../../../types/geometry';
import { spread } from '../../../utils/numbers';
import { indexAt } from '../plane';
import { crossing, distance, pointAlong, type Side, sidesOf } from '../quad';
import type { Edges } from './edges';
import { isOnBorder } from './margins';

/** The part of a side that places a corner: past a card's rounding, and short of a fold. */
const NEAR = 0.04;
const FAR = 0.4;
const SAMPLES = spread(24);
/** How far a curl may take a corner off the straight side, as a share of the side's length. */
const WIDEST_CURL = 0.03;
const SHIFT_STEP = 0.5;
/** What each pixel of shift costs, so that a side stays put unless it gains by moving. */
const SHIFT_COST = 0.015;

/** Moves each corner to where the edges beside it meet. Real paper's sides are not straight. */
export function snapCorners(quad: Quad, edges: Edges): Quad {
  const sides = sidesOf(quad);
  const corner = (index: number) => {
    const [previous, here] = sides[(index + 3) % 4]!;
    return crossing(snapStart([here, previous], edges), snapStart(sides[index]!, edges));
  };
  return [corner(0), corner(1), corner(2), corner(3)];
}

function snapStart(side: Side, edges: Edges): Side {
  if (isOnBorder(edges, side)) return side;
  const reach = Math.ceil(WIDEST_CURL * distance(...side));
  let best = { stretch: side, fit: 0 };
  for (let near = -reach; near <= reach; near += SHIFT_STEP) {
    for (let far = -reach / 2; far <= reach / 2; far += SHIFT_STEP) {
      const stretch: Side = [pointAlong(side, NEAR, near), pointAlong(side, FAR, far)];
      const fit =
        contrastAcross(stretch, edges) * (1 - SHIFT_COST * (Math.abs(near) + 3 * Math.abs(far)));
      if (fit > best.fit) best = { stretch, fit };
    }
  }
  return best.stretch;
}

function contrastAcross([from, to]: Side, edges: Edges): number {
  const length = distance(from, to);
  const runX = to.x - from.x;
  const runY = to.y - from.y;
  let total = 0;
  for (const share of SAMPLES) {
    const index = indexAt(edges, from.x + runX * share, from.y + runY * share);
    const facing = ((edges.normalY[index]! * runX - edges.normalX[index]! * runY) / length) ** 2;
    total += Math.sqrt(edges.contrast[index]!) * facing * facing;
  }
  return total;
}
