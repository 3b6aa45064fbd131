import type { Quad } from '../../types/geometry';
import { clamp } from './numbers';
import { findCandidates } from './outline/candidates';
import { looksLikePage } from './outline/doubts';
import { findEdges } from './outline/edges';
import { leavesOutPrint } from './outline/leftOut';
import { findLines } from './outline/lines';
import { findPrint } from './outline/print';
import { ratePage } from './outline/rating';
import { snapCorners } from './outline/snap';
import { widen } from './outline/widen';
import { fitWithin, type Pixels } from './pixels';
import { distance, inFractions, mapQuad, sidesOf, startingAt } from './quad';
import { readScene } from './scene';
import { resize } from './warp';

/** The long side to shrink an image to before `detectOutline`. */
export const OUTLINE_SIDE = 480;
const STROKE_RADIUS = 3;

/**
 * The corners of the sheet or card in a photo, or `null` when the whole image should be kept.
 * `textLines` are the lines that OCR found, where the page has been read.
 */
export function detectOutline(pixels: Pixels, textLines: Quad[] = []): Quad | null {
  const scene = readScene(resize(pixels, fitWithin(pixels, OUTLINE_SIDE)), STROKE_RADIUS);
  const edges = findEdges(scene);
  const marks = findPrint(scene, textLines);
  const [best, ...others] = findCandidates(edges, findLines(edges))
    .map((quad) => ({ quad, rating: ratePage(quad, scene, edges, marks) }))
    .sort((a, b) => b.rating - a.rating)
    .map(({ quad }) => quad);
  if (!best) return null;

  const page = widen(best, others, scene, edges);
  if (!looksLikePage(page, scene, edges) || leavesOutPrint(page, scene, marks)) return null;

  const outline = inFractions(fromTopLeft(snapCorners(page, edges)), scene);
  return mapQuad(outline, ({ x, y }) => ({ x: clamp(x, 0, 1), y: clamp(y, 0, 1) }));
}

/** Starts at the side that runs most nearly left to right, so that cropping turns the page least. */
function fromTopLeft(quad: Quad): Quad {
  const headings = sidesOf(quad).map(([from, to]) => (to.x - from.x) / distance(from, to));
  return startingAt(quad, headings.indexOf(Math.max(...headings)));
}
