import fc from 'fast-check';

import { uprightText } from '../../src/engine/text/uprightText';
import { boundsOf, cornersOf, rotateAbout, shownBox } from '../../src/utils/boxes';
import { plainText } from '../../src/utils/plainText';

const SIZE = { width: 1200, height: 900 };
const ROWS = ['Policy number 4821', 'Valid until March', 'Insured Meera Nair'];

/** The rows' words, as they lie once the paper is turned about the picture's centre. */
const lying = (degrees) =>
  ROWS.flatMap((row, line) =>
    row.split(' ').map((text, column) => ({
      text,
      confidence: 1,
      quad: cornersOf({ x: 300 + 220 * column, y: 400 + 30 * line, width: 120, height: 20 })
        .map((corner) => rotateAbout({ x: 600, y: 450 }, corner, degrees))
        .map(({ x, y }) => ({ x: x / SIZE.width, y: y / SIZE.height })),
    })),
  );

it('levels the rows at any angle, and can still point to each word on the page as shown', () => {
  const angle = fc.integer({ min: 0, max: 359 }).filter((degrees) => degrees % 90 !== 45);
  fc.assert(
    fc.property(angle, (degrees) => {
      const placed = lying(degrees).reverse();
      const text = uprightText(placed, SIZE, 'ocr');
      expect(plainText(text)).toBe(ROWS.join('\n'));
      text.words.forEach(({ box }, index) => {
        const sides = Object.entries(boundsOf(placed[index].quad));
        for (const [side, value] of sides) expect(shownBox(text, box)[side]).toBeCloseTo(value, 3);
      });
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('leaves a page with no words as it is', () => {
  expect(uprightText([], SIZE, 'ocr')).toEqual({
    ...SIZE,
    words: [],
    source: 'ocr',
    turn: 0,
    skew: 0,
  });
});

it('does not turn a picture for a few stray marks', () => {
  const marks = lying(180)
    .slice(0, 3)
    .map((word, index) => ({ ...word, text: 'X4y'[index] }));
  expect(uprightText(marks, SIZE, 'ocr').turn).toBe(0);
});

it('follows a passport’s machine line over its sideways notes, and print over a watermark', () => {
  const machineLine = { ...lying(0)[0], text: 'P<INDNAIR<<MEERA<<<<<<<<<<<<<<' };
  expect(uprightText([machineLine, ...lying(90)], SIZE, 'ocr').turn).toBe(0);

  const watermark = Array(50).fill({ ...lying(-30)[0], text: 'DUPLICATE' });
  expect(uprightText([...watermark, ...lying(0)], SIZE, 'pdf')).toMatchObject({ turn: 0, skew: 0 });
});
