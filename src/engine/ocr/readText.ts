import type { Quad } from '../../types/geometry';
import type { ReadingWork } from '../Device';
import { applyRecipe } from '../imaging/applyRecipe';
import { mean } from '../imaging/numbers';
import type { Pixels } from '../imaging/pixels';
import type { PlacedLine } from '../text/placedWords';
import { findLines } from './findLines';
import { toGrey } from './grey';
import type { OcrModels } from './OcrModels';
import { cutStrip, evenOut } from './strip';
import { pointOn, turnedOver } from './TextLine';

export async function readText(
  pixels: Pixels,
  small: Pixels,
  models: OcrModels,
  work: ReadingWork,
): Promise<PlacedLine[]> {
  const mapping = models.mapText(small);
  const page = toGrey(pixels);
  let lines = findLines(await mapping, pixels.width / small.width);
  if (lines.length === 0) return [];
  const longest = [...lines].sort((a, b) => b.length - a.length).slice(0, 9);
  const votes = await models.upsideDown(
    longest.map((line) =>
      evenOut(
        cutStrip(
          page,
          { ...line, height: line.height * 1.3, length: Math.min(line.length, line.height * 5.2) },
          48,
        ),
      ),
    ),
  );
  if (mean(votes) > 0.5) lines = lines.map(turnedOver);
  const read = await Promise.all(
    lines.map(async (line) => {
      const band = { ...line, height: line.height * 1.3, length: line.length + line.height * 0.6 };
      const strip = evenOut(cutStrip(page, band, 48));
      let words = await models.readWords(strip, 'latin');
      const sure = (all: typeof words) =>
        all.length ? mean(all.map((word) => word.confidence)) : 0;
      if (sure(words) < 0.7) {
        const hindi = await models.readWords(strip, 'devanagari');
        if (sure(hindi) > sure(words) + 0.1 && sure(hindi) > 0.7) words = hindi;
      }
      const corner = (x: number, side: number) => {
        const point = pointOn(
          band,
          (x / strip.width - 0.5) * band.length,
          (side * line.height) / 2,
        );
        return { x: point.x / page.width, y: point.y / page.height };
      };
      return words.map(({ text, left, right, confidence }) => ({
        text,
        confidence,
        quad: [corner(left, -1), corner(right, -1), corner(right, 1), corner(left, 1)] as Quad,
      }));
    }),
  );
  return read.filter((line) => line.length > 0);
}
