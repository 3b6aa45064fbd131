import { detectOutline } from '../../src/engine/imaging/detectOutline';
import { project, squareToQuad } from '../../src/engine/imaging/homography';
import { distance } from '../../src/engine/imaging/quad';
import { cornersOf } from '../../src/utils/boxes';
import { box, draw, INK, laidOn, layers, oval, PAPER, plain, quad, shaded, text } from './drawing';

const SHEET = quad([0.2, 0.14], [0.79, 0.17], [0.86, 0.87], [0.12, 0.84]);
const CARD = quad([0.12, 0.33], [0.87, 0.3], [0.9, 0.66], [0.11, 0.68]);

const letter = layers(plain(PAPER), box(0.1, 0.1, 0.9, 0.8, text(30, 20)));
const darkTable = plain([70, 48, 34]);
const checkedCloth = (x, y) => {
  const stripes = (((x * 9 + y) | 0) % 2) + (((y * 12 - x + 1) | 0) % 2);
  return [30 + 30 * stripes, 60 + 45 * stripes, 110 + 55 * stripes];
};
const bordered = layers(
  plain(PAPER),
  box(0.07, 0.05, 0.93, 0.95, plain(INK)),
  box(0.078, 0.056, 0.922, 0.944, letter),
);

const photo = (...paints) => draw(360, 480, layers(...paints), { noise: 5 });

function expectCorners(found, wanted) {
  expect(found).not.toBeNull();
  expect(Math.max(...wanted.map((corner, index) => distance(corner, found[index])))).toBeLessThan(
    0.015,
  );
}

describe('finds the corners, clockwise from the top left, of', () => {
  test.each([
    ['a dark table', darkTable],
    ['a checked cloth', checkedCloth],
    ['a table nearly as pale', plain([216, 214, 211])],
  ])('a sheet on %s', (_, table) => {
    expectCorners(detectOutline(photo(table, laidOn(SHEET, letter))), SHEET);
  });

  test('a sheet under a shadow and a thumb', () => {
    const scene = layers(
      darkTable,
      laidOn(SHEET, letter),
      oval(0.5, 0.92, 0.07, 0.14, [190, 130, 105]),
    );
    expectCorners(detectOutline(photo(shaded(scene, (x, y) => (x + y > 1.2 ? 0.55 : 1)))), SHEET);
  });

  test('a sheet with bowed sides', () => {
    const bowed = (x, y) => Math.abs(x - 0.5) < 0.5 - 0.08 * y * (1 - y) && letter(x, y);
    expectCorners(detectOutline(photo(darkTable, laidOn(SHEET, bowed))), SHEET);
  });

  test('a certificate, not of its printed border', () => {
    expectCorners(detectOutline(photo(plain([216, 214, 211]), laidOn(SHEET, bordered))), SHEET);
  });

  test('a rounded card, with its dark banner', () => {
    const banner = layers(plain([20, 80, 140]), box(0.2, 0.3, 0.8, 0.9, text(20, 1, PAPER)));
    const face = layers(
      plain(PAPER),
      box(0, 0, 1, 0.2, banner),
      box(0.1, 0.3, 0.9, 0.9, text(28, 7)),
    );
    const rounded = (x, y) => {
      const [across, down] = [(Math.abs(x - 0.5) - 0.46) / 0.04, (Math.abs(y - 0.5) - 0.44) / 0.06];
      return (across < 0 || down < 0 || across ** 2 + down ** 2 < 1) && face(x, y);
    };
    expectCorners(detectOutline(photo(darkTable, laidOn(CARD, rounded))), CARD);
  });

  test('a receipt that runs out of the shot', () => {
    const receipt = quad([0.3, 0.1], [0.7, 0.1], [0.76, 1], [0.26, 1]);
    expectCorners(detectOutline(photo(darkTable, laidOn(receipt, letter))), receipt);
  });

  test('a sheet in an image that was not shrunk first', () => {
    expectCorners(detectOutline(draw(720, 960, layers(darkTable, laidOn(SHEET, letter)))), SHEET);
  });
});

describe('keeps the whole image of', () => {
  const panel = layers(plain([170, 195, 225]), box(0.1, 0.1, 0.9, 0.9, text(28, 10)));
  const linesOn = (corners, tops) =>
    tops.map((y) =>
      cornersOf({ x: 0.1, y, width: 0.8, height: 0.04 }).map((point) =>
        project(squareToQuad(corners), point),
      ),
    );

  test.each([
    ['a bare cloth', checkedCloth],
    ['a cropped letter', letter],
    ['a cropped page with a border', bordered],
    ['a cropped page with a tinted panel', layers(letter, laidOn(CARD, panel))],
    ['a card on a scanner', layers(plain([252, 252, 252]), box(0.2, 0.1, 0.8, 0.4, panel))],
    [
      'two sides of a card on a table',
      layers(darkTable, box(0.05, 0.08, 0.7, 0.4, panel), box(0.3, 0.55, 0.95, 0.87, panel)),
    ],
  ])('%s', (_, paint) => {
    expect(detectOutline(photo(paint))).toBeNull();
  });

  test('a panel once OCR finds a single line on the paper around it', () => {
    const shot = photo(plain([215, 212, 205]), laidOn(CARD, panel));
    const tops = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8];
    expectCorners(detectOutline(shot, linesOn(CARD, tops)), CARD);
    expect(detectOutline(shot, linesOn(CARD, [...tops, 1.4]))).toBeNull();
  });

  test.each([
    [1, 1],
    [2, 900],
    [900, 3],
    [9, 9],
  ])('%d by %d pixels', (width, height) => {
    expect(detectOutline(draw(width, height, letter, { noise: 40 }))).toBeNull();
  });
});
