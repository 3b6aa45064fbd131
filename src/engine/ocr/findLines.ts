import { mean } from '../imaging/numbers';
import { distance } from '../imaging/quad';
import { findBlobs } from './blobs';
import type { Grey } from './grey';
import { isAlong, mainAxis, placeOn, type TextLine } from './TextLine';

const ON_TEXT = 0.3 * 255;
const LEAST_MEAN_BELIEF = 0.5 * 255;
const FEWEST_PIXELS = 12;
/** A core this many times longer than thick shows its own direction. */
const CLEARLY_LONG = 6;
const CLEARLY_SIDEWAYS = 3.5;
const CROSSWISE_HANDICAP = 5;
const LONG_ENOUGH_TO_BEND = 20;
/** The detector marks a core that is shrunk by area over perimeter, times this. */
const GROWTH = 1.3;

type Patch = { xs: number[]; ys: number[] };

/** The lines of print on a map, in the pixels of an image `scale` times its size. */
export function findLines(map: Grey, scale: number): TextLine[] {
  const patches = joinFragments(findPatches(map));
  const angles = anglesOf(patches);
  return patches.map((patch, at) => grow(fit(patch, angles[at]!), scale));
}

/** A long patch shows its own direction. A short one follows the long one nearest to it. */
function anglesOf(patches: Patch[]): number[] {
  const cores = patches.map((patch) => fit(patch, ownAngle(patch)));
  const axis = mainAxis(cores);
  const isLong = ({ angle, length, height }: TextLine) =>
    length / height >= (isAlong(angle, axis) ? CLEARLY_LONG : CLEARLY_SIDEWAYS);
  const guides = cores.filter(isLong);
  return cores.map((core) => {
    const gaps = guides.map(
      ({ centre, angle }) =>
        distance(centre, core.centre) *
        (isAlong(angle, core.length > 2 * core.height ? core.angle : axis)
          ? 1
          : CROSSWISE_HANDICAP),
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
  return (
    gap < 0.15 * high &&
    gap > -2 * high &&
    Math.abs(across) < 0.3 * low &&
    high < 1.6 * low &&
    isAlong(a.angle, b.angle)
  );
}

function findPatches(map: Grey): Patch[] {
  return findBlobs(map, ON_TEXT, 255)
    .map(({ pixels }) => Array.from(pixels))
    .filter(
      (pixels) =>
        pixels.length >= FEWEST_PIXELS &&
        mean(pixels.map((at) => map.data[at]!)) >= LEAST_MEAN_BELIEF,
    )
    .map((pixels) => ({
      xs: pixels.map((at) => at % map.width),
      ys: pixels.map((at) => Math.floor(at / map.width)),
    }));
}

function ownAngle({ xs, ys }: Patch): number {
  const [meanX, meanY] = [mean(xs), mean(ys)];
  let [spread, shear] = [0, 0];
  xs.forEach((x, at) => {
    const right = x - meanX;
    const down = ys[at]! - meanY;
    spread += right * right - down * down;
    shear += 2 * right * down;
  });
  return Math.atan2(shear, spread) / 2;
}

function fit({ xs, ys }: Patch, angle: number): TextLine {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const alongs = xs.map((x, at) => (x + 0.5) * cos + (ys[at]! + 0.5) * sin);
  const acrosses = xs.map((x, at) => (ys[at]! + 0.5) * cos - (x + 0.5) * sin);
  const start = alongs.reduce((a, b) => Math.min(a, b)) - 0.5;
  const length = alongs.reduce((a, b) => Math.max(a, b)) + 0.5 - start;
  const [along, across] = [start + length / 2, mean(acrosses)];
  const height = xs.length / length;

  const sags = alongs.map((value) => ((2 * (value - along)) / length) ** 2 - 1 / 3);
  const bend =
    mean(sags.map((sag, at) => sag * (acrosses[at]! - across))) /
    mean(sags.map((sag) => sag * sag));
  return {
    centre: { x: along * cos - across * sin, y: along * sin + across * cos },
    angle,
    length,
    height,
    bend: length >= LONG_ENOUGH_TO_BEND * height ? bend : 0,
  };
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
