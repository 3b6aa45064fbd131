import type { Point, Quad, Size } from '../../types/geometry';
import type { Framing } from '../../types/page';
import { UNCROPPED } from '../../utils/cropping';
import { trueShape } from './camera';
import { type Homography, invert, project, squareToQuad } from './homography';
import { distance, inPixels, startingAt } from './quad';

/** The size of the framed page at the source's own sharpness, in the paper's true proportions. */
export function framedSize(source: Size, { crop, rotation }: Framing): Size {
  const { width, height } = crop ? croppedSize(source, crop) : source;
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Maps fractions of the source to fractions of the framed page. */
export function toFramed(framing: Framing): (point: Point) => Point {
  const transform = invert(framedToSource(framing));
  return (point) => project(transform, point);
}

export function framedToSource({ crop, rotation }: Framing): Homography {
  return squareToQuad(startingAt(crop ?? UNCROPPED, (360 - rotation) / 90));
}

function croppedSize(source: Size, crop: Quad): Size {
  const corners = inPixels(crop, source);
  const [a, b, c, d] = corners;
  const { aspect } = trueShape(corners, source);
  const widest = Math.max(distance(a, b), distance(d, c));
  const tallest = Math.max(distance(a, d), distance(b, c));
  const longSide = Math.max(widest, tallest);
  const width = aspect >= 1 ? longSide : longSide * aspect;
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(width / aspect)) };
}
