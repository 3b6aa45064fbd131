import type { Point } from '../../types/geometry';
import { mean } from '../imaging/numbers';
import { distance } from '../imaging/quad';
import type { Grey } from './grey';
import type { TextLine } from './TextLine';

const ON_TEXT = 0.3 * 255;
const LEAST_MEAN_BELIEF = 0.5 * 255;
const FEWEST_PIXELS = 12;
/** A core this many times longer than thick shows its own direction. */
const CLEARLY_LONG = 6;
const CLEARLY_SIDEWAYS = 3.5;
const LONG_ENOUGH_TO_BEND = 20;
/** The detector marks a core that is shrunk by area over perimeter, times this. */
const GROWTH = 1.3;

type Blob = { xs: number[]; ys: number[] };

/** The lines of print on a map, in the pixels of an image `scale` times its size. */
export function findLines(map: Grey, scale: number): TextLine[] {
  const blobs = findBlobs(map).map((blob) => ({ blob, core: fit(blob, ownAngle(blob)) }));
  const cores = blobs.map(({ core }) => core);
  const axis = mainAxis(cores);
  const guides = cores.filter(
    (core) => aspectOf(core) >= CLEARLY_LONG && isAlong(core.angle, axis),
  );
  return blobs.map(({ blob, core }) => {
    const trusted = aspectOf(core) >= (isAlong(core.angle, axis) ? CLEARLY_LONG : CLEARLY_SIDEWAYS);
    const angle = trusted ? core.angle : (nearest(guides, core.centre)?.angle ?? axis);
    return grow(fit(blob, Math.cos(angle - axis) < 0 ? angle + Math.PI : angle), scale);
  });
}

const aspectOf = ({ length, height }: TextLine) => length / height;
const isAlong = (angle: number, axis: number) => Math.abs(Math.cos(angle - axis)) > Math.SQRT1_2;

function nearest(lines: TextLine[], point: Point): TextLine | undefined {
  const gaps = lines.map(({ centre }) => distance(centre, point));
  return lines[gaps.indexOf(Math.min(...gaps))];
}

function mainAxis(cores: TextLine[]): number {
  let [x, y] = [0, 0];
  for (const { angle, length, height } of cores) {
    x += (length - height) * Math.cos(2 * angle);
    y += (length - height) * Math.sin(2 * angle);
  }
  return Math.atan2(y, x) / 2;
}

function findBlobs({ data, width, height }: Grey): Blob[] {
  const unvisited = data.slice();
  const blobs: Blob[] = [];
  for (let seed = 0; seed < unvisited.length; seed++) {
    if (unvisited[seed]! < ON_TEXT) continue;
    const blob: Blob = { xs: [], ys: [] };
    let belief = 0;
    const visit = (x: number, y: number) => {
      const at = y * width + x;
      if (x < 0 || x >= width || y < 0 || y >= height || unvisited[at]! < ON_TEXT) return;
      belief += unvisited[at]!;
      unvisited[at] = 0;
      blob.xs.push(x);
      blob.ys.push(y);
    };
    visit(seed % width, Math.floor(seed / width));
    for (let next = 0; next < blob.xs.length; next++) {
      const x = blob.xs[next]!;
      const y = blob.ys[next]!;
      visit(x - 1, y);
      visit(x + 1, y);
      visit(x, y - 1);
      visit(x, y + 1);
    }
    const count = blob.xs.length;
    if (count >= FEWEST_PIXELS && belief >= LEAST_MEAN_BELIEF * count) blobs.push(blob);
  }
  return blobs;
}

function ownAngle({ xs, ys }: Blob): number {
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

function fit({ xs, ys }: Blob, angle: number): TextLine {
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
