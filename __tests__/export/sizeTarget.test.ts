import fc from 'fast-check';

import { findBestFit } from '../../src/engine/copies/findBestFit';
import { parseSizeTarget } from '../../src/utils/sizeTarget';

test.each([
  ['300', 300_000],
  [' 50kb ', 50_000],
  ['1.5 MB', 1_500_000],
  ['.5m', 500_000],
  ['1,024 KB', 1_024_000],
])('%j is %i bytes', (text, maxBytes) => {
  expect(parseSizeTarget(text)).toEqual({ maxBytes });
});

test.each(['', 'small', '-5', '0', '2', '1,5 MB', '1e3', '3 GB', '900 MB'])(
  '%j is refused',
  (text) => {
    expect(parseSizeTarget(text)).toEqual({ error: expect.any(String) });
  },
);

test('the search ends on the highest level that fits, however sizes grow', async () => {
  const steps = fc.array(fc.nat(400), { minLength: 1, maxLength: 100, size: 'max' });
  await fc.assert(
    fc.asyncProperty(steps, fc.nat(20_000), async (growth, limit) => {
      let total = 100;
      const sizes = growth.map((step) => (total += step));
      const expected = { level: 50, length: 5000, growth: 0.02 };
      const search = { topLevel: sizes.length - 1, maxLength: limit, expected };
      const { level } = await findBestFit(search, async (at) => ({
        length: sizes[at],
      }));
      expect(level).toBe(
        Math.max(
          0,
          sizes.findLastIndex((size) => size <= limit),
        ),
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});
