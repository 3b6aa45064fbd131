import { createPixels } from '../../src/engine/imaging/pixels';
import { readEveryWay } from '../../src/engine/phone/readEveryWay';
import { uprightText } from '../../src/engine/text/uprightText';

const PAGE = createPixels({ width: 100, height: 100 });
const WORDS = 'Certificate of insurance issued to Meera Nair of Bengaluru'.split(' ');

const lineOf = (boxAt, words = WORDS) => [words.map((text, at) => ({ text, box: boxAt(at) }))];
const level = (at) => ({ x: 10 * at, y: 20, width: 8, height: 4 });
const UPRIGHT = lineOf(level);
const DOWNWARDS = lineOf((at) => ({ x: 20, y: 10 * at, width: 4, height: 8 }));
const BACKWARDS = lineOf((at) => level(9 - at));
const JUMBLED = lineOf(level, 'a1eJ1J!1aD Jo aJueJnsu! panss1 o1 eJaaW J!eN'.split(' '));

async function read(answers) {
  const recognize = jest.fn(async () => answers.shift());
  const work = { signal: new AbortController().signal, onProgress: jest.fn() };
  const lines = await readEveryWay(PAGE, work, recognize);
  return { ...uprightText(lines.flat(), PAGE, 'ocr'), tries: recognize.mock.calls.length };
}

it.each([
  ['an upright page once', [UPRIGHT], { turn: 0, tries: 1 }],
  ['on when it finds nothing', [[], UPRIGHT], { turn: 90, tries: 2 }],
  ['on when the boxes run another way', [DOWNWARDS, BACKWARDS, UPRIGHT], { turn: 270, tries: 3 }],
  ['on when the words are jumbled', [JUMBLED, [], [], UPRIGHT], { turn: 180, tries: 4 }],
  ['a blank page every way and leaves it', [[], [], [], []], { turn: 0, tries: 4, words: [] }],
])('reads %s', async (_, answers, expected) => {
  expect(await read(answers)).toMatchObject(expected);
});

it('finds the slope of a tilted page from its square boxes', async () => {
  const { skew, words } = await read([lineOf((at) => ({ ...level(at), y: 20 + at }))]);
  expect(skew).toBeCloseTo(5.7, 1);
  expect(words.at(-1).box.y).toBeCloseTo(words[0].box.y, 1);
});
