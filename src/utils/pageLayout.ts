import type { Box, Point, Size } from '../types/geometry';

const A4_SHAPE: Size = { width: 210, height: 297 };

/** Wider than this, a page is no easier to read and shows less of itself. */
const MAX_PAGE_WIDTH = 860;

export const PAGE_GAP = 12;

/** Under the last page, so that it can be scrolled clear of the floating controls. */
const CONTROLS_BAND = 64;

export interface PageLayout extends Size {
  frames: Box[];
}

/** Stacks pages of one width, in the middle of the viewport when they do not fill it. */
export function layOutPages(shapes: (Size | null)[], viewport: Size, zoom: number): PageLayout {
  const pageWidth = Math.max(0, Math.min(viewport.width - 2 * PAGE_GAP, MAX_PAGE_WIDTH)) * zoom;
  const width = Math.max(viewport.width, pageWidth + 2 * PAGE_GAP);

  let bottom = 0;
  const frames = shapes.map((shape) => {
    const size = shape ?? A4_SHAPE;
    const height = (pageWidth * size.height) / size.width;
    bottom += PAGE_GAP + height;
    return { x: (width - pageWidth) / 2, y: bottom - height, width: pageWidth, height };
  });

  const spare = Math.max(0, viewport.height - bottom - CONTROLS_BAND);
  for (const frame of frames) frame.y += spare / 2;
  return { frames, width, height: bottom + CONTROLS_BAND + spare };
}

/** The page at that height. A gap counts as the page under it. */
function pageIndexAt({ frames }: PageLayout, y: number): number {
  const index = frames.findIndex((frame) => y < frame.y + frame.height);
  return index < 0 ? frames.length - 1 : index;
}

/** Which pages show at a scroll position, and which of them is being read. */
export function pagesInView(layout: PageLayout, top: number, height: number) {
  // The reading line slides down the viewport, so that the first and last pages are both reached.
  const scrolled = top / Math.max(1, layout.height - height);
  const line = height * Math.min(1, Math.max(scrolled, Math.min(top / height, 0.25)));
  return {
    first: pageIndexAt(layout, top),
    current: pageIndexAt(layout, top + line),
    last: pageIndexAt(layout, top + height),
  };
}

/** Where a point on a page lies once the pages are laid out again. */
export function followPoint(point: Point, from: PageLayout, to: PageLayout): Point {
  const index = pageIndexAt(from, point.y);
  const [before, after] = [from.frames[index], to.frames[index]];
  if (!before?.width || !after) return point;
  const scale = after.width / before.width;
  return { x: after.x + (point.x - before.x) * scale, y: after.y + (point.y - before.y) * scale };
}
