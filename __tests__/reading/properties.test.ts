import fc from 'fast-check';

import { proposeDocument } from '../../src/reading/proposeDocument';
import { centreOf, contains, shownBox } from '../../src/utils/boxes';
import { FIXTURES } from './loadFixtures';
import { typeset } from './typeset';

const check = (property, numRuns) => fc.assert(property, { seed: 51, numRuns });

const VOCABULARY = [
  ...new Set(FIXTURES.flatMap(({ pages }) => pages[0].words.map(({ text }) => text))),
];
const printedWord = fc.nat(VOCABULARY.length - 1).map((index) => VOCABULARY[index]);
const fixture = fc.nat(FIXTURES.length - 1).map((index) => FIXTURES[index].pages);

const findingsOf = (proposal) =>
  Object.values(proposal)
    .flat()
    .filter((finding) => finding?.span);

test('no words and no boxes make the reader throw', () => {
  const measure = fc.oneof(fc.integer({ min: -20, max: 200 }), fc.double());
  const word = fc.record({
    text: fc.oneof(printedWord, fc.string({ unit: 'binary' })),
    box: fc.record({ x: measure, y: measure, width: measure, height: measure }),
    confidence: fc.double({ min: 0, max: 1 }),
  });
  const page = fc.record({
    width: measure,
    height: measure,
    words: fc.array(word, { size: 'medium' }),
    source: fc.constant('ocr'),
    turn: fc.constantFrom(0, 90, 180, 270),
  });
  check(
    fc.property(
      fc.array(page, { maxLength: 3 }),
      (pages) => typeof proposeDocument(pages, 'IN').kind === 'string',
    ),
    60,
  );
});

test('with any of its words replaced, every value of a paper cites a printed span', () => {
  const edits = fc.array(
    fc.tuple(fc.nat(), fc.oneof(printedWord, fc.string({ unit: 'grapheme' }))),
    { maxLength: 12 },
  );
  check(
    fc.property(fixture, edits, ([first, ...rest], replacements) => {
      const words = [...first.words];
      for (const [at, text] of replacements)
        words[at % words.length] = { ...words[at % words.length], text };
      const pages = [{ ...first, words }, ...rest];
      for (const { span, value } of findingsOf(proposeDocument(pages, 'IN'))) {
        const page = pages[span.page];
        expect(String(value).trim()).not.toBe('');
        expect(
          page.words.some(({ box }) => contains(span.box, centreOf(shownBox(page, box)))),
        ).toBe(true);
      }
    }),
    80,
  );
});

test('the order in which a PDF draws its words changes nothing', () => {
  const shuffled = fixture
    .filter(([page]) => page.source === 'pdf')
    .chain(([page]) =>
      fc
        .shuffledSubarray(page.words, { minLength: page.words.length })
        .map((words) => [page, { ...page, words }]),
    );
  check(
    fc.property(shuffled, ([page, redrawn]) => {
      expect(proposeDocument([redrawn], 'IN')).toEqual(proposeDocument([page], 'IN'));
    }),
    25,
  );
});

// A pattern that backtracks would not finish these, so the test's time limit catches it.
test.each([
  'a',
  '1',
  '<',
  'Mr ',
  '1/',
  'A. ',
  '(a) ',
  '/ a ',
  'Name : ',
  '01/01/2026 to ',
  'Bank of ',
  'MH 12 ',
])('a policy full of "%s" is read to the end', (piece) => {
  const rows = Array(8).fill(`Policy No ${piece.repeat(120)}!`);
  const pages = typeset(
    ['# Private Car Package Policy', 'Premium 14410 IDV 210000', ...rows].join('\n'),
  );
  expect(proposeDocument(pages, 'IN').kind).toBe('car_policy');
});

test('the work has a ceiling: pages past the first few are never looked at', () => {
  const [page] = typeset('# Tax Invoice\nInvoice No: 4418\nDate: 14/03/2026');
  const untouchable = new Proxy(page, {
    get: () => {
      throw new Error('A late page was read');
    },
  });
  const pages = [...Array(8).fill(page), ...Array(992).fill(untouchable)];
  expect(proposeDocument(pages, 'IN').idNumber.value).toBe('4418');
});
