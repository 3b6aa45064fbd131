import { createLocalCloud } from '../../dev/nodeSync';
import { Cancelled } from '../../src/utils/errors';
import { addDocument, addPerson, changeDocument } from '../support/records';
import { DAY } from '../support/testCore';
import {
  addLaptop,
  addRelative,
  createDevice,
  invite,
  ONLINE,
  passTime,
  startLibrary,
  sync,
  unreachable,
} from './household';

const memberIdOf = (device) => device.member.getState().memberId;
const BAD_CODE = /does not work/;

test('a family member keeps their papers, sees the rest, and cannot change them', async () => {
  const { server, phone } = await startLibrary();
  const hers = await addDocument(phone, { detail: 'Hers' });
  const tablet = await createDevice(server);
  const his = await addDocument(tablet, { detail: 'His' });

  const { text } = await phone.sync.createCode('family');
  expect(await tablet.sync.previewCode(text)).toEqual({
    kind: 'family',
    memberNames: ['Meera'],
    memberCount: 1,
    documentCount: 1,
    leavesLibrary: false,
  });
  await tablet.sync.join(text, 'Arjun');
  await sync(phone, tablet, phone);

  expect(phone.family().members).toMatchObject([
    { name: 'Meera', role: 'keeper' },
    { name: 'Arjun', role: 'member' },
  ]);
  expect([tablet.document(his).editable, tablet.document(hers).editable]).toEqual([true, false]);
  await expect(changeDocument(phone, his, { detail: 'Mine' })).rejects.toThrow(/Only the family/);
});

test('an invite works once, until it expires or is cancelled', async () => {
  const { server, phone } = await startLibrary();
  const join = async ({ text }) => (await createDevice(server)).sync.join(text);
  const used = await phone.sync.createCode('device');
  await join(used);
  await expect(join(used)).rejects.toThrow(BAD_CODE);

  const cancelled = await phone.sync.createCode('device');
  await phone.sync.revoke({ kind: 'invite', id: cancelled.inviteId });
  await expect(join(cancelled)).rejects.toThrow(BAD_CODE);

  const old = await phone.sync.createCode('device');
  await expect(phone.sync.previewCode(old.text)).rejects.toThrow(/already in that library/);
  await passTime(2 * DAY, server);
  await expect(join(old)).rejects.toThrow(BAD_CODE);
});

test('a join whose answer was lost can be repeated with the same code', async () => {
  const { server, phone } = await startLibrary();
  const { text } = await phone.sync.createCode('family');
  const tablet = await createDevice(server);
  tablet.network = (name, request, send) => send().then(() => Promise.reject(unreachable()));
  await expect(tablet.sync.join(text, 'Arjun')).rejects.toThrow('No connection.');
  tablet.network = ONLINE;
  await tablet.sync.join(text, 'Arjun');
  await sync(tablet);
  expect(tablet.family().members).toHaveLength(2);
});

test('no code is made, and no library joined, without the owner of the device', async () => {
  const { server, phone } = await startLibrary();
  const { text } = await (await startLibrary(server)).phone.sync.createCode('family');
  phone.locks.confirmOwner = async () => false;
  phone.calls.length = 0;
  await expect(phone.sync.createCode('recovery')).rejects.toThrow(Cancelled);
  await expect(phone.sync.join(text, 'Meera')).rejects.toThrow(Cancelled);
  expect(phone.calls).toEqual([]);
});

test('the newest recovery code brings a member back, years later', async () => {
  const { server, phone } = await startLibrary();
  const id = await addDocument(phone);
  const replaced = await phone.sync.createCode('recovery');
  const { text } = await phone.sync.createCode('recovery');
  await sync(phone);
  await passTime(1000 * DAY, server);

  const newPhone = await createDevice(server);
  await expect(newPhone.sync.join(replaced.text)).rejects.toThrow(BAD_CODE);
  await newPhone.sync.join(text);
  await sync(newPhone);
  expect(newPhone.document(id).editable).toBe(true);
  expect(await newPhone.hashesOf(id)).toEqual(await phone.hashesOf(id));
});

test('a removed device keeps its papers, and its codes stop working', async () => {
  const { server, phone } = await startLibrary();
  await addDocument(phone);
  const laptop = await addLaptop(server, phone);
  const codes = [await laptop.sync.createCode('recovery'), await laptop.sync.createCode('device')];
  await phone.sync.revoke({ kind: 'device', id: laptop.family().deviceId });
  await sync(laptop);

  expect(laptop.status().phase).toBe('shut-out');
  expect(laptop.names()).toEqual(['Letter']);
  for (const { text } of codes) await expect(laptop.sync.join(text)).rejects.toThrow(BAD_CODE);
  expect(server.rowsIn('invites')).toEqual([]);
});

test('after losing its sign-in, a device comes back with its edits and no conflict', async () => {
  const { server, phone } = await startLibrary();
  const id = await addDocument(phone);
  const laptop = await addLaptop(server, phone);
  laptop.signIn = createLocalCloud(server.store, server.clock);
  await changeDocument(laptop, id, { detail: 'Edited' });
  await sync(laptop);
  expect(laptop.status().phase).toBe('shut-out');

  await invite(phone, laptop, 'device');
  expect(phone.names()).toEqual(['Letter – Edited']);
});

test('a device that comes back gets the family’s papers that it had removed', async () => {
  const { server, phone } = await startLibrary();
  await addDocument(phone);
  const tablet = await addRelative(server, phone);
  const { text } = await tablet.sync.createCode('recovery');
  tablet.signIn = createLocalCloud(server.store, server.clock);
  await sync(tablet);
  await tablet.sync.removeLeftBehind();
  expect(tablet.names()).toEqual([]);

  await tablet.sync.join(text);
  await sync(tablet);
  expect(tablet.names()).toEqual(['Letter']);
});

test('turning sync off keeps the papers and stops the calls', async () => {
  const { server, phone } = await startLibrary();
  await phone.sync.setEnabled(false);
  phone.calls.length = 0;
  await addDocument(phone);
  await passTime(DAY, phone);
  expect([phone.status().phase, phone.calls, phone.names()]).toEqual(['paused', [], ['Letter']]);

  await phone.sync.setEnabled(true);
  await passTime(0, phone);
  expect(server.rowsIn('records')).toHaveLength(1);
});

describe('when a member goes', () => {
  async function household() {
    const { server, phone } = await startLibrary();
    const tablet = await addRelative(server, phone);
    const personId = await addPerson(tablet, 'Riya Nair');
    const his = await addDocument(tablet, { detail: 'His', personId, text: 'His words' });
    await sync(tablet);
    return { server, phone, tablet, personId, his };
  }

  test('the cloud drops their records and codes, and they keep theirs', async () => {
    const { server, phone, tablet, his } = await household();
    await tablet.sync.createCode('recovery');
    await phone.sync.revoke({ kind: 'member', id: memberIdOf(tablet) });
    await sync(phone, tablet);

    expect(['records', 'files', 'chunks', 'invites'].flatMap(server.rowsIn)).toEqual([]);
    expect(phone.family().usedBytes).toBe(0);
    expect(await phone.hashesOf(his)).toEqual(await tablet.hashesOf(his));
    expect(phone.sync.leftBehindCount.getState()).toBe(1);
  });

  test('two who keep copies end with one between them', async () => {
    const { server, phone, tablet, his } = await household();
    const aunt = await addRelative(server, phone, 'Lata');
    await tablet.sync.leave();
    await sync(phone, aunt);
    await phone.sync.keepLeftBehind();
    await aunt.sync.keepLeftBehind();
    await sync(phone, aunt, phone);

    const laptop = await addLaptop(server, phone);
    expect([laptop.names(), aunt.names()]).toEqual(Array(2).fill(['Letter – His – Riya Nair']));
    expect(laptop.document(his).editable).toBe(true);
    expect([aunt.status().phase, tablet.status().phase]).toEqual(['synced', 'off']);
  });

  test('a person whom they added stays with the documents of others', async () => {
    const { server, phone, tablet, personId } = await household();
    await sync(phone);
    await addDocument(phone, { personId });
    await tablet.sync.leave();
    await sync(phone);
    await phone.sync.removeLeftBehind();
    const laptop = await addLaptop(server, phone);
    expect([phone.names(), laptop.names()]).toEqual(Array(2).fill(['Letter – Riya Nair']));
  });

  test('on their return, no deletion by another member takes their paper', async () => {
    const { phone, tablet, his, personId } = await household();
    await phone.sync.revoke({ kind: 'member', id: memberIdOf(tablet) });
    await sync(phone, tablet);
    await phone.sync.keepLeftBehind();
    await sync(phone);
    await phone.database.write((transaction) => {
      phone.records.save(transaction, 'document', his, null);
      phone.records.save(transaction, 'person', personId, null);
    });
    await sync(phone);

    await invite(phone, tablet, 'family', 'Arjun');
    expect(phone.names()).toEqual(['Letter – His – Riya Nair']);
    expect(await phone.texts.read(phone.documents()[0].id)).toBe('His words');
  });
});

test('someone who already syncs brings their papers, device by device', async () => {
  const { server, phone } = await startLibrary();
  const { phone: hisPhone } = await startLibrary(server);
  const first = await addDocument(hisPhone, { detail: 'First' });
  const hisLaptop = await addLaptop(server, hisPhone);
  const unseen = await addDocument(hisLaptop, { detail: 'Not yet on his phone' });
  await sync(hisLaptop);

  await invite(phone, hisPhone, 'family', 'Arjun');
  expect(await phone.hashesOf(unseen)).toEqual(await hisLaptop.hashesOf(unseen));
  await changeDocument(hisPhone, first, { detail: 'Renamed' });
  await sync(hisPhone);
  await invite(hisPhone, hisLaptop, 'device');
  await sync(phone);

  const names = ['Letter – Not yet on his phone', 'Letter – Renamed'];
  expect([phone.names(), hisLaptop.names()]).toEqual([names, names]);
  expect(server.rowsIn('libraries')).toHaveLength(1);
  expect(server.rowsIn('records')).toHaveLength(2);
});

test('deleting the cloud copy first brings everything down, and leaves nothing up there', async () => {
  const { server, phone } = await startLibrary();
  const tablet = await addRelative(server, phone);
  const id = await addDocument(tablet);
  await tablet.sync.createCode('recovery');
  await sync(tablet);
  await expect(tablet.sync.deleteCloudCopy()).rejects.toThrow(/Only the keeper/);

  await phone.sync.deleteCloudCopy();
  await sync(tablet);
  expect(await phone.hashesOf(id)).toEqual(await tablet.hashesOf(id));
  expect([...server.store.rows.keys()].filter((path) => !path.startsWith('rates/'))).toEqual([]);
});
