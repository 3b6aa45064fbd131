import type { Plane } from './plane';

const HIGHEST = 1;
const LOWEST = -1;

export function dilate(plane: Plane, radius: number): Plane {
  return extremeAround(plane, radius, HIGHEST);
}

export function erode(plane: Plane, radius: number): Plane {
  return extremeAround(plane, radius, LOWEST);
}

/** Fills in dark marks up to twice `radius` thick, and leaves wider shapes their sharp edges. */
export function close(plane: Plane, radius: number): Plane {
  return erode(dilate(plane, radius), radius);
}

/** The same for light marks. */
export function open(plane: Plane, radius: number): Plane {
  return dilate(erode(plane, radius), radius);
}

/** Each round triples the square covered so far, so a wide radius costs little more. */
function extremeAround({ values, width, height }: Plane, radius: number, sign: number): Plane {
  const result = values.slice();
  const turned = new Float32Array(values.length);
  for (let reached = 0; reached < radius;) {
    const step = Math.min(2 * reached + 1, radius - reached);
    spreadRowsIntoColumns(result, turned, width, step, sign);
    spreadRowsIntoColumns(turned, result, height, step, sign);
    reached += step;
  }
  return { values: result, width, height };
}

function spreadRowsIntoColumns(
  from: Float32Array,
  to: Float32Array,
  width: number,
  step: number,
  sign: number,
): void {
  const height = from.length / width;
  for (let y = 0; y < height; y++) {
    const row = y * width;
    for (let x = 0; x < width; x++) {
      const left = from[row + Math.max(0, x - step)]!;
      const right = from[row + Math.min(width - 1, x + step)]!;
      to[x * height + y] = extreme(extreme(left, right, sign), from[row + x]!, sign);
    }
  }
}

/** Arithmetic, because a comparison of noisy pixels is a branch that the processor cannot predict. */
function extreme(a: number, b: number, sign: number): number {
  return (a + b + sign * Math.abs(a - b)) / 2;
}
