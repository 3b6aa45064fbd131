import { create } from 'qrcode';

import { range } from './collections';

/** The blank border that a camera needs, in modules. */
const QUIET_ZONE = 4;

/** A QR code as SVG path data, on a square of `side` units. */
export function qrPath(text: string) {
  const { size, data } = create(text).modules;
  const squares = range(size * size)
    .filter((at) => data[at])
    .map((at) => `M${(at % size) + QUIET_ZONE} ${Math.floor(at / size) + QUIET_ZONE}h1v1h-1z`);
  return { path: squares.join(''), side: size + 2 * QUIET_ZONE };
}
