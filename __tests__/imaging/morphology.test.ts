import fc from 'fast-check';
import { dilate, erode } from '../../src/engine/imaging/morphology';
import { planeOf } from '../../src/engine/imaging/plane';

test.each([
  ['dilate', dilate, Math.max],
  ['erode', erode, Math.min],
])('%s agrees with a search of the square around each pixel', (_, filter, pick) => {
  const length = fc.integer({ min: 1, max: 12 });
  const levels = fc.uint8Array({ minLength: 144, maxLength: 144 });
  fc.assert(
    fc.property(length, length, length, levels, (width, height, radius, values) => {
      const plane = planeOf({ width, height }, (index) => values[index]);
      const isNear = (a, b) =>
        Math.abs((a % width) - (b % width)) <= radius &&
        Math.abs(Math.floor(a / width) - Math.floor(b / width)) <= radius;
      const searched = planeOf(plane, (index) =>
        pick(...plane.values.filter((_, other) => isNear(index, other))),
      );
      expect(filter(plane, radius)).toEqual(searched);
    }),
    { seed: 1, numRuns: 40 },
  );
});
