import fc from 'fast-check';

import { createSearchService } from '../../src/services/search/searchService';
import { findSnippet } from '../../src/services/search/snippet';
import { holds, searchKeyOf, termsOf } from '../../src/utils/searchKey';
import { addDocument, addPerson, changeDocument, field } from '../support/records';
import { openTestCore } from '../support/testCore';

async function libraryOf(documents) {
  const core = await openTestCore();
  const searcher = await createSearchService(core).open();
  const personId = await addPerson(core, 'Meera Nair');
  for (const [id, { mine, ...document }] of Object.entries(documents)) {
    await addDocument(core, { id, personId: mine ? personId : null, ...document });
  }
  const find = (query) => searcher.find(core.library.visible.getState(), query);
  return { core, searcher, personId, find, ids: (query) => find(query).map(({ id }) => id) };
}

test.each(['MH-12-UX-4827', 'mh12ux4827', '4827', 'MH 12 UX 4827'])(
  '%s finds a plate however it is printed',
  async (query) => {
    const { ids } = await libraryOf({
      a: { text: 'Regn. No. MH-12-UX-4827 Pune' },
      b: { text: 'Vehicle:MH12UX4827' },
      c: { text: 'the car MH 12 UX 4827, white' },
      other: { text: 'MH 12 VK 0913' },
    });
    expect(ids(query)).toEqual(['a', 'b', 'c']);
  },
);

test.each([
  ['RESUME cafe', 'Café résumé', true],
  ['बीमा', 'जीवन बीमा निगम', true],
  ['बीमा', 'बम', false],
  ['காப்பீடு', 'மருத்துவ காப்பீடு', true],
  ['文字识别', '这是文字识别的示例', true],
  ['(depreciation*', 'Nil Depreciation', true],
  ['.*', 'anything', false],
  ['pan', 'the company', false],
])('%s in "%s": %s', async (query, text, isFound) => {
  expect((await libraryOf({ a: { text } })).ids(query)).toEqual(isFound ? ['a'] : []);
});

test.each([
  ['aadhar', 'aadhaar', 'id_number'],
  ['DL', 'driving_licence', 'id_number'],
  ['license', 'driving_licence', 'id_number'],
  ['RC', 'vehicle_registration', 'registration_no'],
  ['meera pan', 'pan', 'id_number'],
])('"%s" puts the ID first, with its number', async (query, kind, fieldKind) => {
  const { searcher, find } = await libraryOf({
    a: { text: `${query} is quoted here`, fields: [field('id_number', 'OTHER')] },
    card: { kind, mine: true, fields: [field(fieldKind, 'AB 1234')] },
  });
  expect(
    find(query).map((document) => [document.id, searcher.numberFor(document, query)?.value]),
  ).toEqual([
    ['card', 'AB 1234'],
    ['a', undefined],
  ]);
});

test('a given name ranks above the same name in the middle of another', async () => {
  const { core, ids } = await libraryOf({ hers: { kind: 'pan', mine: true } });
  await addDocument(core, {
    id: 'daughters',
    kind: 'pan',
    personId: await addPerson(core, 'Riya Meera Nair'),
  });
  expect(ids('meera pan')).toEqual(['hers', 'daughters']);
});

test('a snippet marks the match and knows its page', async () => {
  const { searcher, find } = await libraryOf({
    a: { text: 'first page\fIssued for MH 12 UX 4827 today' },
  });
  const { pageIndex, parts } = await searcher.snippetFor(find('12ux4827')[0], '12ux4827');
  expect([pageIndex, parts.filter(({ isMatch }) => isMatch).map(({ text }) => text)]).toEqual([
    1,
    ['12', 'UX', '4827'],
  ]);
});

test('results follow an edit, the bin and a lock', async () => {
  const { core, personId, ids } = await libraryOf({
    a: { text: 'zephyr' },
    b: {},
    c: { text: 'zephyr', mine: true },
  });
  expect(ids('zephyr')).toEqual(['a', 'c']);
  await changeDocument(core, 'b', { issuer: 'Zephyr' });
  expect(ids('zephyr')).toEqual(['b', 'a', 'c']);

  await changeDocument(core, 'a', { binnedAt: 1 });
  await core.settings.update({ lockedPersonIds: [personId] });
  expect(ids('zephyr')).toEqual(['b']);
});

test('any word of any text, typed as printed, finds that text and a snippet', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.stringMatching(/^[A-Za-z0-9/(*.-]{1,8}$/),
  );
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), fc.nat(), (words, pick) => {
      const text = words.join(' ');
      for (const term of termsOf(words[pick % words.length])) {
        expect(holds(searchKeyOf(text), term)).toBe(true);
        expect(findSnippet(text, [term])).not.toBeNull();
      }
    }),
    { seed: 4, numRuns: 300 },
  );
});
