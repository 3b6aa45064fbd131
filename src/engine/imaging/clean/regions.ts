import type { Size } from '../../../types/geometry';
import { shareOf } from '../../../utils/numbers';
import { createPlane, type Plane } from '../plane';

/** A connected patch of pixels, by their indexes. */
export interface Region {
  members: number[];
  /** The members beside a pixel that is not in the mask. */
  rim: number[];
  /** The members on the image's border. */
  border: number[];
}

const MOST_INK = 0.03;

/** The patches of a mask: a plane of ones and zeros. */
export function regionsOf({ values, width, height }: Plane): Region[] {
  const unclaimed = values.slice();
  const regions: Region[] = [];
  for (let seed = unclaimed.indexOf(1); seed >= 0; seed = unclaimed.indexOf(1, seed)) {
    const region: Region = { members: [], rim: [], border: [] };
    const claim = (index: number) => {
      if (unclaimed[index]) region.members.push(index);
      unclaimed[index] = 0;
      return values[index]!;
    };
    claim(seed);
    for (const index of region.members) {
      const left = index % width > 0 ? 1 : 0;
      const right = index % width < width - 1 ? 1 : 0;
      const up = index >= width ? width : 0;
      const down = index < width * (height - 1) ? width : 0;
      if (claim(index - left) + claim(index + right) + claim(index - up) + claim(index + down) < 4)
        region.rim.push(index);
      if (!left || !right || !up || !down) region.border.push(index);
    }
    regions.push(region);
  }
  return regions;
}

export function maskOf(size: Size, regions: Region[]): Plane {
  const mask = createPlane(size);
  for (const { members } of regions) for (const index of members) mask.values[index] = 1;
  return mask;
}

/** Whether the region is all but free of marks darker than `depth`. */
export function isBare({ members }: Region, ink: Plane, depth: number): boolean {
  return shareOf(members, (index) => ink.values[index]! > depth) < MOST_INK;
}
