interface Trial<Result> {
  level: number;
  result: Result;
}

/**
 * The highest level from 0 to `topLevel` whose result is no longer than `maxLength`, or level 0 when
 * none is. A trial encodes every page, so each guess is aimed by the sizes seen so far.
 */
export async function findBestFit<Result extends { length: number }>(
  topLevel: number,
  maxLength: number,
  make: (level: number) => Promise<Result>,
): Promise<Trial<Result>> {
  const tryLevel = async (level: number) => ({ level, result: await make(level) });
  let best = await tryLevel(0);
  if (best.result.length > maxLength) return best;

  let tooHigh = topLevel + 1;
  let latest = best;
  let aim = topLevel / 2;
  while (tooHigh - best.level > 1) {
    const trial = await tryLevel(Math.min(tooHigh - 1, Math.max(best.level + 1, Math.floor(aim))));
    if (trial.result.length <= maxLength) best = trial;
    else tooHigh = trial.level;

    const growth =
      Math.log(trial.result.length / latest.result.length) / (trial.level - latest.level);
    aim =
      growth > 0
        ? trial.level + Math.log(maxLength / trial.result.length) / growth
        : (best.level + tooHigh) / 2;
    latest = trial;
  }
  return best;
}
