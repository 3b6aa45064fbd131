import { clamp } from '../../utils/numbers';

interface Search {
  topLevel: number;
  maxLength: number;
  /** A rough length at some level, and how its logarithm grows with each level. */
  expected: { level: number; length: number; growth: number };
}

interface Trial<Result> {
  level: number;
  result: Result;
}

/**
 * The highest level from 0 to `topLevel` whose result is no longer than `maxLength`, or level 0 when
 * none is. A trial encodes every page, so each guess is aimed by the last two sizes.
 */
export async function findBestFit<Result extends { length: number }>(
  { topLevel, maxLength, expected }: Search,
  make: (level: number) => Promise<Result>,
): Promise<Trial<Result>> {
  let [lowest, highest] = [0, topLevel];
  let { level, length, growth } = expected;
  let best: Trial<Result> | undefined;
  let isFirst = true;

  for (;;) {
    const aim = growth > 0 ? level + Math.log(maxLength / length) / growth : (lowest + highest) / 2;
    const next = clamp(Math.floor(aim), lowest, highest);
    const trial = { level: next, result: await make(next) };
    if (trial.result.length <= maxLength) [best, lowest] = [trial, next + 1];
    else highest = next - 1;
    if (lowest > highest) return best ?? trial;

    if (!isFirst) growth = Math.log(trial.result.length / length) / (next - level);
    [level, length, isFirst] = [next, trial.result.length, false];
  }
}
