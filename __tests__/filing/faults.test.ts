import { mediaIdsOf } from '../../src/utils/documents';
import { openFilingDesk } from '../support/filingDesk';
import { paper } from '../support/scriptedEngine';
import { settle, testPlatform } from '../support/testCore';

const POLICY = {
  kind: 'car_policy',
  docType: 'Car Insurance',
  owner: 'Asha Rao',
  registrationNo: 'KA05MN4821',
  year: 2026,
  expiry: '2027-03-01',
};

const CHANGES = {
  save: ({ file }) => file({ ...POLICY, owner: 'Vikram Shah', registrationNo: 'DL01AB1234' }),
  async edit({ drafts, capture, save }, { id, pages }) {
    const draftId = await drafts.startEdit(id);
    await capture.turn(draftId, [pages[0].id]);
    await save(draftId, { issuer: 'Acko' });
  },
  async renew({ drafts, save }, { id }) {
    const start = { id: 'renewal', purpose: { type: 'renew', documentId: id }, stage: 'review' };
    await drafts.addFile(start, paper({ year: 2027, expiry: '2028-03-01' }));
    await settle();
    await save(start.id);
  },
  purge: ({ core }, { id }) =>
    core.database.write((change) => core.records.save(change, 'document', id, null)),
};

/** What a user would find after a restart. Every file that a record or draft names must be there. */
async function reopen({ storage, media }) {
  const device = testPlatform();
  storage.values.forEach((value, key) => device.storage.values.set(key, value));
  media.files.forEach((bytes, id) => device.media.files.set(id, bytes));
  const { core } = await openFilingDesk(device);
  await settle();
  const { documents, people, vehicles } = core.library.whole.getState();
  const named = [...documents, ...core.drafts.getState().values()].flatMap(mediaIdsOf);
  expect(await core.media.list()).toEqual(expect.arrayContaining(named));

  const describe = async ({ id, displayName, status, pages }) => [
    displayName,
    status,
    pages[0].recipe.rotation,
    await core.texts.read(id),
  ];
  return {
    people: people.length,
    vehicles: vehicles.length,
    documents: await Promise.all(documents.map(describe)),
  };
}

async function runUntilKilled(change, writesAllowed) {
  const device = testPlatform();
  const desk = await openFilingDesk(device);
  const document = await desk.file(POLICY);
  device.clock.advance(1);
  let writes = 0;
  device.storage.beforeWrite = device.media.beforeWrite = () => {
    if (++writes > writesAllowed) throw new Error('Killed');
  };
  await Promise.allSettled([change(desk, document)]);
  await settle();
  return { writes, state: await reopen(device) };
}

test.each(Object.keys(CHANGES))(
  'a kill at any write of %s leaves the old state or the new',
  async (name) => {
    const before = await runUntilKilled(CHANGES[name], 0);
    const after = await runUntilKilled(CHANGES[name], Infinity);
    expect(after.state).not.toEqual(before.state);

    for (let allowed = 1; allowed < after.writes; allowed++) {
      const { state } = await runUntilKilled(CHANGES[name], allowed);
      expect([before.state, after.state]).toContainEqual(state);
    }
  },
);
