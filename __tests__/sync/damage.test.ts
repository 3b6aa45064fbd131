import { addDocument, changeDocument } from '../support/records';
import { addLaptop, startLibrary, sync } from './household';

const id = 'letter';

async function syncedLetter(editCount = 0) {
  const { server, phone } = await startLibrary();
  await addDocument(phone, { id });
  await sync(phone);
  for (let edit = 0; edit < editCount; edit++)
    await changeDocument(phone, id, { detail: 'Synced' });
  return { phone, laptop: await addLaptop(server, phone) };
}

function damageRecord(device) {
  const { values } = device.platform.storage;
  for (const [key, value] of values) {
    if (key.startsWith('records/')) values.set(key, value.replace('"docType"', '"docTy'));
  }
  return device.launch();
}

test('a file lost on this device comes back from the cloud', async () => {
  const { phone, laptop } = await syncedLetter();
  await phone.media.delete(`${id}-file`);
  await sync(phone);
  expect(await phone.hashesOf(id)).toEqual(await laptop.hashesOf(id));
});

test('a file lost before its upload goes up once it is restored', async () => {
  const { server, phone } = await startLibrary();
  await addDocument(phone, { id });
  const bytes = await phone.media.get(`${id}-file`);
  await phone.media.delete(`${id}-file`);
  const laptop = await addLaptop(server, phone);
  expect([phone.status().phase, laptop.names()]).toEqual(['attention', ['Letter']]);

  await phone.media.put(`${id}-file`, bytes);
  await sync(phone, laptop);
  expect(await laptop.hashesOf(id)).toEqual(await phone.hashesOf(id));
  expect([phone.status().phase, laptop.status().phase]).toEqual(['synced', 'synced']);
});

test('a file that cannot be read holds back only its own document', async () => {
  const { phone, laptop } = await syncedLetter();
  await addDocument(phone, { id: 'bad', detail: 'Bad' });
  await addDocument(phone, { detail: 'Good' });
  const read = phone.media.read.bind(phone.media);
  phone.media.read = (mediaId, ...range) =>
    mediaId === 'bad-file' ? Promise.reject(new Error('I/O error')) : read(mediaId, ...range);
  await sync(phone, laptop);
  expect(laptop.names()).toEqual(['Letter', 'Letter – Good']);
  expect(phone.status().problem).toMatch(/cannot be read, so 1 change could not be sent/);
});

test('a damaged record is pulled again', async () => {
  const { phone } = await syncedLetter(1);
  await damageRecord(phone);
  expect(phone.names()).toEqual([]);
  await sync(phone);
  expect(phone.names()).toEqual(['Letter – Synced']);
});

describe.each([1, 3])(
  'a record damaged after %i edits and restored from an old backup',
  (edits) => {
    async function restored() {
      const devices = await syncedLetter(edits);
      await addDocument(await damageRecord(devices.phone), { id });
      return devices;
    }

    test('gives way to the cloud, and syncs as before', async () => {
      const { phone, laptop } = await restored();
      await sync(phone);
      expect([phone.status().phase, phone.names()]).toEqual(['synced', ['Letter – Synced']]);
      await changeDocument(phone, id, { detail: 'Later' });
      await sync(phone, laptop);
      expect(laptop.names()).toEqual(['Letter – Later']);
    });

    test('keeps an edit made before the next sync', async () => {
      const { phone, laptop } = await restored();
      await changeDocument(phone, id, { detail: 'Edited' });
      await sync(phone, laptop);
      expect(laptop.names()).toEqual(['Letter – Edited (conflict)', 'Letter – Synced']);
    });
  },
);
