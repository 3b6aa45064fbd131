import { toFramed } from '../../src/engine/imaging/framing';
import { createPixels } from '../../src/engine/imaging/pixels';

// A paint is a function from fractions of a surface to a colour, or to nothing where it is clear.

export const PAPER = [232, 228, 220];
export const INK = [35, 35, 40];

export const plain = (colour) => () => colour;

/** The first paint lies at the bottom. */
export const layers =
  (...paints) =>
  (x, y) =>
    paints.reduceRight((top, paint) => top || paint(x, y), undefined);

export const box = (left, top, right, bottom, paint) => (x, y) =>
  x >= left &&
  x < right &&
  y >= top &&
  y < bottom &&
  paint((x - left) / (right - left), (y - top) / (bottom - top));

export const oval = (centreX, centreY, radiusX, radiusY, colour) => (x, y) =>
  ((x - centreX) / radiusX) ** 2 + ((y - centreY) / radiusY) ** 2 < 1 && colour;

/** Rows of L-shaped letters. */
export const text =
  (columns, rows, colour = INK) =>
  (x, y) => {
    const [across, down] = [(x * columns) % 1, (y * rows) % 1];
    return down < 0.55 && (across < 0.25 || (down > 0.42 && across < 0.7)) && colour;
  };

export const shaded = (paint, shadeAt) => (x, y) =>
  paint(x, y).map((level) => level * shadeAt(x, y));

export const quad = (...corners) => corners.map(([x, y]) => ({ x, y }));

/** Lays a paint on a quad, in perspective. */
export function laidOn(crop, paint) {
  const toPage = toFramed({ crop, rotation: 0 });
  const page = box(0, 0, 1, 1, paint);
  return (x, y) => {
    const point = toPage({ x, y });
    return page(point.x, point.y);
  };
}

export function draw(width, height, paint, { noise = 0 } = {}) {
  const pixels = createPixels({ width, height });
  let seed = 1;
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      seed = (seed * 16807) % 2147483647;
      const grain = (seed / 2147483647 - 0.5) * noise;
      for (const level of paint((x + 0.5) / width, (y + 0.5) / height))
        pixels.data[at++] = level + grain;
      pixels.data[at++] = 255;
    }
  }
  return pixels;
}

/** The darkest and lightest red levels in a part of an image, given in fractions. */
export function levelsIn({ data, width, height }, left, top, right, bottom) {
  const levels = new Set();
  for (let y = Math.floor(top * height); y < bottom * height; y++) {
    for (let x = Math.floor(left * width); x < right * width; x++)
      levels.add(data[(y * width + x) * 4]);
  }
  return { darkest: Math.min(...levels), lightest: Math.max(...levels) };
}
