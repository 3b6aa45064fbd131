import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { DEMO_PROJECT, EMULATORS } from '../../dev/demoProject';
import { MAX_RECORD_LENGTH, recordCost } from '../../src/wire/limits';
import { createCast, inviteOf, version } from './cast';

const OWNERS = ['owner', 'secondDevice'];
const MEMBERS = [...OWNERS, 'member', 'keeper'];
const EVERYONE = [...MEMBERS, 'removed', 'stranger', 'signedOut'];

let emulator, home, library, inviteId, databases;

beforeAll(async () => {
  setLogLevel('silent');
  const { projectId } = DEMO_PROJECT;
  emulator = await initializeTestEnvironment({ projectId, firestore: EMULATORS.firestore });
  home = await createCast();
  library = `libraries/${home.libraryId}`;
  ({ inviteId } = await home.call('owner', 'createShareInvite', inviteOf('recovery')));

  const contextOf = (who) =>
    who === 'signedOut'
      ? emulator.unauthenticatedContext()
      : emulator.authenticatedContext(home.uidOf(who));
  databases = Object.fromEntries(EVERYONE.map((who) => [who, contextOf(who).firestore()]));
});
afterAll(() => emulator.cleanup());

const read = async (path) => (await databases.keeper.doc(path).get()).data();

const isAllowed = (work) =>
  work.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function whoCan(act) {
  const able = [];
  for (const who of EVERYONE) if (await isAllowed(act(databases[who]))) able.push(who);
  return able;
}

/** A correct write of one of the owner's records, with its accounting, but for the given faults. */
async function writeRecord(database, id, { data, inRecord, inLibrary = (ledger) => ledger } = {}) {
  const path = `${library}/records/${id}`;
  const [{ cursor, usedBytes }, former] = [await read(library), await read(path)];
  const next = version(id, (former?.version.revision ?? 0) + 1, data && { data });
  const blank = { id, ownerId: 'owner', cappedUpdatedAt: 1000, fileIds: [], takenEdits: [] };
  const record = { ...blank, ...former, version: next, position: cursor + 1 };
  const growth = recordCost(next) - (former ? recordCost(former.version) : 0);
  const ledger = inLibrary({ cursor: cursor + 1, usedBytes: usedBytes + growth, lastRecordId: id });

  const batch = database.batch().set(database.doc(path), { ...record, ...inRecord?.(record) });
  if (ledger) batch.update(database.doc(library), ledger);
  return batch.commit();
}

describe('reading', () => {
  test.each(['', '/records/paper', '/files/owner.page', '/chunks/owner.page.0'])(
    'only members read library%s',
    async (path) => {
      expect(await read(library + path)).toBeDefined();
      expect(await whoCan((database) => database.doc(library + path).get())).toEqual(MEMBERS);
    },
  );

  test('nobody reads an invite, or lists across libraries', async () => {
    expect(await whoCan((database) => database.doc(`invites/${inviteId}`).get())).toEqual([]);
    for (const name of ['invites', 'libraries', 'records', 'rates']) {
      expect(await whoCan((database) => database.collectionGroup(name).get())).toEqual([]);
    }
  });
});

describe('a record', () => {
  test('is written only by its owner, and other devices then pull it', async () => {
    const { cursor } = await home.pull('member');
    let count = 0;
    expect(await whoCan((database) => writeRecord(database, 'paper'))).toEqual(OWNERS);
    expect(await whoCan((database) => writeRecord(database, `new${count++}`))).toEqual(OWNERS);
    const { records } = await home.pull('member', cursor);
    expect(records.map(({ id }) => id)).toEqual(['paper', 'new0', 'new1']);
  });

  test('cannot be taken over or deleted outright', async () => {
    const inRecord = () => ({ ownerId: 'keeper' });
    expect(await whoCan((database) => writeRecord(database, 'paper', { inRecord }))).toEqual([]);
    expect(await whoCan((database) => database.doc(`${library}/records/paper`).delete())).toEqual(
      [],
    );
  });

  test('has the same size limit as in the functions', async () => {
    const ofLength = (length) => writeRecord(databases.owner, 'long', { data: 'A'.repeat(length) });
    expect(await isAllowed(ofLength(MAX_RECORD_LENGTH))).toBe(true);
    expect(await isAllowed(ofLength(MAX_RECORD_LENGTH + 1))).toBe(false);
  });

  const inVersion = (changes) => ({
    inRecord: (record) => ({ version: { ...record.version, ...changes } }),
  });

  test.each([
    ['leave the cursor where it was', { inLibrary: () => null }],
    ['hide behind the cursor', { inRecord: () => ({ position: 1 }) }],
    [
      'make the cursor jump',
      { inRecord: () => ({ position: 999 }), inLibrary: (ledger) => ({ ...ledger, cursor: 999 }) },
    ],
    ['understate the bytes used', { inLibrary: (ledger) => ({ ...ledger, usedBytes: 0 }) }],
    ['raise the allowance', { inLibrary: (ledger) => ({ ...ledger, allowanceBytes: 1e12 }) }],
    ['store bytes in a field of their own', { inRecord: () => ({ extra: 'A' }) }],
    ['store bytes in the version', inVersion({ writerId: 'A'.repeat(101) })],
    ['skip a revision', inVersion({ revision: 99 })],
    ['date it in the future', { inRecord: () => ({ cappedUpdatedAt: 9e15 }) }],
    ['attach a file', { inRecord: () => ({ fileIds: ['other'] }) }],
  ])('does not let its owner %s', async (_, faults) => {
    for (const id of ['paper', 'unwritten']) {
      expect(await isAllowed(writeRecord(databases.owner, id, faults))).toBe(false);
    }
  });

  test('cannot grow past the allowance', async () => {
    const { usedBytes: allowanceBytes } = await read(library);
    await emulator.withSecurityRulesDisabled((server) =>
      server.firestore().doc(library).update({ allowanceBytes }),
    );
    expect(await isAllowed(writeRecord(databases.owner, 'unwritten'))).toBe(false);
    expect(await isAllowed(writeRecord(databases.owner, 'paper', { data: 'AAAA' }))).toBe(true);
  });
});

describe('no client writes', () => {
  test.each([
    ['a role', { members: [{ id: 'owner', role: 'keeper', name: null }] }],
    ['a device', { 'devices.intruder': { id: 'intruder', memberId: 'keeper' } }],
    ['the list of invites', { invites: [] }],
    ['the allowance', { allowanceBytes: 1e12 }],
    ['the bytes used', { usedBytes: 0 }],
  ])('%s', async (_, changes) => {
    expect(await whoCan((database) => database.doc(library).update(changes))).toEqual([]);
  });

  test('the cursor without a record', async () => {
    const changes = { cursor: (await read(library)).cursor + 1, usedBytes: 0 };
    expect(await whoCan((database) => database.doc(library).update(changes))).toEqual([]);
  });

  test('an invite, a file, a chunk, a rate count or a library', async () => {
    const inLibrary = ['', '/files/owner.page', '/chunks/owner.page.0', '/chunks/owner.new.0'];
    const elsewhere = [
      `invites/${inviteId}`,
      `rates/${home.uidOf('owner')}.transfer`,
      'libraries/new',
    ];
    for (const path of [...inLibrary.map((each) => library + each), ...elsewhere]) {
      expect(await whoCan((database) => database.doc(path).set({ calls: 0 }))).toEqual([]);
      expect(await whoCan((database) => database.doc(path).delete())).toEqual([]);
    }
  });
});
