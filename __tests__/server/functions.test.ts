import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { httpsCallable } from 'firebase/functions';

import { DEMO_PROJECT, EMULATORS } from '../../dev/demoProject';
import { REQUESTS } from '../../src/wire/calls';
import {
  CHUNK_BYTES,
  MAX_CHANGES_PER_PUSH,
  MAX_RECORD_LENGTH,
  RATE_LIMITS,
} from '../../src/wire/limits';
import { change, chunk, createCast, inviteOf, newClient, noise } from './cast';

const MEMBERS = ['owner', 'secondDevice', 'member', 'keeper'];
const PAGE = { wanted: [{ ownerId: 'owner', fileId: 'page', index: 0 }] };

const reasonOf = (work) =>
  work.then(
    () => 'allowed',
    ({ reason }) => reason,
  );

let home;
beforeAll(async () => {
  home = await createCast();
});

const stored = async (id) => (await home.pull('owner')).records.find((record) => record.id === id);

describe('who may call', () => {
  const everyCall = () => ({
    createLibrary: { memberId: 'keeper' },
    pushChanges: { changes: [change('paper', 2)] },
    pullChanges: { writerId: 'reader', cursor: 0, rereadIds: ['paper'] },
    uploadChunks: { chunks: [chunk('page')] },
    downloadChunks: PAGE,
    createShareInvite: inviteOf('device'),
    revokeAccess: { access: { kind: 'member', id: 'owner' } },
    deleteLibrary: {},
  });

  test('nobody who is signed out', async () => {
    const { functions } = newClient();
    for (const name of Object.keys(REQUESTS)) {
      const request = { libraryId: home.libraryId, ...everyCall()[name] };
      await expect(httpsCallable(functions, name)(request)).rejects.toMatchObject({
        code: 'functions/unauthenticated',
      });
    }
  });

  test.each(['removed', 'stranger'])('not the %s', async (who) => {
    for (const [name, request] of Object.entries(everyCall())) {
      await expect(home.call(who, name, request)).rejects.toMatchObject({
        reason: 'not-member',
        message: 'This device is no longer part of the shared library.',
      });
    }
  });
});

describe('records', () => {
  test.each([
    ['owner', 'stored'],
    ['secondDevice', 'stored'],
    ['member', 'not-owner'],
    ['keeper', 'not-owner'],
  ])('an edit and a deletion by the %s are %s', async (who, result) => {
    const id = `for-${who}`;
    await home.push('owner', change(id));
    expect((await home.pull(who)).records.map((record) => record.id)).toContain(id);
    expect(await home.push(who, change(id, 2))).toEqual([result]);
    expect(await home.push(who, change(id, 3, { deleted: true }))).toEqual([result]);
    expect(await stored(id)).toMatchObject({
      ownerId: 'owner',
      version: { revision: result === 'stored' ? 3 : 1 },
    });
  });

  test('a batch that mixes owners changes none of the other’s', async () => {
    const before = await stored('paper');
    const results = await home.push('keeper', change('own'), change('paper', 2), change('own-too'));
    expect(results).toEqual(['stored', 'not-owner', 'stored']);
    expect(await stored('paper')).toEqual(before);
    expect((await stored('own')).ownerId).toBe('keeper');
  });

  test('the loser of a conflict is kept as it was sent, once', async () => {
    await home.push('owner', change('contested'));
    const winner = change('contested', 2, { updatedAt: 3000 });
    const loser = { ...change('contested', 3, { updatedAt: 2000 }), baseRevision: 1 };
    await home.push('owner', winner);
    const { cursor } = await home.pull('owner');

    expect(await home.push('secondDevice', loser)).toEqual(['conflict']);
    expect(await home.push('secondDevice', loser)).toEqual(['repeat']);
    const { records } = await home.pull('owner', cursor);
    expect(records.map((record) => record.version)).toEqual([loser.version, winner.version]);
  });

  test('of two pushes at once, one is stored and the other is told to pull', async () => {
    await home.push('owner', change('raced'));
    const pushes = ['owner', 'secondDevice'].map((who) => home.push(who, change('raced', 2)));
    expect((await Promise.all(pushes)).flat().sort()).toEqual(['stale', 'stored']);
  });
});

describe('chunks', () => {
  test.each(MEMBERS)('the %s can read a stored one, and cannot rewrite it', async (who) => {
    await home.call(who, 'uploadChunks', { chunks: [chunk('page')] });
    expect(await home.call(who, 'downloadChunks', PAGE)).toEqual([home.page]);
  });

  test('a record waits for its files, and another member’s do not count', async () => {
    const naming = (id) => change(id, 1, { fileIds: ['photo'] });
    expect(await home.push('owner', naming('hers'))).toEqual(['needs-files']);
    await home.call('secondDevice', 'uploadChunks', { chunks: [chunk('photo')] });
    expect(await home.push('owner', naming('hers'))).toEqual(['stored']);
    expect(await home.push('member', naming('his'))).toEqual(['needs-files']);
  });

  test('the largest upload comes back whole, and goes with its record', async () => {
    const fileIds = ['a', 'b', 'c', 'd'];
    const chunks = fileIds.map((id) => chunk(id, CHUNK_BYTES));
    const wanted = fileIds.map((fileId) => ({ ownerId: 'owner', fileId, index: 0 }));
    await home.call('owner', 'uploadChunks', { chunks });
    await home.push('owner', change('large', 1, { fileIds }));
    expect(await home.call('member', 'downloadChunks', { wanted })).toEqual(chunks);

    await home.push('owner', change('large', 2, { deleted: true }));
    expect(await home.call('member', 'downloadChunks', { wanted })).toEqual(Array(4).fill(null));
    expect((await home.pull('owner')).roster.usedBytes).toBeLessThan(CHUNK_BYTES);
  });
});

describe('invites', () => {
  test.each(MEMBERS)('the %s can invite family only as keeper', async (who) => {
    const create = (kind) => reasonOf(home.call(who, 'createShareInvite', inviteOf(kind)));
    expect(await create('device')).toBe('allowed');
    expect(await create('family')).toBe(who === 'keeper' ? 'allowed' : 'forbidden');
  });

  test('one admits one guest, never as an existing member, and not by its listed id', async () => {
    const { call, accept, pull } = await createCast();
    const invite = inviteOf('family');
    const { inviteId } = await call('keeper', 'createShareInvite', invite);
    expect(await reasonOf(accept('stranger', inviteId))).toBe('bad-code');
    expect(await reasonOf(accept('stranger', invite.lookup, 'keeper'))).toBe('forbidden');
    expect((await accept('stranger', invite.lookup, null)).admission).toBeNull();

    const tries = ['stranger', 'removed'].map((who) => reasonOf(accept(who, invite.lookup)));
    expect((await Promise.all(tries)).sort()).toEqual(['allowed', 'bad-code']);
    const { members } = (await pull('keeper')).roster;
    expect(members.map(({ role }) => role)).toEqual(['keeper', 'member', 'member', 'member']);
  });
});

describe('roles', () => {
  test.each(['owner', 'secondDevice', 'member'])('the %s can remove nobody else', async (who) => {
    const { inviteId } = await home.call('keeper', 'createShareInvite', inviteOf('recovery'));
    const targets = { member: 'keeper', device: home.uidOf('keeper'), invite: inviteId };
    for (const [kind, id] of Object.entries(targets)) {
      const revoking = home.call(who, 'revokeAccess', { access: { kind, id } });
      expect(await reasonOf(revoking)).toBe('forbidden');
    }
    expect(await reasonOf(home.call(who, 'deleteLibrary'))).toBe('forbidden');
  });

  test('a member whom the keeper removes loses every device, code and record', async () => {
    const { call, accept, pull } = await createCast();
    const codes = [inviteOf('device'), inviteOf('recovery')];
    for (const code of codes) await call('secondDevice', 'createShareInvite', code);
    await call('keeper', 'revokeAccess', { access: { kind: 'member', id: 'owner' } });

    expect(await reasonOf(pull('secondDevice'))).toBe('not-member');
    for (const { lookup } of codes)
      expect(await reasonOf(accept('owner', lookup))).toBe('bad-code');
    expect(await pull('member')).toMatchObject({ records: [], roster: { usedBytes: 0 } });
    expect(await call('member', 'downloadChunks', PAGE)).toEqual([null]);
  });

  test('when the keeper leaves, the next member takes over and can delete it all', async () => {
    const { call, pull } = await createCast();
    await call('keeper', 'revokeAccess', { access: { kind: 'member', id: 'keeper' } });
    await call('owner', 'deleteLibrary');
    expect(await reasonOf(pull('owner'))).toBe('not-member');
  });
});

describe('limits', () => {
  const many = (count, make) => Array.from({ length: count }, (_, index) => make(`id${index}`));

  test.each([
    ['a role', 'createLibrary', { memberId: 'owner', role: 'keeper' }],
    ['an allowance', 'pushChanges', { changes: [], allowanceBytes: 1e12 }],
    ['an owner', 'pushChanges', { changes: [{ ...change('new'), ownerId: 'keeper' }] }],
    ['a path for an id', 'pushChanges', { changes: [change('../../invites/x')] }],
    ['plain text', 'pushChanges', { changes: [change('new', 1, { data: 'PAN card!' })] }],
    [
      'a long record',
      'pushChanges',
      { changes: [change('new', 1, { data: noise(MAX_RECORD_LENGTH) })] },
    ],
    ['a record twice', 'pushChanges', { changes: [change('new'), change('new')] }],
    ['too many records', 'pushChanges', { changes: many(MAX_CHANGES_PER_PUSH + 1, change) }],
    ['an understated size', 'uploadChunks', { chunks: [{ ...chunk('new', 500), byteSize: 1 }] }],
    ['a chunk past the end', 'uploadChunks', { chunks: [{ ...chunk('new'), index: 1 }] }],
    ['too many bytes', 'uploadChunks', { chunks: many(5, (id) => chunk(id, CHUNK_BYTES)) }],
  ])('a request with %s is refused', async (_, name, request) => {
    expect(await reasonOf(home.call('owner', name, request))).toBe('invalid');
  });

  test('no member gets past the allowance, but a deletion still goes through', async () => {
    const { libraryId, call, push, pull } = await createCast();
    const { projectId } = DEMO_PROJECT;
    const emulator = await initializeTestEnvironment({ projectId, firestore: EMULATORS.firestore });
    const allowanceBytes = (await pull('owner')).roster.usedBytes;
    await emulator.withSecurityRulesDisabled((server) =>
      server.firestore().doc(`libraries/${libraryId}`).update({ allowanceBytes }),
    );
    await emulator.cleanup();

    for (const who of MEMBERS) {
      expect(await push(who, change('new'))).toEqual(['full']);
      expect(await reasonOf(call(who, 'uploadChunks', { chunks: [chunk('new')] }))).toBe('full');
    }
    expect(await push('owner', change('paper', 2, { deleted: true }))).toEqual(['stored']);
  });

  test('a sign-in that tries code after code is slowed down', async () => {
    const client = newClient();
    const guess = () =>
      reasonOf(client.call('acceptShareInvite', { lookup: inviteOf().lookup, newMemberId: null }));
    for (let count = 0; count < RATE_LIMITS.membership.calls; count++) {
      expect(await guess()).toBe('bad-code');
    }
    expect(await guess()).toBe('too-often');
  });
});
