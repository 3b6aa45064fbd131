import { FakeClock } from '../../dev/FakeClock';
import { FakeServerStore } from '../../dev/FakeServerStore';
import { createLocalCloud, createNodeSyncPlatform } from '../../dev/nodeSync';
import { createSyncService } from '../../src/services/sync/syncService';
import { mediaIdsOf } from '../../src/utils/documents';
import { CloudError } from '../../src/wire/refusals';
import { openTestCore, settle, sha256, testPlatform } from '../support/testCore';

export const unreachable = () => new CloudError('unreachable', 'No connection.');

/** A device's network: `send` makes the call. */
export const ONLINE = (name, request, send) => send();
export const OFFLINE = () => Promise.reject(unreachable());

export function createServer() {
  const store = new FakeServerStore();
  return {
    store,
    clock: new FakeClock(testPlatform().clock.now()),
    rowsIn: (collection) =>
      [...store.rows].flatMap(([path, row]) =>
        path.split('/').at(-2) === collection ? [row] : [],
      ),
  };
}

/** The real app core and sync service over stand-in storage. It can be used as a `Core`. */
export async function createDevice(server, name = 'Phone') {
  const device = {
    platform: testPlatform(),
    signIn: createLocalCloud(server.store, server.clock),
    network: ONLINE,
    calls: [],
    refreshToken: jest.fn(async () => undefined),
    locks: { confirmOwner: async () => true },

    /** A second launch is a restart, or another tab. */
    async launch() {
      const core = await openTestCore(device.platform);
      const sync = await createSyncService(core, device.syncPlatform, device.locks);
      return Object.assign(device, core, { sync });
    },
    status: () => device.sync.status.getState(),
    family: () => device.sync.family.getState(),
    document: (id) => device.library.whole.getState().document(id),
    documents: () => device.library.whole.getState().documents,
    names: () =>
      device
        .documents()
        .map(({ displayName }) => displayName)
        .sort(),
    hashesOf: (id) =>
      Promise.all(
        mediaIdsOf(device.document(id)).map((each) => device.media.get(each).then(sha256)),
      ),
  };

  function call(callName, request) {
    device.calls.push({ name: callName, request });
    return device.network(callName, request, () => device.signIn.call(callName, request));
  }
  device.syncPlatform = createNodeSyncPlatform({ call, refreshToken: device.refreshToken }, name);
  return device.launch();
}

export async function sync(...devices) {
  for (const device of devices) await device.sync.syncNow();
  await settle();
}

export async function startLibrary(server = createServer()) {
  const phone = await createDevice(server);
  await phone.sync.start();
  await phone.sync.setName('Meera');
  await sync(phone);
  return { server, phone };
}

export async function invite(host, guest, kind, memberName = null) {
  const { text } = await host.sync.createCode(kind);
  await guest.sync.join(text, memberName);
  await sync(host, guest, host);
  return guest;
}

export const addLaptop = async (server, host) =>
  invite(host, await createDevice(server, 'Laptop'), 'device');

export const addRelative = async (server, host, name = 'Arjun') =>
  invite(host, await createDevice(server, 'Tablet'), 'family', name);

export function passTime(ms, ...clockOwners) {
  for (const { clock } of clockOwners) clock.advance(ms);
  return settle();
}
