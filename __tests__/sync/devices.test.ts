import { randomBytes } from 'node:crypto';

import { createNodeSyncPlatform } from '../../dev/nodeSync';
import { CHUNK_BYTES } from '../../src/wire/limits';
import { CloudError } from '../../src/wire/refusals';
import { addDocument, addPerson, addVehicle, changeDocument } from '../support/records';
import { settle } from '../support/testCore';
import {
  addLaptop,
  createDevice,
  createServer,
  OFFLINE,
  ONLINE,
  passTime,
  startLibrary,
  sync,
  unreachable,
} from './household';

const callsOf = (device, name) => device.calls.filter((call) => call.name === name);

/** Lets that many calls of one kind through, and fails the rest. */
const failAfter = (count, failing) => (name, request, send) =>
  name === failing && count-- <= 0 ? Promise.reject(unreachable()) : send();

async function addLargeDocument(device, id, byteSize) {
  await device.media.put(`${id}-file`, randomBytes(byteSize));
  return addDocument(device, { id, detail: id });
}

test('with sync off, nothing is called', async () => {
  const phone = await createDevice(createServer());
  await addDocument(phone);
  phone.lifecycle.become('active');
  await passTime(600_000, phone);
  expect(phone.calls).toEqual([]);
  expect(phone.status().phase).toBe('off');
});

test('a build without Firebase settings says that sync is not set up', async () => {
  const phone = await createDevice(createServer());
  phone.syncPlatform = createNodeSyncPlatform(null, 'Phone');
  await phone.launch();
  expect(phone.status().phase).toBe('unavailable');
});

test('a second device gets records, text and files, and no settings', async () => {
  const { server, phone } = await startLibrary();
  const personId = await addPerson(phone, 'Riya Nair');
  const id = await addDocument(phone, { personId, text: 'first page\fsecond page' });
  await phone.settings.update({ lockedPersonIds: [personId], policyLeadDays: 7 });

  const laptop = await addLaptop(server, phone);
  expect(laptop.document(id)).toMatchObject({
    displayName: 'Letter – Riya Nair',
    editable: true,
    locked: false,
  });
  expect(await laptop.texts.read(id)).toBe('first page\fsecond page');
  expect(await laptop.hashesOf(id)).toEqual(await phone.hashesOf(id));
  expect(laptop.settings.getState().policyLeadDays).toBe(30);
  expect(
    phone
      .family()
      .devices.map(({ name }) => name)
      .sort(),
  ).toEqual(['Laptop', 'Phone']);
  expect([phone.status().phase, laptop.status().phase]).toEqual(['synced', 'synced']);
});

test('text too long for a record still arrives', async () => {
  const { server, phone } = await startLibrary();
  const text = 'बीमा पॉलिसी '.repeat(30_000);
  const id = await addDocument(phone, { text });
  const laptop = await addLaptop(server, phone);
  await changeDocument(laptop, id, { detail: 'Renamed' });
  await sync(laptop, phone);
  expect(phone.names()).toEqual(['Letter – Renamed']);
  expect((await phone.texts.read(id)) === text).toBe(true);
  expect(server.rowsIn('files')).toHaveLength(4);
});

test('the same person and vehicle added on two devices show as one', async () => {
  const { server, phone } = await startLibrary();
  const laptop = await addLaptop(server, phone);
  await addPerson(phone, 'Riya Nair');
  await addPerson(laptop, 'NAIR RIYA');
  await addVehicle(phone, 'Swift', 'KA 05 MN 4821');
  await addVehicle(laptop, 'Car', 'KA05MN4821');
  await sync(phone, laptop, phone);
  for (const { library } of [phone, laptop]) {
    expect(library.whole.getState().people).toHaveLength(1);
    expect(library.whole.getState().vehicles).toHaveLength(1);
  }
});

test('an edit goes out by itself, and another device polls for it', async () => {
  const { server, phone } = await startLibrary();
  const laptop = await addLaptop(server, phone);
  await addDocument(phone);
  expect(phone.status()).toMatchObject({ phase: 'syncing', sendingCount: 1 });
  await passTime(500, phone);
  await passTime(60_000, laptop);
  expect(laptop.names()).toEqual(['Letter']);
});

test('offline changes wait through a restart, and retries back off', async () => {
  const server = createServer();
  const phone = await createDevice(server);
  phone.network = OFFLINE;
  await addDocument(phone);
  await phone.sync.start();
  await settle();
  expect(phone.status()).toMatchObject({ phase: 'waiting', sendingCount: 1 });

  for (let second = 0; second < 40; second++) await passTime(1000, phone);
  // At once, then after about 2, 4, 8 and 16 seconds.
  expect(phone.calls).toHaveLength(5);

  phone.network = ONLINE;
  await phone.launch();
  await passTime(500, phone);
  expect(phone.status().phase).toBe('synced');
  expect(server.rowsIn('records')).toHaveLength(1);
});

test('a refused sign-in gets one new token, and then waits', async () => {
  const { phone } = await startLibrary();
  phone.calls.length = 0;
  phone.network = () => Promise.reject(new CloudError('unauthenticated', 'Refused.'));
  await sync(phone);
  expect(phone.refreshToken).toHaveBeenCalledTimes(1);
  expect(phone.calls).toHaveLength(2);
  expect(phone.status().phase).toBe('waiting');

  phone.refreshToken.mockImplementation(async () => (phone.network = ONLINE));
  await sync(phone);
  expect(phone.status().phase).toBe('synced');
});

test('transfers resume where they stopped, and nothing is synced before its last byte', async () => {
  const { server, phone } = await startLibrary();
  const laptop = await addLaptop(server, phone);
  const id = await addLargeDocument(phone, 'scan', 6 * CHUNK_BYTES + 10);

  phone.network = failAfter(1, 'uploadChunks');
  await sync(phone, laptop);
  expect(phone.status().phase).toBe('waiting');
  expect(laptop.names()).toEqual([]);

  phone.network = ONLINE;
  laptop.network = failAfter(2, 'downloadChunks');
  await sync(phone, laptop);
  expect(callsOf(phone, 'uploadChunks').at(-1).request.chunks[0].index).toBe(4);
  expect(laptop.sync.downloads.getState().get(id)).toBe('downloading');
  expect(await laptop.media.size('scan-file')).toBeNull();

  const arrivals = laptop.sync.arrivals.getState();
  laptop.network = ONLINE;
  await sync(laptop);
  expect(callsOf(laptop, 'downloadChunks').at(-1).request.wanted[0].index).toBe(5);
  expect(await laptop.hashesOf(id)).toEqual(await phone.hashesOf(id));
  expect(laptop.sync.arrivals.getState()).toBeGreaterThan(arrivals);
});

test('a pull that cannot be stored does not move the cursor', async () => {
  const { server, phone } = await startLibrary();
  const laptop = await addLaptop(server, phone);
  await addDocument(phone);
  laptop.platform.storage.beforeWrite = () => Promise.reject(new Error('The disk is full.'));
  await sync(phone, laptop);
  expect(laptop.status()).toMatchObject({ phase: 'waiting', problem: 'The disk is full.' });

  laptop.platform.storage.beforeWrite = () => undefined;
  await sync(laptop);
  expect(laptop.names()).toEqual(['Letter']);
});

test('a document that does not fit holds up nothing else', async () => {
  const { server, phone } = await startLibrary();
  server.rowsIn('libraries')[0].allowanceBytes = 50_000;
  await addLargeDocument(phone, 'large', 60_000);
  await addLargeDocument(phone, 'small', 100);
  const laptop = await addLaptop(server, phone);
  expect(laptop.names()).toEqual(['Letter – small']);
  expect(phone.status()).toMatchObject({
    phase: 'attention',
    problem: expect.stringMatching(/full/),
  });

  server.rowsIn('libraries')[0].allowanceBytes = 500_000;
  await sync(phone, laptop);
  expect(laptop.names()).toHaveLength(2);
});

test('a library larger than one page of a pull arrives whole', async () => {
  const { server, phone } = await startLibrary();
  await phone.database.write((transaction) => {
    for (let index = 0; index < 260; index++) {
      phone.records.save(transaction, 'folder', `f${index}`, { name: `F${index}`, createdAt: 0 });
    }
  });
  expect((await addLaptop(server, phone)).records.getState().size).toBe(260);
});

test('two tabs take turns, and send a change once', async () => {
  const { phone } = await startLibrary();
  const firstTab = phone.sync;
  await addDocument(phone);
  await phone.launch();
  await Promise.all([firstTab.syncNow(), phone.sync.syncNow()]);
  expect(callsOf(phone, 'uploadChunks')).toHaveLength(1);
  expect(firstTab.status.getState().phase).toBe('synced');
});
