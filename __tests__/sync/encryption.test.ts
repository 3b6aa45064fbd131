import fc from 'fast-check';

import { newCode, parseCode, presentCode, secretsOf } from '../../src/services/sync/shareCode';
import { keyNameOf } from '../../src/services/sync/SyncContext';
import { Unreadable, Vault } from '../../src/services/sync/Vault';
import { textToBytes } from '../../src/utils/bytes';
import { CHUNK_BYTES } from '../../src/wire/limits';
import { addDocument, addPerson, changeDocument, field } from '../support/records';
import { sha256 } from '../support/testCore';
import { addLaptop, ONLINE, startLibrary, sync } from './household';
import { leaksIn } from './leaks';

const SEEDED = { seed: 8, numRuns: 100 };
const codes = fc
  .uint8Array({ minLength: 26, maxLength: 26 })
  .map((bytes) => newCode({ randomBytes: () => bytes }));

const flipped = (data) => data.slice(0, 20) + (data[20] === 'A' ? 'B' : 'A') + data.slice(21);

/** A server that alters its answers to one kind of call. */
const tampering = (target, alter) => async (name, request, send) =>
  name === target ? alter(await send()) : send();

describe('a code', () => {
  test('is read back however it is typed', () => {
    fc.assert(
      fc.property(codes, (code) => {
        const { text, link } = presentCode(code);
        const sloppy = text.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o');
        expect(
          [`Enter this code: ${text}`, link, ` ${sloppy.replaceAll('1', 'l')}\n`].map(parseCode),
        ).toEqual(Array(3).fill(code));
      }),
      SEEDED,
    );
  });

  test('says what is wrong with it', () => {
    const code = newCode({ randomBytes: (count) => new Uint8Array(count) });
    expect(() => parseCode(code.slice(1))).toThrow('This one has 27.');
    expect(() => parseCode(`7${code.slice(1)}`)).toThrow(/typing mistake/);
  });

  test('unwraps the key, which nothing that the server holds does', async () => {
    const { server, phone } = await startLibrary();
    const code = parseCode((await phone.sync.createCode('family')).text);
    const { lookup } = phone.calls.find(({ name }) => name === 'createShareInvite').request;
    const [{ libraryId, wrappedKey }] = server.rowsIn('invites');
    const unwrap = async (key) =>
      new Vault(await phone.syncPlatform.createCipher(key), libraryId).openNote(
        'key/family',
        wrappedKey,
      );

    const libraryKey = await phone.syncPlatform.secrets.get(keyNameOf(libraryId));
    expect(await unwrap(secretsOf(code).wrappingKey)).toBe(libraryKey);

    const held = JSON.stringify([phone.calls, ...server.store.rows]);
    expect(leaksIn(held, [code, libraryKey])).toEqual([]);
    const values = [...new Set(held.match(/[\w+/=-]{16,}/g))];
    expect(values).toContain(lookup);
    const guesses = values.flatMap((value) => [
      Buffer.from(value, 'hex'),
      Buffer.from(value, 'base64').subarray(0, 32),
      Buffer.from(sha256(value), 'hex'),
      secretsOf(value).wrappingKey,
    ]);
    for (const guess of guesses) await expect(unwrap(guess)).rejects.toThrow(Unreadable);
  });
});

test('no word, name, number or hash reaches the server', async () => {
  const { server, phone } = await startLibrary();
  await phone.media.put('pan-file', textToBytes('A page about a marigold'));
  await addDocument(phone, {
    id: 'pan',
    personId: await addPerson(phone, 'Ishaani Varadarajan'),
    fields: [field('id_number', 'BQRPN4821K')],
    text: 'marigold',
  });
  const laptop = await addLaptop(server, phone);

  const secrets = ['marigold', 'Varadarajan', 'BQRPN4821K', sha256('pan-file'), 'scan.jpg'];
  expect(leaksIn(JSON.stringify([phone.calls, laptop.calls]), secrets)).toEqual([]);
  expect(leaksIn(`x${btoa('a Marigold')}`, secrets)).toEqual(['marigold']);
});

describe('a record is refused, and harms nothing, when', () => {
  const inVersion = (change) => (record) => ({
    ...record,
    version: { ...record.version, ...change(record.version) },
  });

  test.each([
    ['it is altered', inVersion(({ data }) => ({ data: flipped(data) }))],
    ['it is cut short', inVersion(({ data }) => ({ data: data.slice(0, -8) }))],
    ['it is passed off as a deletion', inVersion(() => ({ deleted: true }))],
    ['its revision is raised', inVersion(() => ({ revision: 99 }))],
    ['its epoch is changed', inVersion(() => ({ epoch: 2 }))],
    ['its owner is changed', (record) => ({ ...record, ownerId: 'someone' })],
    ['it takes the place of another', (record) => ({ ...record, id: 'other' })],
    ['an old version is served again', (record, first) => ({ ...record, version: first })],
  ])('%s', async (_, alter) => {
    const { server, phone } = await startLibrary();
    const id = await addDocument(phone, { detail: 'First' });
    await addDocument(phone, { id: 'other' });
    await sync(phone);
    const { version: first } = server.rowsIn('records').find((row) => row.id === id);
    await changeDocument(phone, id, { detail: 'Second' });
    const laptop = await addLaptop(server, phone);
    await changeDocument(phone, id, { detail: 'Third' });

    laptop.network = tampering('pullChanges', (page) => ({
      ...page,
      records: page.records.map((record) => alter(record, first)),
    }));
    await sync(phone, laptop);
    expect(laptop.names()).toEqual(['Letter', 'Letter – Second']);
    expect(laptop.status().problem).toMatch(/1 item from the cloud could not be read/);

    laptop.network = ONLINE;
    await changeDocument(phone, id, { detail: 'Fourth' });
    await sync(laptop);
    expect(laptop.status().phase).toBe('synced');
    await sync(phone, laptop);
    expect(laptop.names()).toEqual(['Letter', 'Letter – Fourth']);
  });
});

test('a file that is altered, cut short or reordered is not stored', async () => {
  const { server, phone } = await startLibrary();
  const laptop = await addLaptop(server, phone);
  await phone.media.put('scan-file', new Uint8Array(2 * CHUNK_BYTES + 1));
  await addDocument(phone, { id: 'scan', pages: [] });
  await sync(phone);

  for (const alter of [
    (chunks) => chunks.map((chunk) => ({ ...chunk, data: flipped(chunk.data) })),
    (chunks) => chunks.map((chunk) => ({ ...chunk, data: chunk.data.slice(0, -8) })),
    (chunks) => chunks.map((chunk) => ({ ...chunk, byteSize: CHUNK_BYTES })),
    (chunks) => chunks.reverse(),
  ]) {
    laptop.network = tampering('downloadChunks', alter);
    await sync(laptop);
    expect(await laptop.media.list()).toEqual([]);
    expect(laptop.status().phase).toBe('attention');
  }

  laptop.network = ONLINE;
  await sync(laptop);
  expect(await laptop.hashesOf('scan')).toEqual(await phone.hashesOf('scan'));
});
