import {
  addDocument,
  addPerson,
  addVehicle,
  changeDocument,
  documentBody,
  field,
} from '../support/records';
import { openTestCore, settle, testPlatform } from '../support/testCore';

const purge = (core, id) =>
  core.database.write((change) => core.records.save(change, 'document', id, null));
const statusOf = (core, ...ids) =>
  ids.map((id) => core.library.visible.getState().document(id).status);

test('another member’s record cannot be changed or deleted', async () => {
  const core = await openTestCore();
  const record = {
    id: 'theirs',
    type: 'document',
    ownerId: 'other',
    revision: 1,
    updatedAt: 1,
    conflictOf: null,
    body: documentBody('theirs'),
  };
  await core.database.write((change) => core.records.replace(change, record.id, record));

  await expect(changeDocument(core, 'theirs', { issuer: 'x' })).rejects.toThrow('who added this');
  await expect(purge(core, 'theirs')).rejects.toThrow('who added this');
  expect(core.records.getState().get('theirs')).toEqual(record);
});

test('a purge that is cut off is finished at the next launch, text included', async () => {
  const platform = testPlatform();
  const core = await openTestCore(platform);
  const id = await addDocument(core, { text: 'quillwort' });
  platform.media.beforeWrite = () => Promise.reject(new Error('Killed'));
  await purge(core, id);
  await settle();
  expect(await platform.media.list()).toHaveLength(3);

  platform.media.beforeWrite = () => undefined;
  await openTestCore(platform);

  expect(await platform.media.list()).toEqual([]);
  expect([...platform.storage.values.values()].join()).not.toContain('quillwort');
});

test('printed dates, not the order of filing, decide which year is old', async () => {
  const core = await openTestCore();
  const newer = await addDocument(core, { expiryDate: '2028-01-27' });
  core.clock.advance(1);
  const older = await addDocument(core, { expiryDate: '2027-01-27', editionIds: [newer] });
  expect(statusOf(core, older, newer)).toEqual(['superseded', 'active']);

  await changeDocument(core, newer, { binnedAt: 1 });
  expect(statusOf(core, older, newer)).toEqual(['active', 'binned']);
});

test('a receipt finds the year of its policy, even one filed later', async () => {
  const core = await openTestCore();
  const paper = (kind, number, day, more = {}) =>
    addDocument(core, {
      kind,
      fields: [field('policy_number', number), field('issue_date', day)],
      ...more,
    });
  const vehicleId = await addVehicle(core, 'Swift', 'KA05MN4821');
  const early = await paper('premium_receipt', 'p/77 01', '2026-03-20');
  const late = await paper('premium_receipt', 'P7701', '2025-09-01');
  const first = await paper('car_policy', 'P-7701', '2025-04-01');
  const second = await paper('car_policy', 'P-7701', '2026-04-01', { vehicleId });

  const { document } = core.library.visible.getState();
  expect(document(early)).toMatchObject({ policyId: second, vehicleId });
  expect(document(late).policyId).toBe(first);
});

test('the same person or vehicle added twice shows as one', async () => {
  const core = await openTestCore();
  const first = await addPerson(core, 'Asha Rao');
  core.clock.advance(1);
  const id = await addDocument(core, {
    personId: await addPerson(core, 'RAO ASHA'),
    folderId: 'gone',
  });
  await addVehicle(core, 'Swift', 'KA 05 MN 4821');
  await addVehicle(core, '', 'ka-05-mn-4821');

  const { people, vehicles, document } = core.library.visible.getState();
  expect([people.length, vehicles.length]).toEqual([1, 1]);
  expect(document(id)).toMatchObject({
    personId: first,
    displayName: 'Letter – Asha Rao',
    folderId: 'other',
  });
});

test('a lock hides documents and their vehicle, even after the person is removed elsewhere', async () => {
  const core = await openTestCore();
  const personId = await addPerson(core, 'Asha Rao');
  const id = await addDocument(core, {
    personId,
    vehicleId: await addVehicle(core, 'Swift', 'KA05MN4821'),
  });
  await addDocument(core, { personId, binnedAt: 1 });
  await core.settings.update({ lockedPersonIds: [personId] });
  await core.database.write((change) => core.records.save(change, 'person', personId, null));

  const visible = core.library.visible.getState();
  expect(visible).toMatchObject({ documents: [], binned: [], vehicles: [] });
  expect(visible.document(id)).toBeUndefined();
  expect(core.library.whole.getState().documents).toHaveLength(1);
});

test('settings that were stored before a field was added keep their values', async () => {
  const device = testPlatform();
  await device.storage.setMany({ 'settings/0': '1\n["value",{"appLock":true}]' });
  const { settings } = await openTestCore(device);
  expect(settings.getState()).toMatchObject({ appLock: true, policyLeadDays: 30 });
});
