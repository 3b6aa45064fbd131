import { evenOut, INK } from '../../src/engine/ocr/cleanStrip';
import { detectLines } from '../../src/engine/ocr/detectLines';
import { readBothScripts } from '../../src/engine/ocr/devanagari';
import { createGrey } from '../../src/engine/ocr/grey';
import { createSecondOpinion } from '../../src/engine/ocr/secondOpinion';

function drawn(width, height, levelAt) {
  const image = createGrey(width, height);
  for (let at = 0; at < image.data.length; at++)
    image.data[at] = levelAt(at % width, (at / width) | 0);
  return image;
}

const word = (text, confidence, left = 0) => ({ text, confidence, left, right: left + 90 });
const spelt = (text, confidence) =>
  [...text].map((letter, at) => ({ text: letter, confidence, left: 8 * at, right: 8 * at + 8 }));
const textsOf = (words) => words.map(({ text }) => text);
const isStroke = (x, y) => x % 16 < 4 && y >= 12 && y < 36;
const STRIP = drawn(400, 48, (x, y) => (isStroke(x, y) ? 0 : 255));

it.each([
  ['dark print under a shadow', (x, y) => (x < 200 ? 1 : 0.35) * (isStroke(x, y) ? 60 : 220)],
  ['light print on a banner', (x, y) => (isStroke(x, y) ? 240 : 70)],
  ['faint print', (x, y) => (isStroke(x, y) ? 190 : 225)],
])('evens %s to black on white', (_, levelAt) => {
  const { data } = evenOut(drawn(400, 48, levelAt));
  const wrong = data.filter((level, at) => level < INK !== STRIP.data[at] < INK);
  expect(wrong.length / data.length).toBeLessThan(0.01);
});

it('keeps blank paper from the detector, and still places each line where it is printed', async () => {
  const isPrint = (x, y) =>
    x >= 200 && x < 500 && [100, 800].some((top) => y >= top && y < top + 8);
  let seen = 0;
  const mapText = async (band) => {
    seen += band.data.length;
    return { ...band, data: band.data.map((level) => 255 - level) };
  };
  const lines = await detectLines(
    drawn(700, 900, (x, y) => (isPrint(x, y) ? 90 * (x % 2) : 255)),
    { mapText },
  );
  expect(lines.map(({ centre }) => centre)).toEqual([
    { x: 350, y: 104 },
    { x: 350, y: 804 },
  ]);
  expect(seen).toBeLessThan(0.1 * 700 * 900);
});

describe('the second opinion', () => {
  const check = async (words, characters) => {
    const readCharacters = jest.fn().mockResolvedValue(characters);
    const reading = await createSecondOpinion({ readCharacters })(
      Promise.resolve({ strip: STRIP, words }),
    );
    return { texts: textsOf(reading.words), asked: readCharacters.mock.calls.length };
  };

  it('is not asked about sure words', async () => {
    expect(await check([word('Policy', 0.96)], [])).toEqual({ texts: ['Policy'], asked: 0 });
  });

  it('corrects a code, however sure Tesseract was, and leaves its label', async () => {
    const { texts } = await check(
      [word('Vehicle', 0.96), word('KAO05MN', 0.92, 110)],
      spelt('KA05MN', 0.99),
    );
    expect(texts).toEqual(['Vehicle', 'KA05MN']);
  });

  it('is set aside when it is unsure itself', async () => {
    expect((await check([word('Meera', 0.6)], spelt('Nccra', 0.7))).texts).toEqual(['Meera']);
  });

  it.each([
    ['Prénoms', 'Prenoms'],
    ['Sex/Sexe', 'SexSexe'],
    ['Om', 'om'],
  ])('keeps what it misses in %s', async (first, second) => {
    expect((await check([word(first, 0.6)], spelt(second, 0.99))).texts).toEqual([first]);
  });
});

describe('Hindi', () => {
  const readings = {
    latin: [word('wr', 0.3), word('fafa/DOB:', 0.4, 100), word('Surname', 0.7, 200)],
    devanagari: [word('जन्म', 0.95), word('तिथि/008:', 0.8, 100), word('50826', 0.9, 200)],
  };
  const models = { readWords: async (_, script) => readings[script] };

  it('takes only Devanagari from the Hindi reading', async () => {
    const withHeadline = drawn(400, 48, (x, y) =>
      isStroke(x, y) || (y === 14 && x < 80) ? 0 : 255,
    );
    expect(textsOf(await readBothScripts(withHeadline, models))).toEqual([
      'जन्म',
      'तिथि/DOB:',
      'Surname',
    ]);
  });

  it('is not tried on a line with no headline', async () => {
    expect(await readBothScripts(STRIP, models)).toBe(readings.latin);
  });
});
