import fc from 'fast-check';
import { applyRecipe } from '../../src/engine/imaging/applyRecipe';
import { framedSize, toFramed } from '../../src/engine/imaging/framing';
import { UNCROPPED } from '../../src/utils/cropping';
import { box, draw, INK, laidOn, layers, levelsIn, PAPER, plain, quad } from './drawing';

const PHOTO = { width: 3000, height: 4000 };
const UNEDITED = { crop: null, rotation: 0, filter: 'original' };
const CROP = quad([0.3, 0.1], [0.75, 0.15], [0.95, 0.9], [0.1, 0.85]);

/** An A4 sheet seen through a pinhole, tipped back by `pitch` and sideways by `yaw` degrees. */
function photographA4(pitch, yaw, focal) {
  const [back, aside] = [pitch, yaw].map((degrees) => (degrees * Math.PI) / 180);
  return UNCROPPED.map((corner) => {
    const [across, down] = [(corner.x - 0.5) * 210, (corner.y - 0.5) * 297];
    const rise = down * Math.sin(back);
    const x = across * Math.cos(aside) - rise * Math.sin(aside);
    const scale = focal / (focal / 9 + across * Math.sin(aside) + rise * Math.cos(aside));
    return {
      x: 0.5 + (x * scale) / PHOTO.width,
      y: 0.5 + (down * Math.cos(back) * scale) / PHOTO.height,
    };
  });
}

test('a tilted A4 sheet gets its true proportions back', () => {
  const tilt = fc.integer({ min: -35, max: 35 });
  fc.assert(
    fc.property(tilt, tilt, fc.integer({ min: 3100, max: 3900 }), (pitch, yaw, focal) => {
      const { width, height } = framedSize(PHOTO, {
        crop: photographA4(pitch, yaw, focal),
        rotation: 0,
      });
      expect(Math.abs(height / width / Math.SQRT2 - 1)).toBeLessThan(0.05);
    }),
    { seed: 1 },
  );
});

test('a quarter turn swaps the sides', () => {
  expect(framedSize(PHOTO, { crop: null, rotation: 270 })).toEqual({ width: 4000, height: 3000 });
});

test.each([
  [0, 0.2, 0.3],
  [90, 0.7, 0.2],
  [180, 0.8, 0.7],
  [270, 0.3, 0.8],
])('cropped and turned by %d, a mark lies at %d, %d', (rotation, x, y) => {
  const marked = layers(plain(PAPER), box(0.15, 0.25, 0.25, 0.35, plain(INK)));
  const source = draw(150, 200, layers(plain([90, 0, 0]), laidOn(CROP, marked)));
  const page = applyRecipe(source, { ...UNEDITED, crop: CROP, rotation }, 1000);
  expect(levelsIn(page, x - 0.02, y - 0.02, x + 0.02, y + 0.02).lightest).toBe(INK[0]);

  const mapped = toFramed({ crop: null, rotation })({ x: 0.2, y: 0.3 });
  expect(mapped).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test('an unedited page keeps every pixel and is not enlarged', () => {
  const source = draw(37, 23, plain([120, 130, 140]), { noise: 200 });
  expect(applyRecipe(source, UNEDITED, 1000)).toEqual(source);
});

test.each([130, 90, 70, 31])('fine stripes shrunk to %d pixels become an even grey', (maxSide) => {
  const stripes = draw(300, 40, (x) => (Math.floor(x * 300) % 2 ? [255, 255, 255] : [0, 0, 0]));
  const page = applyRecipe(stripes, UNEDITED, maxSide);
  const { darkest, lightest } = levelsIn(page, 0, 0, 1, 1);
  expect(page.width).toBe(maxSide);
  expect(lightest - darkest).toBeLessThan(45);
});

test('grey removes colour and leaves the source alone', () => {
  const source = draw(1, 1, plain([200, 100, 50]));
  expect([...applyRecipe(source, { ...UNEDITED, filter: 'grey' }, 10).data]).toEqual([
    124, 124, 124, 255,
  ]);
  expect([...source.data]).toEqual([200, 100, 50, 255]);
});
