import type { Point, Size } from '../../types/geometry';
import { boundsOf, centreOf, rotateAbout } from '../../utils/boxes';
import { quantile } from '../../utils/numbers';
import { findLines } from './findLines';
import { resample, type Grey } from './grey';
import { mapText } from './mapText';
import type { OcrModels } from './OcrModels';
import { cutOut } from './strip';
import { byDirection, holds, mainAxis, pointOn, type TextLine } from './TextLine';

/** About 1280 by 960. With fewer, the small print of a photographed policy is missed. */
const MOST_PIXELS = 1_230_000;
const MOST_PIXELS_CLOSE_UP = 1_900_000;
/** In the map's pixels: the range in which the detector keeps lines apart and whole. */
const PRINT_HEIGHT = { least: 9, best: 17, most: 45 };
const LEAST_GAIN = 1.25;
const STEEPEST_LEVEL = Math.PI / 12;
const FEWEST_CROSSWISE_LINES = 5;
/** A small picture is enlarged, because the detector overlooks print under about 8 pixels. */
const FEWEST_PIXELS = 600_000;
const MOST_ENLARGEMENT = 2;
/** A long receipt or screenshot counts as several sheets of this shape. */
const LONGEST_SHEET = 2.2;

export async function detectLines(page: Grey, models: OcrModels): Promise<TextLine[]> {
  const scale = scaleFor(page);
  const view = resample(page, scaled(page, scale));
  const lines = findLines(await mapText(view, models), page.width / view.width);

  // A passport's facing page, or a note up the margin, lies across the rest.
  const [main, crosswise] = byDirection(lines);
  const refine = async (group: TextLine[], others: TextLine[]) => {
    const closerScale = scaleForCloserLook(group, scale);
    if (!closerScale) return group;
    const closer = await lookCloser(page, frameAround(group), closerScale, models);
    // Lines that run the other way show up here only as crumbs.
    return closer.filter(
      (line) =>
        !others.some((other) => holds(other, line.centre) && line.length < other.length * 1.5),
    );
  };
  const minor =
    crosswise.length < FEWEST_CROSSWISE_LINES
      ? crosswise
      : byDirection(await refine(crosswise, main))[0];
  return [...(await refine(main, minor)), ...minor];
}

/** `null` when the first map served these lines well. */
function scaleForCloserLook(lines: TextLine[], firstScale: number): number | null {
  // Specks and bits of pattern are short, and say nothing of the print's size.
  const heights = lines
    .filter(({ length, height }) => length > 3 * height)
    .map(({ height }) => height);
  if (heights.length === 0) return null;
  const smallPrint = quantile(heights, 0.25);
  const scale = Math.min(MOST_ENLARGEMENT, PRINT_HEIGHT.best / smallPrint);
  const isSideways = Math.abs(mainAxis(lines)) > STEEPEST_LEVEL;
  const isTiny = smallPrint * firstScale < PRINT_HEIGHT.least && scale > LEAST_GAIN * firstScale;
  const isHuge = smallPrint * firstScale > PRINT_HEIGHT.most;
  return isSideways || isTiny || isHuge ? scale : null;
}

/** Tiny lines run together, and huge or sideways ones break up, so they are mapped again. */
async function lookCloser(page: Grey, frame: TextLine, wantedScale: number, models: OcrModels) {
  const { length, height, angle } = frame;
  const scale = Math.min(wantedScale, Math.sqrt(MOST_PIXELS_CLOSE_UP / (length * height)));
  const view = cutOut(page, frame, scaled({ width: length, height }, scale));
  return findLines(await mapText(view, models), height / view.height).map((line) => ({
    ...line,
    centre: pointOn(frame, line.centre.x - length / 2, line.centre.y - height / 2),
    angle: line.angle + angle,
  }));
}

function frameAround(lines: TextLine[]): TextLine {
  const angle = mainAxis(lines);
  const turn = (point: Point, radians: number) =>
    rotateAbout({ x: 0, y: 0 }, point, (radians * 180) / Math.PI);
  const ends = lines.flatMap((line) =>
    [-0.5, 0.5].map((end) => pointOn(line, end * line.length, end * line.height)),
  );
  const box = boundsOf(ends.map((end) => turn(end, -angle)));
  const margins = 0.06 * Math.max(box.width, box.height);
  return {
    centre: turn(centreOf(box), angle),
    angle,
    length: box.width + margins,
    height: box.height + margins,
    bend: 0,
  };
}

const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: Math.ceil(width * scale),
  height: Math.ceil(height * scale),
});

function scaleFor({ width, height }: Grey): number {
  const sheets = Math.max(1, width / height / LONGEST_SHEET, height / width / LONGEST_SHEET);
  const toReach = (pixels: number) => Math.sqrt(pixels / (width * height));
  return Math.min(
    toReach(MOST_PIXELS * sheets),
    Math.max(1, toReach(FEWEST_PIXELS)),
    MOST_ENLARGEMENT,
  );
}
