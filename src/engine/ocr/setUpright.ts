import { mean } from '../imaging/numbers';
import { evenOut } from './cleanStrip';
import type { Grey } from './grey';
import type { OcrModels } from './OcrModels';
import { cutStrip, withMargins } from './strip';
import { isAlong, mainAxis, turnedOver, type TextLine } from './TextLine';

const VOTERS = 9;
/** In line heights: as much of a line as the model looks at. */
const SAMPLE_LENGTH = 6;

/** A line's shape gives its axis but not which way along it to read. The longest lines vote. */
export async function setUpright(lines: TextLine[], page: Grey, models: OcrModels) {
  const sampleOf = (line: TextLine) =>
    evenOut(
      cutStrip(
        page,
        withMargins({
          ...line,
          bend: 0,
          length: Math.min(line.length, SAMPLE_LENGTH * line.height),
        }),
      ),
    );

  async function vote(group: TextLine[]): Promise<TextLine[]> {
    if (group.length === 0) return [];
    const samples = group
      .sort((a, b) => b.length - a.length)
      .slice(0, VOTERS)
      .map(sampleOf);
    // Asking both ways round cancels the model's leaning on scripts that it was not taught.
    const reversed = samples.map((strip) => ({ ...strip, data: strip.data.slice().reverse() }));
    const [asFound, otherWay] = await Promise.all([
      models.upsideDown(samples),
      models.upsideDown(reversed),
    ]);
    return mean(asFound) > mean(otherWay) ? group.map(turnedOver) : group;
  }

  const axis = mainAxis(lines);
  const across = lines
    .filter(({ angle }) => !isAlong(angle, axis))
    .map((line) => (Math.sin(line.angle - axis) < 0 ? turnedOver(line) : line));
  const groups = [lines.filter(({ angle }) => isAlong(angle, axis)), across];
  return (await Promise.all(groups.map(vote))).flat();
}
