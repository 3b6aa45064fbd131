import fc from 'fast-check';

import { createPersonService } from '../../src/services/library/personService';
import { addDocument, addPerson, changeDocument, field } from '../support/records';
import { openTestCore } from '../support/testCore';
import { addTheirPerson } from './theirRecords';

async function setUp() {
  const core = await openTestCore();
  const library = () => core.library.visible.getState();
  const names = () => library().people.map(({ displayName }) => displayName);
  return { core, people: createPersonService(core), library, names };
}

describe.each([
  ['our own', addPerson],
  ["another member's", addTheirPerson],
])('a person who is %s record', (_, addOne) => {
  test('is renamed, with the names of their documents', async () => {
    const { core, people, library, names } = await setUp();
    const personId = await addOne(core, 'Meera K Nair');
    const id = await addDocument(core, { docType: 'Passport', personId });

    await people.rename(personId, ' Meera   Iyer ');

    expect(names()).toEqual(['Meera Iyer']);
    expect(library().document(id).displayName).toBe('Passport – Meera Iyer');
    expect(library().person(personId).nameVariants).toContain('Meera K Nair');
  });

  test('is merged, with their documents and spellings', async () => {
    const { core, people, library, names } = await setUp();
    const [short, full] = [await addOne(core, 'M Nair'), await addOne(core, 'Meera Nair')];
    const id = await addDocument(core, { personId: short });

    await people.merge(short, full);

    expect(names()).toEqual(['Meera Nair']);
    expect(library().document(id).displayName).toBe('Letter – Meera Nair');
    expect(library().person(full).nameVariants.sort()).toEqual(['M Nair', 'Meera Nair']);
  });

  test('is removed, and their documents stay under the printed name', async () => {
    const { core, people, library, names } = await setUp();
    const personId = await addOne(core, 'Amma');
    const id = await addDocument(core, { personId, fields: [field('name', 'Meera Nair')] });

    await people.remove(personId);
    await people.add('Amma');

    expect(names()).toEqual(['Amma']);
    expect(library().document(id)).toMatchObject({
      personId: null,
      displayName: 'Letter – Meera Nair',
    });
  });

  test('keeps their lock through a rename and a merge', async () => {
    const { core, people, library } = await setUp();
    const [locked, other] = [await addOne(core, 'Riya'), await addOne(core, 'Riya Nair')];
    await addDocument(core, { personId: locked });
    await core.settings.update({ lockedPersonIds: [locked] });
    core.library.revealed.setState({ personIds: [locked] });

    await people.rename(locked, 'Ria');
    await people.merge(locked, other);
    core.library.revealed.setState({ personIds: [] });

    expect(library().people).toMatchObject([{ displayName: 'Riya Nair', concealed: true }]);
    expect(library().documents).toEqual([]);
  });
});

test('a name that is blank, too long or taken is refused', async () => {
  const { core, people, names } = await setUp();
  const meera = await people.add('Meera Nair');
  const arjun = await addTheirPerson(core, 'Arjun');

  await expect(people.add('  ')).rejects.toThrow('Type a name.');
  await expect(people.add('a'.repeat(81))).rejects.toThrow('up to 80 characters');
  await expect(people.add('Mrs NAIR MEERA')).rejects.toThrow('Meera Nair already has a drawer');
  await expect(people.rename(arjun, 'meera nair')).rejects.toThrow('already has a drawer');
  await people.rename(meera, 'Dr Meera Nair');

  expect(names()).toEqual(['Arjun', 'Dr Meera Nair']);
});

test("a name that was merged away is free again, unless another member's record holds it", async () => {
  const { core, people, names } = await setUp();
  await people.merge(await people.add('Riya'), await people.add('Diya'));
  await people.rename(await addTheirPerson(core, 'Arjun'), 'Appa');

  await people.add('Riya');
  await expect(people.add('Arjun')).rejects.toThrow('earlier name of Appa');

  expect(names().sort()).toEqual(['Appa', 'Diya', 'Riya']);
});

test('a shut drawer cannot be changed, and an open one with a lock cannot be removed', async () => {
  const { core, people, names } = await setUp();
  const [riya, diya] = [await people.add('Riya'), await people.add('Diya')];
  await core.settings.update({ lockedPersonIds: [riya] });

  await expect(people.rename(riya, 'Ria')).rejects.toThrow('Unlock Riya’s drawer');
  await expect(people.merge(riya, diya)).rejects.toThrow('Unlock Riya’s drawer');
  await expect(people.merge(diya, riya)).rejects.toThrow('Unlock Riya’s drawer');
  await expect(people.remove(riya)).rejects.toThrow('Unlock Riya’s drawer');
  core.library.revealed.setState({ personIds: [riya] });
  await expect(people.remove(riya)).rejects.toThrow('Turn off the lock');

  expect(names().sort()).toEqual(['Diya', 'Riya']);
});

test('after any renames, merges and removals, every record leads to the expected person', async () => {
  const slot = fc.nat(5);
  const household = fc.array(fc.record({ name: fc.nat(3), own: fc.boolean() }), {
    minLength: 6,
    maxLength: 6,
  });
  const steps = fc.array(fc.tuple(fc.constantFrom('rename', 'merge', 'remove'), slot, slot));

  const property = fc.asyncProperty(household, steps, async (records, edits) => {
    const { core, people, library, names } = await setUp();
    let expected = records.map(({ name }) => `Person ${name}`);
    const ids = [];
    for (const [index, { own }] of records.entries()) {
      ids.push(await (own ? addPerson : addTheirPerson)(core, expected[index]));
    }

    for (const [step, [edit, one, other]] of edits.entries()) {
      if (!expected[one] || !expected[other]) continue;
      const before = expected[one];
      const after = { rename: `Renamed ${step}`, merge: expected[other] }[edit];
      await people[edit](ids[one], edit === 'merge' ? ids[other] : after);
      expected = expected.map((name) => (name === before ? after : name));
    }

    expect(ids.map((id) => library().person(id)?.displayName)).toEqual(expected);
    expect(names().sort()).toEqual([...new Set(expected.filter(Boolean))].sort());
  });
  await fc.assert(property, { seed: 7, numRuns: 40 });
});

test('a rename does not keep the name that a misfiled paper prints', async () => {
  const { core, people, library } = await setUp();
  const personId = await addPerson(core, 'Riya');
  const id = await addDocument(core, { personId, fields: [field('name', 'Diya Nair')] });

  await people.rename(personId, 'Riya Nair');
  await changeDocument(core, id, { personId: null });

  expect(library().person(personId).nameVariants).toEqual(['Riya Nair', 'Riya']);
});
