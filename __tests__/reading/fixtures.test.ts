import { KINDS } from '../../src/reading/catalogue';
import { proposeDocument } from '../../src/reading/proposeDocument';
import { withCoarseBoxes } from './distortions';
import { FIXTURES } from './loadFixtures';

const words = (text) =>
  String(text)
    .toLowerCase()
    .match(/[\p{L}\d]+/gu) ?? [];
const squashed = (text) => words(text).join('');
const contains = (got, wanted) => squashed(got).includes(squashed(wanted));

const MATCHERS = {
  issuer: contains,
  detail: contains,
  owner: (got, wanted) => words(got).sort().join() === words(wanted).sort().join(),
};

/** Each field whose proposed value is none of the accepted ones, with that value. */
function mistakes(pages, expected) {
  const proposal = proposeDocument(pages, 'IN');
  const wrong = Object.entries(expected).flatMap(([field, accepted]) => {
    const got = field === 'kind' ? proposal.kind : (proposal[field]?.value ?? null);
    const matches = MATCHERS[field] ?? ((a, b) => squashed(a) === squashed(b));
    const isRight = [accepted]
      .flat()
      .some((wanted) => (wanted === null || got === null ? wanted === got : matches(got, wanted)));
    return isRight ? [] : [[field, { got, accepted }]];
  });
  return Object.fromEntries(wrong);
}

test('every kind has a fixture', () => {
  const covered = new Set(FIXTURES.map(({ expected }) => expected.kind));
  expect(KINDS.map(({ id }) => id).filter((id) => !covered.has(id))).toEqual([]);
});

test.each(FIXTURES)('reads $name', ({ pages, expected }) => {
  expect(mistakes(pages, expected)).toEqual({});
});

const oneOfEachKind = [
  ...new Map(FIXTURES.map((fixture) => [fixture.expected.kind, fixture])).values(),
];

test.each(oneOfEachKind)(
  'reads $name from the coarse boxes of phone OCR',
  ({ pages, expected }) => {
    expect(mistakes(pages.map(withCoarseBoxes), expected)).toEqual({});
  },
);
