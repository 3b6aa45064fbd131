import type { Grey } from './grey';

/** Touching pixels, by their index, and the outermost rows and columns that they reach. */
export interface Blob {
  pixels: Int32Array;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Every patch whose levels lie between these two. */
export function findBlobs(
  { data, width, height }: Grey,
  darkest: number,
  lightest: number,
): Blob[] {
  const seen = new Uint8Array(data.length);
  const queue = new Int32Array(data.length);
  let queued = 0;
  const visit = (at: number) => {
    if (data[at]! < darkest || data[at]! > lightest || seen[at]) return;
    seen[at] = 1;
    queue[queued++] = at;
  };

  const blobs: Blob[] = [];
  for (let seed = 0; seed < data.length; seed++) {
    const start = queued;
    visit(seed);
    if (queued === start) continue;
    const reach = { left: width, right: 0, top: (seed / width) | 0, bottom: 0 };
    for (let next = start; next < queued; next++) {
      const at = queue[next]!;
      const y = (at / width) | 0;
      const x = at - y * width;
      reach.left = Math.min(reach.left, x);
      reach.right = Math.max(reach.right, x);
      reach.bottom = Math.max(reach.bottom, y);
      if (x > 0) visit(at - 1);
      if (x < width - 1) visit(at + 1);
      if (y > 0) visit(at - width);
      if (y < height - 1) visit(at + width);
    }
    blobs.push({ ...reach, pixels: queue.subarray(start, queued) });
  }
  return blobs;
}
