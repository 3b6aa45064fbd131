import type { Quad } from '../../types/geometry';
import { clamp } from '../../utils/numbers';
import { withoutBackdrop } from './outline/backdrop';
import { findCandidates } from './outline/candidates';
import { isPrintedFrame, looksLikePage } from './outline/doubts';
import { findEdges } from './outline/edges';
import { leavesOutPrint } from './outline/leftOut';
import { findLines } from './outline/lines';
import { MARGIN } from './outline/margins';
import { findPrint, marksInside } from './outline/print';
import { rateLook, ratePrint } from './outline/rating';
import { snapCorners } from './outline/snap';
import { widen } from './outline/widen';
import { fitWithin, type Pixels } from './pixels';
import { depthInside, distance, inFractions, mapQuad, sidesOf, startingAt } from './quad';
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
  const candidates = findCandidates(edges, findLines(edges)).map((quad) => ({
    quad,
    rating: rateLook(quad, scene, edges),
  }));
  const [clearest] = bestFirst(candidates);
  if (!clearest) return null;

  const marks = withoutBackdrop(findPrint(scene, textLines), clearest, scene);
  const [best = clearest, ...others] = bestFirst(
    candidates.map(({ quad, rating }) => ({ quad, rating: rating + ratePrint(quad, marks) })),
  );
  // A certificate's border can outrate the faint edge of its sheet.
  const sheet =
    (isPrintedFrame(best, scene) && others.find((other) => encloses(other, best))) || best;
  const page = widen(sheet, others, scene, edges, marks);
  if (!looksLikePage(page, scene, edges) || leavesOutPrint(page, scene, marks)) return null;

  const corners = fromTopLeft(snapCorners(page, edges));
  const inShot = mapQuad(corners, ({ x, y }) => ({
    x: clamp(x, 0, scene.width),
    y: clamp(y, 0, scene.height),
  }));
  // Pulling in a corner that lies out of the shot moves two sides, which must not cost any print.
  if (marksInside(inShot, marks).length < marksInside(corners, marks).length) return null;
  return inFractions(inShot, scene);
}

function encloses(outer: Quad, inner: Quad): boolean {
  return inner.every((corner) => depthInside(outer, corner) > MARGIN);
}

function bestFirst(candidates: { quad: Quad; rating: number }[]): Quad[] {
  return candidates.sort((a, b) => b.rating - a.rating).map(({ quad }) => quad);
}

/** Starts at the side that runs most nearly left to right, so that cropping turns the page least. */
function fromTopLeft(quad: Quad): Quad {
  const headings = sidesOf(quad).map(([from, to]) => (to.x - from.x) / distance(from, to));
  return startingAt(quad, headings.indexOf(Math.max(...headings)));
}
