import fc from 'fast-check';

import { FakeClock } from '../../dev/FakeClock';
import { createSoleTab } from '../../src/platform/phone/soleTab';
import { textToBytes } from '../../src/utils/bytes';
import { sum } from '../../src/utils/collections';
import { mediaIdsOf } from '../../src/utils/documents';
import { fileCost, recordCost } from '../../src/wire/limits';
import { addDocument, changeDocument } from '../support/records';
import { DAY, settle, sha256 } from '../support/testCore';
import { addLaptop, addRelative, ONLINE, startLibrary, sync, unreachable } from './household';

const RUNS = Number(process.env.SYNC_RUNS ?? 20);
const PAPERS = ['first', 'second'];

const never = () => new Promise(() => undefined);

const step = fc.record({
  device: fc.nat(2),
  pick: fc.nat(11),
  action: fc.constantFrom(
    ...Array(5).fill('edit'),
    ...Array(6).fill('sync'),
    ...['add', 'erase', 'kill', 'killAtWrite', 'deliverLate', 'deliverLate', 'skewClock'],
  ),
});
const fate = fc.constantFrom(
  ...Array(8).fill('fine'),
  'lost',
  'unanswered',
  'twice',
  'late',
  'slow',
);

const story = fc.noBias(
  fc.record({
    thirdIsRelative: fc.boolean(),
    steps: fc.array(step, { minLength: 40, maxLength: 40 }),
    fates: fc.array(fate, { minLength: 61, maxLength: 61 }),
  }),
);

/** Held calls reach the server only at a later `deliverLate`, in any order. */
function unreliableNetwork(fates, held) {
  let count = 0;
  const lost = () => Promise.reject(unreachable());
  return (name, request, send) =>
    ({
      fine: send,
      lost,
      unanswered: () => send().then(lost),
      twice: () => send().then(send),
      late: () => held.push(send) && lost(),
      slow: () => new Promise((resolve) => held.push(() => send().then(resolve))),
    })[fates[count++ % fates.length]]();
}

/** Each launch has its own hold on storage and network. A kill freezes it, wherever it had got to. */
async function relaunch(device) {
  device.disk ??= { ...device.platform, cloud: device.syncPlatform.cloud };
  if (device.life) device.life.writesLeft = -1;
  const life = (device.life = { writesLeft: Infinity });
  const mortal = (target, ...writes) =>
    Object.assign(
      Object.create(target),
      ...writes.map((name) => ({
        [name]: (...values) => (life.writesLeft-- > 0 ? target[name](...values) : never()),
      })),
    );

  const { storage, media, cloud } = device.disk;
  device.syncPlatform = { ...device.syncPlatform, cloud: mortal(cloud, 'call') };
  device.platform = {
    ...device.platform,
    storage: mortal(storage, 'setMany'),
    media: mortal(media, 'put', 'delete'),
    tabs: createSoleTab(),
    clock: new FakeClock(device.clock.now()),
  };
  await device.launch();
}

const marksOf = ({ detail }) => detail.split(' ').filter(Boolean);

/** Each edit adds a mark to a paper. Only deleting a paper that bears a mark may remove it. */
async function play({ action, pick }, device, mark, { owed, erased, held }) {
  const own = device
    .documents()
    .filter(({ editable }) => editable)
    .sort((one, other) => one.displayName.localeCompare(other.displayName));
  const paper = own[pick % own.length];

  if (action === 'add') {
    await addDocument(device, { id: mark, detail: mark, text: mark });
    owed.add(mark);
  } else if (action === 'edit' && paper) {
    await changeDocument(device, paper.id, { detail: `${paper.detail} ${mark}` });
    owed.add(mark);
  } else if (action === 'erase' && paper) {
    await device.database.write((change) =>
      device.records.save(change, 'document', paper.id, null),
    );
    marksOf(paper).forEach((each) => owed.delete(each));
    erased.add(paper.contentHash);
  } else if (action === 'sync') {
    void device.sync.syncNow();
  } else if (action === 'kill') {
    await relaunch(device);
  } else if (action === 'killAtWrite') {
    device.life.writesLeft = pick;
    void device.sync.syncNow();
    await settle();
    await relaunch(device);
  } else if (action === 'deliverLate') {
    await held.splice(pick % held.length, 1)[0]?.();
  } else if (action === 'skewClock') {
    device.clock.advance((pick - 6) * 40 * DAY);
  }
  await settle();
}

async function expectWhole(device, document, erased) {
  // An edit can outlive a deletion that took the files before they reached the editor.
  if (device.sync.downloads.getState().get(document.id) === 'missing') {
    expect([...erased]).toContain(document.contentHash);
  } else {
    const hashes = mediaIdsOf(document).map((id) => sha256(textToBytes(id)));
    expect(await device.hashesOf(document.id)).toEqual(hashes);
  }
  expect(await device.texts.read(document.id)).toBe(document.contentHash);
}

function expectBalancedBooks(server) {
  const [records, files] = ['records', 'files'].map(server.rowsIn);
  const costs = [
    ...records.map(({ version }) => recordCost(version)),
    ...files.map(({ byteSize }) => fileCost(byteSize)),
  ];
  expect(server.rowsIn('libraries')[0].usedBytes).toBe(sum(costs));
  for (const { fileId, useCount } of files) {
    expect(useCount).toBe(records.filter(({ fileIds }) => fileIds.includes(fileId)).length);
  }
}

async function simulate({ thirdIsRelative, steps, fates }) {
  const { server, phone } = await startLibrary();
  for (const id of PAPERS) await addDocument(phone, { id, detail: id, text: id });
  const laptop = await addLaptop(server, phone);
  const devices = [phone, laptop, await (thirdIsRelative ? addRelative : addLaptop)(server, phone)];

  const held = [];
  const owed = new Set(PAPERS);
  const erased = new Set();
  const network = unreliableNetwork(fates, held);
  for (const device of devices) await relaunch(Object.assign(device, { network }));
  for (const [index, each] of steps.entries()) {
    [server, ...devices].forEach(({ clock }) => clock.advance(10));
    await settle();
    await play(each, devices[each.device], `mark${index}`, { owed, erased, held });
  }

  devices.forEach((device) => (device.network = ONLINE));
  for (const deliver of held) await deliver();
  await sync(...devices, ...devices);

  const contentOf = (device) =>
    device
      .documents()
      .map(({ id, detail, conflictOf, ownerId }) => [id, detail, conflictOf, ownerId]);
  for (const device of devices) {
    expect(contentOf(device)).toEqual(contentOf(phone));
    expect(device.status()).toMatchObject({ sendingCount: 0, downloadingCount: 0 });
    expect(device.status().problem ?? 'no sound copy').toMatch('no sound copy');
    for (const document of device.documents()) await expectWhole(device, document, erased);
  }
  const details = phone.documents().map(({ detail }) => detail);
  expect(phone.documents().flatMap(marksOf)).toEqual(expect.arrayContaining([...owed]));
  expect(details).toEqual([...new Set(details)]);
  expectBalancedBooks(server);
  return phone.documents().some(({ conflictOf }) => conflictOf);
}

test(
  `three devices converge with no edit lost or doubled, in ${RUNS} troubled runs`,
  async () => {
    let runsWithConflict = 0;
    await fc.assert(
      fc.asyncProperty(story, async (each) => {
        if (await simulate(each)) runsWithConflict += 1;
      }),
      { seed: 8, numRuns: RUNS, endOnFailure: true },
    );
    expect(runsWithConflict).toBeGreaterThan(RUNS / 2);
  },
  RUNS * 2_000,
);
