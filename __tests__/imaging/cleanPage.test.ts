import { applyRecipe } from '../../src/engine/imaging/applyRecipe';
import { ramp } from '../../src/utils/numbers';
import { box, draw, INK, layers, levelsIn, oval, PAPER, plain, shaded, text } from './drawing';

const RECIPE = { crop: null, rotation: 0, filter: 'bw' };

const onPaper = (...paints) => layers(plain(PAPER), ...paints);
const clean = (paint) => applyRecipe(draw(640, 400, paint, { noise: 4 }), RECIPE, 640);

test('a hard shadow goes, and the small print under it stays', () => {
  const page = clean(
    shaded(onPaper(box(0.1, 0.1, 0.9, 0.5, text(80, 14))), (x) => 1 - 0.5 * ramp(x, 0.5, 0.515)),
  );
  expect(levelsIn(page, 0, 0.6, 1, 1).darkest).toBeGreaterThan(245);
  const inShadow = levelsIn(page, 0.6, 0.2, 0.8, 0.4);
  expect(inShadow.darkest).toBeLessThan(20);
  expect(inShadow.lightest).toBe(255);
});

test.each([
  ['fair', [228, 184, 160]],
  ['brown', [176, 120, 88]],
  ['dark', [84, 54, 40]],
])('a %s thumb goes with its nail, and the print beside it stays', (_, skin) => {
  const page = clean(
    onPaper(
      box(0.1, 0.3, 0.78, 0.7, text(60, 10)),
      oval(1, 0.5, 0.19, 0.13, skin),
      oval(0.89, 0.5, 0.04, 0.06, [215, 200, 205]),
    ),
  );
  expect(levelsIn(page, 0.79, 0, 1, 1).darkest).toBe(255);
  expect(levelsIn(page, 0.765, 0.45, 0.78, 0.55).darkest).toBeLessThan(20);
});

test.each([
  ['black', [30, 30, 30]],
  ['blue', [30, 80, 150]],
  ['skin-coloured', [130, 80, 55]],
])('a %s banner from edge to edge stays, with its light letters', (_, colour) => {
  const page = clean(
    onPaper(box(0, 0, 1, 0.2, plain(colour)), box(0.3, 0.06, 0.7, 0.18, text(20, 1, PAPER))),
  );
  expect(levelsIn(page, 0.03, 0.04, 0.25, 0.17).lightest).toBeLessThan(110);
  expect(levelsIn(page, 0.3, 0.06, 0.7, 0.14).lightest).toBe(255);
});

test('a portrait stays, in greys', () => {
  const portrait = layers(
    plain([170, 180, 190]),
    oval(0.5, 0.4, 0.36, 0.34, INK),
    oval(0.5, 0.52, 0.27, 0.3, [190, 135, 105]),
  );
  const page = clean(onPaper(box(0.04, 0.2, 0.3, 0.8, portrait)));
  const face = levelsIn(page, 0.14, 0.45, 0.2, 0.58);
  expect(face.darkest).toBeGreaterThan(90);
  expect(face.lightest).toBeLessThan(190);
  expect(levelsIn(page, 0.15, 0.26, 0.19, 0.3).lightest).toBeLessThan(30);
});

test('a pale red stamp over the edge and a blue signature stay', () => {
  const signature = (x, y) => Math.abs(y - 0.5 - 0.4 * Math.sin(x * 20)) < 0.06 && [90, 110, 190];
  const page = clean(
    onPaper(
      oval(0.95, 0.5, 0.1, 0.16, [205, 130, 120]),
      oval(0.95, 0.5, 0.094, 0.15, PAPER),
      box(0.1, 0.7, 0.4, 0.8, signature),
    ),
  );
  expect(levelsIn(page, 0.84, 0.48, 0.87, 0.52).darkest).toBeLessThan(160);
  expect(levelsIn(page, 0.1, 0.7, 0.4, 0.8).darkest).toBeLessThan(110);
});

test('a strip of table along the edge goes', () => {
  const page = clean(onPaper((x, y) => x < 0.01 * y && [70, 48, 34]));
  expect(levelsIn(page, 0, 0, 0.1, 1).darkest).toBeGreaterThan(245);
});

test.each([
  [1, 1],
  [2, 1500],
  [1500, 1],
])('blank paper of %d by %d pixels turns white', (width, height) => {
  const page = applyRecipe(draw(width, height, plain(PAPER)), RECIPE, 2000);
  expect(levelsIn(page, 0, 0, 1, 1).darkest).toBe(255);
});
