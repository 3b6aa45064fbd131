import type { Point, Size } from '../../types/geometry';
import { type Colour, colourAt, logLevel, toColourPlanes } from './colour';
import { close } from './morphology';
import { luma, type Pixels } from './pixels';
import { channelOf, createPlane, indexAt, type Plane } from './plane';

/** A photo parted into the things in it and the thin, dark marks on them. */
export interface Scene extends Size {
  /** The photo with its print and rules wiped off. */
  surface: Colour<Plane>;
  /** How much darker than its surface each pixel is, on the log scale. */
  ink: Plane;
}

/** Marks up to twice `strokeRadius` thick count as ink. */
export function readScene(pixels: Pixels, strokeRadius: number): Scene {
  const { data, width, height } = pixels;
  const wiped = (channel: number) => close(channelOf(pixels, channel), strokeRadius);
  const surface = toColourPlanes(wiped(0), wiped(1), wiped(2));
  const ink = createPlane(pixels);
  for (let index = 0; index < ink.values.length; index++) {
    const level = luma(data[index * 4]!, data[index * 4 + 1]!, data[index * 4 + 2]!);
    ink.values[index] = surface.light.values[index]! - logLevel(level);
  }
  return { width, height, surface, ink };
}

export function surfaceAt({ surface }: Scene, { x, y }: Point): Colour {
  return colourAt(surface, indexAt(surface.light, x, y));
}
