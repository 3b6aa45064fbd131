import type { Plane } from './plane';

interface Pass {
  from: Float32Array;
  to: Float32Array;
  sign: number;
}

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
  const halfway = new Float32Array(values.length);
  for (let reached = 0; reached < radius;) {
    const step = Math.min(2 * reached + 1, radius - reached);
    spreadAcross({ from: result, to: halfway, sign }, width, step);
    spreadDown({ from: halfway, to: result, sign }, width, step);
    reached += step;
  }
  return { values: result, width, height };
}

function spreadAcross(pass: Pass, width: number, step: number): void {
  for (let row = 0; row < pass.from.length; row += width) {
    for (let x = 0; x < width;) {
      const left = Math.min(step, x);
      const right = Math.min(step, width - 1 - x);
      const count = left === step && right === step ? width - 2 * step : 1;
      spreadRun(pass, row + x, count, left, right);
      x += count;
    }
  }
}

function spreadDown(pass: Pass, width: number, step: number): void {
  const lastRow = pass.from.length - width;
  for (let row = 0; row <= lastRow; row += width) {
    spreadRun(pass, row, width, Math.min(step * width, row), Math.min(step * width, lastRow - row));
  }
}

function spreadRun(
  { from, to, sign }: Pass,
  start: number,
  count: number,
  back: number,
  ahead: number,
): void {
  for (let index = start; index < start + count; index++) {
    to[index] = extreme(
      extreme(from[index - back]!, from[index + ahead]!, sign),
      from[index]!,
      sign,
    );
  }
}

/** Arithmetic, because a comparison of noisy pixels is a branch that the processor cannot predict. */
function extreme(a: number, b: number, sign: number): number {
  return (a + b + sign * Math.abs(a - b)) / 2;
}
