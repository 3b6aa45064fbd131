import fc from 'fast-check';
import { z } from 'zod';

import { FakeKeyValueStore } from '../../dev/FakeKeyValueStore';
import { Database } from '../../src/database/Database';
import { createSoleTab } from '../../src/platform/phone/soleTab';

const NOTES = { name: 'notes', schema: z.string(), bucketCount: 2 };
const COUNTS = { name: 'counts', schema: z.int(), bucketCount: 1 };

function device() {
  const storage = new FakeKeyValueStore();
  const tabs = createSoleTab();
  const open = () => new Database(storage, tabs);
  const stored = async (table) => Object.fromEntries((await open().load(table)).getState());
  return { storage, open, stored };
}

test('a refused write changes neither storage nor memory', async () => {
  const { storage, open, stored } = device();
  const database = open();
  const notes = await database.load(NOTES);
  await database.write((change) => change.put(NOTES, 'a', 'old'));

  storage.beforeWrite = () => Promise.reject(new Error('Disk full'));
  const write = database.write((change) => {
    change.put(NOTES, 'a', 'new');
    change.put(COUNTS, 'n', 1);
  });

  await expect(write).rejects.toThrow('Disk full');
  expect(notes.getState().get('a')).toBe('old');
  expect([await stored(NOTES), await stored(COUNTS)]).toEqual([{ a: 'old' }, {}]);
});

test('an invalid row stops its whole change', async () => {
  const { open, stored } = device();
  const write = open().write((change) => {
    change.put(NOTES, 'a', 'fine');
    change.put(COUNTS, 'n', 1.5);
  });
  await expect(write).rejects.toThrow('counts is not valid');
  expect(await stored(NOTES)).toEqual({});
});

test('two tabs that count at once lose no count', async () => {
  const { open, stored } = device();
  const tabs = [open(), open()];
  await Promise.all(tabs.map((tab) => tab.load(COUNTS)));
  const addOne = (tab) =>
    tab.write((change) => change.put(COUNTS, 'n', (change.get(COUNTS, 'n') ?? 0) + 1));

  await Promise.all([...tabs, ...tabs, ...tabs].map(addOne));

  expect(await stored(COUNTS)).toEqual({ n: 6 });
});

test('any writes from two tabs end as they would on one map', () => {
  const step = fc.tuple(
    fc.nat(1),
    fc.constantFrom('a', 'b', 'c', '__proto__'),
    fc.option(fc.string({ unit: 'binary' })),
  );
  return fc.assert(
    fc.asyncProperty(fc.array(step), async (steps) => {
      const { open } = device();
      const tabs = [open(), open()];
      const seenByFirst = await tabs[0].load(NOTES);
      const model = new Map();
      for (const [tab, id, text] of steps) {
        await tabs[tab].write((change) =>
          text === null ? change.remove(NOTES, id) : change.put(NOTES, id, text),
        );
        if (text === null) model.delete(id);
        else model.set(id, text);
      }
      await tabs[0].refresh();
      expect(seenByFirst.getState()).toEqual(model);
      expect((await open().load(NOTES)).getState()).toEqual(model);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a long row is stored in whole parts far under 2 MB, and leaves nothing when removed', async () => {
  const { storage, open } = device();
  const text = `${'🙂'.repeat(200_000)}x${'🙂'.repeat(200_000)}${'बीमा'.repeat(200_000)}`;
  await open().write((change) => change.put(NOTES, 'a', text));

  for (const value of storage.values.values()) {
    expect(Buffer.byteLength(value)).toBeLessThan(1_000_000);
    expect(value.isWellFormed()).toBe(true);
  }
  expect((await open().read(NOTES, 'a')) === text).toBe(true);

  await open().write((change) => change.remove(NOTES, 'a'));
  expect([...storage.values.values()].join('')).not.toContain('बीमा');
});

test('a damaged row is counted and kept, and its neighbours still open', async () => {
  const { storage, open } = device();
  await open().write((change) => ['a', 'b'].forEach((id) => change.put(COUNTS, id, 7)));
  storage.values.set('counts/0', storage.values.get('counts/0').replace('["a",7]', '["a",7'));

  const database = open();
  const counts = await database.load(COUNTS);
  await database.write((change) => change.put(COUNTS, 'c', 8));

  expect(Object.fromEntries(counts.getState())).toEqual({ b: 7, c: 8 });
  expect(database.damagedRowCount).toBe(1);
  expect(storage.values.get('counts/0')).toContain('["a",7');
});

test('a library from a newer version is refused untouched', async () => {
  const { storage, open } = device();
  storage.values.set('format', '2');
  await expect(open().write((change) => change.put(COUNTS, 'n', 1))).rejects.toThrow(
    'newer version',
  );
  expect([...storage.values]).toEqual([['format', '2']]);
});
