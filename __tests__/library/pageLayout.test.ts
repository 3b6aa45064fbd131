import fc from 'fast-check';

import { centreOf } from '../../src/utils/boxes';
import { followPoint, layOutPages, PAGE_GAP, pagesInView } from '../../src/utils/pageLayout';

const A4 = { width: 1654, height: 2339 };
const PHONE = { width: 358, height: 320 };

test('of a thousand pages, the one scrolled to is current and at most two are in view', () => {
  const layout = layOutPages(Array(1000).fill(A4), PHONE, 1);

  for (const index of [0, 1, 499, 999]) {
    const { first, current, last } = pagesInView(
      layout,
      layout.frames[index].y - PAGE_GAP,
      PHONE.height,
    );
    expect(current).toBe(index);
    expect(last - first).toBeLessThan(2);
  }
});

test('the counter reaches a short last page', () => {
  const layout = layOutPages([A4, { width: 1000, height: 200 }], PHONE, 1);
  expect(pagesInView(layout, layout.height - PHONE.height, PHONE.height).current).toBe(1);
});

test('a zoom keeps a point on the same spot of its page', () => {
  const side = fc.integer({ min: 200, max: 2400 });
  const size = fc.record({ width: side, height: side });
  const zooms = fc.double({ min: 1, max: 5, noNaN: true });

  const property = fc.property(
    fc.array(size, { minLength: 1 }),
    size,
    zooms,
    (shapes, viewport, zoom) => {
      const [before, after] = [
        layOutPages(shapes, viewport, 1),
        layOutPages(shapes, viewport, zoom),
      ];
      const { x, y } = centreOf(after.frames.at(-1));
      expect(followPoint(centreOf(before.frames.at(-1)), before, after)).toEqual({
        x: expect.closeTo(x),
        y: expect.closeTo(y),
      });
    },
  );
  fc.assert(property, { seed: 7 });
});
