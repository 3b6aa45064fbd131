import { sum } from '../../utils/collections';
import { mean, shareOf } from '../../utils/numbers';
import { evenOut } from './cleanStrip';
import { findHeadlines, readBothScripts } from './devanagari';
import type { Grey } from './grey';
import type { OcrModels } from './OcrModels';
import { cutStrip, withMargins } from './strip';
import { byDirection, turnedOver, type TextLine } from './TextLine';

const VOTERS = 9;
const CLEAR_MAJORITY = 0.5;
/** In a close vote, reading this many more sure letters one way counts as a whole vote. */
const LETTERS_WORTH_A_VOTE = 3;
/** In line heights: as much of a line as the angle model looks at. */
const SAMPLE_LENGTH = 6;

/** A line's shape gives its axis but not which way along it to read. The largest lines vote. */
export async function setUpright(lines: TextLine[], page: Grey, models: OcrModels) {
  function sampleOf(line: TextLine): Grey {
    const length = Math.min(line.length, SAMPLE_LENGTH * line.height);
    return evenOut(cutStrip(page, withMargins({ ...line, length, bend: 0 })));
  }

  const groups = byDirection(lines).map(async (group) => {
    const voters = group.sort((a, b) => b.length * b.height - a.length * a.height).slice(0, VOTERS);
    return group.length > 0 && (await areUpsideDown(voters.map(sampleOf), models))
      ? group.map(turnedOver)
      : group;
  });
  return (await Promise.all(groups)).flat();
}

async function areUpsideDown(samples: Grey[], models: OcrModels): Promise<boolean> {
  // Asking both ways round cancels the model's leaning to one answer.
  const reversed = samples.map((strip) => ({ ...strip, data: strip.data.slice().reverse() }));
  const leadOf = async (score: (strips: Grey[]) => Promise<number>) => {
    const [asFound, otherWay] = await Promise.all([score(samples), score(reversed)]);
    return asFound - otherWay;
  };

  const vote = await leadOf(async (strips) => mean(await models.upsideDown(strips)));
  // The model was taught no Devanagari, and can be sure and wrong about it.
  const mayBeHindi =
    shareOf(vote > 0 ? samples : reversed, (strip) => findHeadlines(strip).length > 0) >= 0.5;
  if (Math.abs(vote) >= CLEAR_MAJORITY && !mayBeHindi) return vote > 0;
  const readsBetter = await leadOf((strips) => legibility(strips, models));
  return vote - readsBetter > 0;
}

async function legibility(samples: Grey[], models: OcrModels): Promise<number> {
  const words = (await Promise.all(samples.map((strip) => readBothScripts(strip, models)))).flat();
  const letters = words.map(
    ({ text, confidence }) => text.replace(/[^\p{L}\p{M}\d]/gu, '').length * confidence ** 2,
  );
  return sum(letters) / (LETTERS_WORTH_A_VOTE * samples.length);
}
