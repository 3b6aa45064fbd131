import type { Size } from '../../../types/geometry';
import { blur, type Plane, planeOf } from '../plane';
import { distance, type Side } from '../quad';
import type { Scene } from '../scene';

export interface Edges extends Size {
  /** The size of the step in colour at each pixel, on the log scale. */
  contrast: Float32Array;
  /** 0 to 1 on the crest of an edge, and 0 elsewhere. A faint edge counts nearly like a bold one. */
  strength: Float32Array;
  /** The unit vector across the edge. Its sign means nothing. */
  normalX: Float32Array;
  normalY: Float32Array;
}

interface Gradients {
  xx: Float32Array;
  xy: Float32Array;
  yy: Float32Array;
}

const TINT_WEIGHT = 2;
/** White paper on a white table shows only as a faint line. Print may count no more than that. */
const HAIRLINE_DEPTH = 0.06;
/** At this size, a thin shape darker than print is a gap between two things, and keeps its edges. */
const DEEPEST_PRINT = 0.55;
const FAINTEST_CONTRAST = 0.01;
const HALF_STRENGTH_CONTRAST = 0.02;
/** Pixels that an edge may lie to either hand of a side that it supports. */
const REACH = 2;
/** The squared sine of the widest angle between an edge and a line that it supports. */
const WIDEST_MISALIGNMENT = 0.12;

export function findEdges({ width, height, surface, ink }: Scene): Edges {
  const blank = () => new Float32Array(width * height);
  const gradients = { xx: blank(), xy: blank(), yy: blank() };
  const hairlines = planeOf(ink, (index) => Math.min(HAIRLINE_DEPTH, ink.values[index]!));
  const light = planeOf(
    ink,
    (index) => surface.light.values[index]! - Math.max(0, ink.values[index]! - DEEPEST_PRINT),
  );
  addGradients(gradients, light, 1);
  addGradients(gradients, surface.redness, TINT_WEIGHT);
  addGradients(gradients, surface.yellowness, TINT_WEIGHT);
  addGradients(gradients, hairlines, 1);

  const edges = {
    width,
    height,
    contrast: blank(),
    strength: blank(),
    normalX: blank(),
    normalY: blank(),
  };
  orient(edges, gradients);
  keepCrests(edges);
  return edges;
}

/** For each pixel's length of a side, how well a nearby edge runs along it: 0 to 1. */
export function supportAlong(edges: Edges, [from, to]: Side): number[] {
  const { width, height, strength, normalX, normalY } = edges;
  const length = distance(from, to);
  const alongX = (to.x - from.x) / length;
  const alongY = (to.y - from.y) / length;
  const support: number[] = [];
  for (let step = 0.5; step < length; step++) {
    let best = 0;
    for (let offset = -REACH; offset <= REACH; offset++) {
      const x = from.x + alongX * step - alongY * offset;
      const y = from.y + alongY * step + alongX * offset;
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const index = (y | 0) * width + (x | 0);
      if (strength[index]! <= best) continue;
      const misalignment = (normalX[index]! * alongX + normalY[index]! * alongY) ** 2;
      best = Math.max(best, strength[index]! * (1 - misalignment / WIDEST_MISALIGNMENT));
    }
    support.push(best);
  }
  return support;
}

/** Sobel gradients, summed as a tensor so that channels that step opposite ways do not cancel. */
function addGradients({ xx, xy, yy }: Gradients, plane: Plane, weight: number): void {
  const { values, width, height } = blur(plane, 1);
  const scale = weight / 4;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const falling = values[index + width + 1]! - values[index - width - 1]!;
      const rising = values[index - width + 1]! - values[index + width - 1]!;
      const across = scale * (falling + rising + 2 * (values[index + 1]! - values[index - 1]!));
      const down =
        scale * (falling - rising + 2 * (values[index + width]! - values[index - width]!));
      xx[index]! += across * across;
      xy[index]! += across * down;
      yy[index]! += down * down;
    }
  }
}

/** The tensor's larger eigenvalue and its vector. */
function orient({ contrast, normalX, normalY }: Edges, { xx, xy, yy }: Gradients): void {
  for (let index = 0; index < contrast.length; index++) {
    const lean = (xx[index]! - yy[index]!) / 2;
    const shear = xy[index]!;
    const gap = Math.sqrt(lean * lean + shear * shear);
    contrast[index] = Math.sqrt(2 * gap);
    if (contrast[index]! < FAINTEST_CONTRAST) continue;
    const x = lean > 0 ? gap + lean : shear;
    const y = lean > 0 ? shear : gap - lean;
    const length = Math.sqrt(x * x + y * y);
    normalX[index] = x / length;
    normalY[index] = y / length;
  }
}

function keepCrests({ width, contrast, strength, normalX, normalY }: Edges): void {
  for (let index = 0; index < contrast.length; index++) {
    const here = contrast[index]!;
    if (here < FAINTEST_CONTRAST) continue;
    const across = Math.abs(normalX[index]!) > Math.abs(normalY[index]!) ? 1 : width;
    if (here >= contrast[index - across]! && here > contrast[index + across]!) {
      strength[index] = here / (here + HALF_STRENGTH_CONTRAST);
    }
  }
}
