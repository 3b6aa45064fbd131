import { enqueue } from '../../src/database/repositories/outboxRepository';
import { addDocument, changeDocument } from '../support/records';
import { DAY } from '../support/testCore';
import {
  addLaptop,
  createDevice,
  invite,
  OFFLINE,
  ONLINE,
  passTime,
  startLibrary,
  sync,
  unreachable,
} from './household';

const id = 'letter';

async function twoDevices() {
  const { server, phone } = await startLibrary();
  await addDocument(phone, { id, text: 'Dear Meera' });
  return { server, phone, laptop: await addLaptop(server, phone) };
}

const erase = (device) =>
  device.database.write((transaction) => device.records.save(transaction, 'document', id, null));

/** The phone's edit is the older. */
async function editedOnBoth() {
  const { server, phone, laptop } = await twoDevices();
  phone.network = laptop.network = OFFLINE;
  await changeDocument(phone, id, { detail: 'Older' });
  await passTime(1000, server, phone, laptop);
  await changeDocument(laptop, id, { detail: 'Newer' });
  phone.network = laptop.network = ONLINE;
  return { server, phone, laptop };
}

test('edits in turn are no conflict, whatever the clocks say', async () => {
  const { phone, laptop } = await twoDevices();
  await passTime(DAY, phone);
  await changeDocument(phone, id, { detail: 'First' });
  await sync(phone, laptop);
  await changeDocument(laptop, id, { detail: 'Second' });
  await sync(laptop, phone);
  expect(phone.names()).toEqual(['Letter – Second']);
});

test.each(['phone', 'laptop'])('the newest edit wins when the %s syncs first', async (first) => {
  const home = await editedOnBoth();
  const { phone, laptop } = home;
  await sync(home[first], phone, laptop, phone);
  for (const device of [phone, laptop]) {
    expect(device.names()).toEqual(['Letter – Newer', 'Letter – Older (conflict)']);
    const copy = device.documents().find(({ conflictOf }) => conflictOf === id);
    expect(await device.texts.read(copy.id)).toBe('Dear Meera');
  }
});

test('a clock that runs fast wins nothing after the moment of its push', async () => {
  const { server, phone, laptop } = await twoDevices();
  await passTime(365 * DAY, phone);
  await changeDocument(phone, id, { detail: 'From next year' });
  await sync(phone);
  laptop.network = OFFLINE;
  await passTime(1000, server, laptop);
  await changeDocument(laptop, id, { detail: 'Truly later' });
  laptop.network = ONLINE;
  await sync(laptop);
  expect(laptop.document(id).detail).toBe('Truly later');
});

test('a repeated push changes nothing', async () => {
  const { server, phone, laptop } = await editedOnBoth();
  await sync(laptop, phone);
  const stored = () => JSON.stringify(['libraries', 'records', 'files'].map(server.rowsIn));
  const before = stored();
  for (const device of [phone, laptop]) {
    const sent = device.calls.filter(({ request }) => request.changes?.length || request.chunks);
    for (const { name, request } of sent) await device.signIn.call(name, request);
  }
  expect(stored()).toBe(before);
});

test('an edit after a push whose answer was lost is no conflict', async () => {
  const { phone, laptop } = await twoDevices();
  await changeDocument(phone, id, { detail: 'First' });
  phone.network = (name, request, send) =>
    name === 'pushChanges' ? send().then(() => Promise.reject(unreachable())) : send();
  await sync(phone);
  await changeDocument(phone, id, { detail: 'Second' });
  phone.network = ONLINE;
  await sync(phone, laptop);
  expect(laptop.names()).toEqual(['Letter – Second']);
});

test('the same edit on both devices leaves no copy', async () => {
  const { phone, laptop } = await twoDevices();
  await changeDocument(phone, id, { detail: 'Same' });
  await changeDocument(laptop, id, { detail: 'Same' });
  await sync(phone, laptop, phone);
  expect(phone.names()).toEqual(['Letter – Same']);
});

test('a deleted paper stays deleted on a device that was away, and its files go', async () => {
  const { server, phone, laptop } = await twoDevices();
  await erase(phone);
  await sync(phone);
  await passTime(45 * DAY, server, phone, laptop);
  await sync(laptop, phone);
  expect([...phone.names(), ...laptop.names()]).toEqual([]);
  expect(await laptop.media.list()).toEqual([]);
  expect(server.rowsIn('chunks')).toEqual([]);
});

test.each(['phone', 'laptop'])(
  'an edit against a deletion survives as a copy when the %s syncs first',
  async (first) => {
    const home = await twoDevices();
    const { phone, laptop } = home;
    const hashes = await phone.hashesOf(id);
    await erase(phone);
    await changeDocument(laptop, id, { detail: 'Edited' });
    await sync(home[first], phone, laptop, phone);
    for (const device of [phone, laptop]) {
      expect(device.names()).toEqual(['Letter – Edited (conflict)']);
      expect(await device.hashesOf(device.documents()[0].id)).toEqual(hashes);
    }
  },
);

test.each([
  ['current', 'Newer', ['Letter – Newer']],
  ['copy', 'Older', ['Letter – Older']],
  ['both', 'Newer', ['Letter – Newer', 'Letter – Older']],
])('keeping %s settles the conflict everywhere', async (choice, detail, names) => {
  const { phone, laptop } = await editedOnBoth();
  await sync(laptop, phone, laptop);
  await phone.sync.resolveConflict(phone.documents().find((each) => each.conflictOf).id, choice);
  await sync(phone, laptop);
  expect(laptop.names()).toEqual(names);
  expect(laptop.document(id).detail).toBe(detail);
  expect(laptop.library.whole.getState().binned).toHaveLength(2 - names.length);
});

describe('a backup restored after a wipe', () => {
  async function restoredFrom(server, source) {
    const wiped = await createDevice(server);
    for (const [mediaId, bytes] of source.media.files) await wiped.media.put(mediaId, bytes);
    await wiped.database.write((transaction) => {
      wiped.records.replace(transaction, id, source.records.getState().get(id));
      wiped.member.patch(transaction, source.member.getState());
      enqueue(transaction, id);
    });
    return wiped;
  }

  test.each([
    ['is unchanged', () => undefined, ['Letter']],
    ['has been edited', (phone) => changeDocument(phone, id, { detail: 'New' }), ['Letter – New']],
    ['has been deleted', erase, ['Letter']],
  ])('makes no double of a paper that %s since', async (_, change, names) => {
    const { server, phone } = await twoDevices();
    const wiped = await restoredFrom(server, phone);
    await change(phone);
    await sync(phone);
    await invite(phone, wiped, 'device');
    expect([wiped.names(), phone.names()]).toEqual([names, names]);
    expect(await phone.hashesOf(id)).toEqual(await wiped.hashesOf(id));
  });
});
