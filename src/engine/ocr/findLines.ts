import { distance } from '../imaging/quad';
import type { Grey } from './grey';
import { findPatches, fit, ownAngle, type Patch } from './patches';
import { holds, isAlong, mainAxis, placeOn, type TextLine } from './TextLine';

/** A core this many times longer than thick shows its own direction. */
const CLEARLY_LONG = 6;
const CLEARLY_SIDEWAYS = 3.5;
const CROSSWISE_HANDICAP = 5;
/** The detector marks a core that is shrunk by area over perimeter, times this. */
const GROWTH = 1.3;

/** The lines of print on a map, in the pixels of an image `scale` times its size. */
export function findLines(map: Grey, scale: number): TextLine[] {
  const patches = joinFragments(findPatches(map));
  const angles = anglesOf(patches);
  const lines = patches.map((patch, at) => grow(fit(patch, angles[at]!), scale));
  return lines.filter((line) => !lines.some((other) => isSliverOf(other, line)));
}

/** The feet or tails of large print can be marked as a thin line of their own. */
const isSliverOf = (large: TextLine, small: TextLine) =>
  large.height > 3 * small.height &&
  Math.abs(Math.sin(large.angle - small.angle)) < 0.1 &&
  holds({ ...large, height: 1.2 * large.height }, small.centre);

/** A long patch shows its own direction. A short one follows the long one nearest to it. */
function anglesOf(patches: Patch[]): number[] {
  const cores = patches.map((patch) => fit(patch, ownAngle(patch)));
  const axis = mainAxis(cores);
  const isLong = ({ angle, length, height }: TextLine) =>
    length / height >= (isAlong(angle, axis) ? CLEARLY_LONG : CLEARLY_SIDEWAYS);
  const guides = cores.filter(isLong);
  return cores.map((core) => {
    const likely = core.length > 2 * core.height ? core.angle : axis;
    const gaps = guides.map(
      ({ centre, angle }) =>
        distance(centre, core.centre) * (isAlong(angle, likely) ? 1 : CROSSWISE_HANDICAP),
    );
    const angle = guides[gaps.indexOf(Math.min(...gaps))]?.angle ?? axis;
    return Math.cos(angle - axis) < 0 ? angle + Math.PI : angle;
  });
}

/** The detector can break a line in the middle of a word. Pieces that would overlap are one. */
function joinFragments(patches: Patch[]): Patch[] {
  const angles = anglesOf(patches);
  let groups: { patch: Patch; line: TextLine }[][] = [];
  patches.forEach((patch, at) => {
    const line = grow(fit(patch, angles[at]!), 1);
    const touched = groups.filter((group) => group.some((other) => runsInto(line, other.line)));
    groups = [
      ...groups.filter((group) => !touched.includes(group)),
      [...touched.flat(), { patch, line }],
    ];
  });
  return groups.map((group) =>
    group
      .map(({ patch }) => patch)
      .reduce((a, b) => ({ xs: a.xs.concat(b.xs), ys: a.ys.concat(b.ys) })),
  );
}

function runsInto(a: TextLine, b: TextLine): boolean {
  const [long, short] = a.length > b.length ? [a, b] : [b, a];
  const { along, across } = placeOn(long, short.centre);
  const gap = Math.abs(along) - (a.length + b.length) / 2;
  const [low, high] = [Math.min(a.height, b.height), Math.max(a.height, b.height)];
  const endsMeet = gap < 0.15 * high && gap > -2 * high;
  const sameRow = Math.abs(across) < 0.3 * low && isAlong(a.angle, b.angle);
  const sameSize = high < 1.6 * low;
  return endsMeet && sameRow && sameSize;
}

function grow({ centre, angle, length, height, bend }: TextLine, scale: number): TextLine {
  const margins = (GROWTH * length * height) / (length + height);
  return {
    centre: { x: centre.x * scale, y: centre.y * scale },
    angle,
    length: (length + margins) * scale,
    height: (height + margins) * scale,
    bend: bend * scale,
  };
}
