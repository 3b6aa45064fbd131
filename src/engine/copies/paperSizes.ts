import type { PaperSize } from '../../types/copyJobs';
import type { Size } from '../../types/geometry';

export const POINTS_PER_INCH = 72;

export const millimetres = (length: number) => (length / 25.4) * POINTS_PER_INCH;

/** ISO/IEC 7810's ID-1 and ID-3. */
const REAL_SIZES = {
  card: { width: millimetres(85.6), height: millimetres(54) },
  passport: { width: millimetres(125), height: millimetres(88) },
};

/** A crop by hand is never exact. Past this, the picture holds more than the paper. */
const SHAPE_TOLERANCE = 0.1;

export const isPortrait = ({ width, height }: Size) => height > width;

export const longSideOf = ({ width, height }: Size) => Math.max(width, height);

export const onItsSide = ({ width, height }: Size): Size => ({ width: height, height: width });

/** In points, and the same way up as the picture. */
export const realSize = (paperSize: Exclude<PaperSize, 'sheet'>, picture: Size) =>
  isPortrait(picture) ? onItsSide(REAL_SIZES[paperSize]) : REAL_SIZES[paperSize];

export const hasShapeOf = (picture: Size, paper: Size) =>
  Math.abs(Math.log(picture.width / picture.height / (paper.width / paper.height))) <=
  SHAPE_TOLERANCE;
