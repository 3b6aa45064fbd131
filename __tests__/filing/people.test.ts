import fc from 'fast-check';

import { likenessOf } from '../../src/services/filing/likeness';
import { findPilePeople } from '../../src/services/filing/pilePeople';
import { openFilingDesk } from '../support/filingDesk';

const card = (owner, more = {}) => ({ kind: 'aadhaar', docType: 'Aadhaar', owner, ...more });

test.each([
  ['Anil Gopal Joshi', 'MR. JOSHI ANIL GOPAL', 'same'],
  ['Anil Gopal Joshi', 'A. G. Joshi', 'fits'],
  ['Joshi Anil Gopal', 'Anil Joshi', 'fits'],
  ['K. Senthil', 'Senthil Krishnan', 'fits'],
  ['Sia Joshi', 'Tia Joshi', 'close'],
  ['Anil Gopal Joshi', 'Gopal Joshi', null],
  ['Gita Anil Joshi', 'A G Joshi', null],
  ['A G J', 'Anil Gopal Joshi', null],
  ['', '', null],
])('%s and %s: %s', (one, other, likeness) => {
  expect([likenessOf(one, other), likenessOf(other, one)]).toEqual([likeness, likeness]);
});

test('likeness goes both ways for any text', () => {
  const name = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc
      .array(fc.constantFrom('A', 'Anil', 'G', 'Gopal', 'Joshi', 'Josh'), { maxLength: 4 })
      .map((words) => words.join(' ')),
  );
  fc.assert(
    fc.property(name, name, (one, other) => likenessOf(one, other) === likenessOf(other, one)),
    { seed: 2, numRuns: 500 },
  );
});

test('a pile gives the same people in any order', () => {
  const household = {
    'Anil Gopal Joshi': [
      'Anil Gopal Joshi',
      'Joshi Anil Gopal',
      'Anil G Joshi',
      'A. G. Joshi',
      'Anil Joshi',
      'Anil Gopal Joshl',
    ],
    'Gopal Hari Joshi': ['Gopal Hari Joshi', 'G H Joshi', 'Gopal Joshi'],
    'Gita Anil Joshi': ['Gita Anil Joshi', 'Gita Joshi'],
    'Sia Anil Joshi': ['Sia Anil Joshi', 'Sia Joshi'],
    'Tia Anil Joshi': ['Tia Anil Joshi', 'Tia Joshi'],
  };
  const names = Object.values(household).flat();
  const sorted = (entries) =>
    Object.fromEntries(entries.map(([name, all]) => [name, [...all].sort()]));

  fc.assert(
    fc.property(fc.shuffledSubarray(names, { minLength: names.length }), (order) => {
      const people = findPilePeople(
        order.map((name) => ({ name, draftId: name })),
        [],
      );
      expect(sorted(people.map(({ name, draftIds }) => [name, draftIds]))).toEqual(
        sorted(Object.entries(household)),
      );
    }),
    { seed: 3, numRuns: 25 },
  );
});

test('a sibling one letter away is asked about, and the answer is remembered', async () => {
  const { file, suggest } = await openFilingDesk();
  const sia = await file(card('Sia Joshi'));

  const asked = await suggest(card('Tia Joshi'));
  expect(asked.personQuestion.candidates.map(({ id }) => id)).toEqual([sia.personId]);
  expect(asked.errors).toHaveProperty('person');

  await file(card('Siya Joshi'), { person: { id: sia.personId } });
  expect(await suggest(card('JOSHI SIYA'))).toMatchObject({
    name: 'Aadhaar – Sia Joshi',
    personQuestion: null,
  });
});

test('a known card number picks its holder under another name, but a masked one does not', async () => {
  const { file, suggest } = await openFilingDesk();
  const { personId } = await file(card('Gita Joshi', { idNumber: '2345 6789 0123' }));
  await file(card('Gita Joshi', { idNumber: 'XXXX XXXX 0123' }));

  expect((await suggest(card('Gita Kale', { idNumber: '234567890123' }))).form.person).toEqual({
    id: personId,
  });
  expect((await suggest(card('Uma Kale', { idNumber: 'XXXX XXXX 0123' }))).form.person).toBe('new');
});

test('a pile is confirmed once and saved together, leaving doubts and twins', async () => {
  const { core, inbox, drop } = await openFilingDesk();
  const ids = await drop(
    card('A G Joshi'),
    card('Anil Gopal Joshi', { idNumber: '1' }),
    card('Anil Joshi', { idNumber: '1' }),
    card('Gita Joshi', { year: 2011, doubtful: ['year'] }),
    card('Gita Kale'),
  );
  const choices = new Map([
    ['Anil Gopal Joshi', 'new'],
    ['Gita Joshi', 'new'],
    ['Gita Kale', { sameAs: 'Gita Joshi' }],
  ]);
  await inbox.confirmPeople(inbox.people.getState(), choices);

  expect(await inbox.saveSure(ids)).toBe(3);
  expect(
    core.library.visible
      .getState()
      .documents.map(({ displayName }) => displayName)
      .sort(),
  ).toEqual(['Aadhaar – Anil Gopal Joshi', 'Aadhaar – Anil Gopal Joshi', 'Aadhaar – Gita Joshi']);
  expect(
    inbox.items
      .getState()
      .map(({ concern }) => concern)
      .sort(),
  ).toEqual(['Check the year', 'May be a duplicate']);
});

test('a short number that two papers happen to share picks nobody', async () => {
  const { file, suggest } = await openFilingDesk();
  await file(card('Gita Joshi', { kind: 'employee_id', idNumber: '1042' }));

  const report = card('Uma Kale', { kind: 'lab_report', idNumber: '1042' });
  expect((await suggest(report)).form.person).toBe('new');
});

test('"same as" follows a name that is itself the same as another', async () => {
  const { inbox, drop, review } = await openFilingDesk();
  const ids = await drop(card('Gita Kale'), card('Gita Rao'), card('Gita Joshi'));
  const choices = new Map([
    ['Gita Kale', { sameAs: 'Gita Rao' }],
    ['Gita Rao', { sameAs: 'Gita Joshi' }],
    ['Gita Joshi', 'new'],
  ]);
  await inbox.confirmPeople(inbox.people.getState(), choices);

  expect(ids.map((id) => review(id).filing.name)).toEqual(Array(3).fill('Aadhaar – Gita Joshi'));
});
