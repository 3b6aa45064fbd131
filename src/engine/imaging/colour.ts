import { median } from '../../utils/numbers';
import { luma } from './pixels';
import { createPlane, type Plane } from './plane';

/** Colour on a log scale, where a shadow lowers `light` and leaves the other two alone. */
export interface Colour<T = number> {
  light: T;
  /** Red over green. */
  redness: T;
  /** Green over blue. */
  yellowness: T;
}

/** Added to every level, so that noise in the dark does not pass for a strong contrast. */
const BLACK_LEVEL = 16;
const LOG_LEVELS = Float32Array.from({ length: 256 }, (_, level) =>
  Math.log((level + BLACK_LEVEL) / (255 + BLACK_LEVEL)),
);

/** A level from 0 to 255 on the log scale, where white is 0. */
export function logLevel(level: number): number {
  return LOG_LEVELS[level | 0]!;
}

export function fromLogLevel(light: number): number {
  return Math.exp(light) * (255 + BLACK_LEVEL) - BLACK_LEVEL;
}

export function toColourPlanes(red: Plane, green: Plane, blue: Plane): Colour<Plane> {
  const light = createPlane(red);
  const redness = createPlane(red);
  const yellowness = createPlane(red);
  for (let index = 0; index < light.values.length; index++) {
    const r = red.values[index]!;
    const g = green.values[index]!;
    const b = blue.values[index]!;
    light.values[index] = logLevel(luma(r, g, b));
    redness.values[index] = logLevel(r) - logLevel(g);
    yellowness.values[index] = logLevel(g) - logLevel(b);
  }
  return { light, redness, yellowness };
}

export function colourAt({ light, redness, yellowness }: Colour<Plane>, index: number): Colour {
  return {
    light: light.values[index]!,
    redness: redness.values[index]!,
    yellowness: yellowness.values[index]!,
  };
}

export function medianColour(colours: Colour[]): Colour {
  return {
    light: median(colours.map(({ light }) => light)),
    redness: median(colours.map(({ redness }) => redness)),
    yellowness: median(colours.map(({ yellowness }) => yellowness)),
  };
}

/** How far apart two colours are, however much light falls on each. */
export function tintGap(a: Colour, b: Colour): number {
  return Math.sqrt((a.redness - b.redness) ** 2 + (a.yellowness - b.yellowness) ** 2);
}
