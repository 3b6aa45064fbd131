import { randomBytes, randomUUID } from 'node:crypto';

import { createEmulatorClient } from '../../dev/emulatorClient';
import { SEAL_OVERHEAD } from '../../src/wire/limits';

const clients = [];
afterAll(() => Promise.all(clients.map((client) => client.close())));

export function newClient() {
  clients.push(createEmulatorClient());
  return clients.at(-1);
}

/** The server cannot tell noise from ciphertext. */
export const noise = (byteCount = 30) => randomBytes(byteCount).toString('base64');

export const version = (recordId, revision = 1, overrides = {}) => ({
  recordId,
  revision,
  writerId: randomUUID(),
  edit: 1,
  updatedAt: 1000,
  deleted: false,
  epoch: 1,
  data: noise(),
  ...overrides,
});

export const change = (recordId, revision = 1, { fileIds = [], ...overrides } = {}) => ({
  version: version(recordId, revision, overrides),
  baseRevision: revision - 1,
  fileIds,
});

export const chunk = (fileId, byteSize = 2) => ({
  fileId,
  byteSize,
  index: 0,
  epoch: 1,
  data: noise(byteSize + SEAL_OVERHEAD),
});

export const inviteOf = (kind) => ({
  kind,
  lookup: randomBytes(32).toString('hex'),
  wrappedKey: noise(),
  memberNames: noise(),
});

/** A library of three members, where the one called `owner` has a record and a file. */
export async function createCast() {
  const libraryId = randomUUID();
  const names = ['keeper', 'owner', 'secondDevice', 'member', 'removed', 'stranger'];
  const cast = Object.fromEntries(names.map((name) => [name, newClient()]));

  const call = (who, name, request) => cast[who].call(name, { libraryId, ...request });
  const accept = (who, lookup, newMemberId = who) =>
    cast[who].call('acceptShareInvite', { lookup, newMemberId });
  const pull = (who, cursor = 0) =>
    call(who, 'pullChanges', { writerId: 'reader', cursor, rereadIds: [] });
  const push = async (who, ...changes) =>
    (await call(who, 'pushChanges', { changes })).map(({ result }) => result);

  async function admit(host, kind, guest) {
    const invite = inviteOf(kind);
    await call(host, 'createShareInvite', invite);
    await accept(guest, invite.lookup);
  }

  await call('keeper', 'createLibrary', { memberId: 'keeper' });
  await call('stranger', 'createLibrary', { libraryId: randomUUID(), memberId: 'owner' });
  for (const guest of ['owner', 'member', 'removed']) await admit('keeper', 'family', guest);
  await admit('owner', 'device', 'secondDevice');
  await call('keeper', 'revokeAccess', { access: { kind: 'member', id: 'removed' } });

  const page = chunk('page');
  await call('owner', 'uploadChunks', { chunks: [page] });
  await push('owner', change('paper', 1, { fileIds: ['page'] }));

  const uidOf = (who) => cast[who].auth.currentUser.uid;
  return { libraryId, page, call, accept, pull, push, uidOf };
}
