import { createSearchService } from '../../src/services/search/searchService';
import { addDocument, addPerson, addVehicle, changeDocument, field } from '../support/records';
import { openTestCore } from '../support/testCore';

const viewOf = (core, id) => core.library.whole.getState().document(id);

const change = (core, type, id, changes) =>
  core.database.write((transaction) => core.records.update(transaction, type, id, changes));

test('a change to one document leaves the others as the same objects', async () => {
  const core = await openTestCore();
  const [changed, other] = [await addDocument(core), await addDocument(core)];
  const before = viewOf(core, other);

  await changeDocument(core, changed, { detail: 'Lease' });

  expect(viewOf(core, changed).displayName).toBe('Letter – Lease');
  expect(viewOf(core, other)).toBe(before);
});

test('a document whose record is unchanged still follows its person, lock and policy', async () => {
  const core = await openTestCore();
  const personId = await addPerson(core, 'Meera');
  const vehicleId = await addVehicle(core, 'Swift', 'KA05MN4821');
  const fields = [field('policy_number', 'P-1042')];
  const id = await addDocument(core, { kind: 'premium_receipt', personId, fields });
  expect(viewOf(core, id)).toMatchObject({ displayName: 'Letter – Meera', policyId: null });

  await change(core, 'person', personId, { displayName: 'Meera Nair' });
  expect(viewOf(core, id).displayName).toBe('Letter – Meera Nair');

  const policyId = await addDocument(core, { kind: 'car_policy', vehicleId, fields });
  expect(viewOf(core, id)).toMatchObject({ policyId, vehicleId, concealed: false });

  await core.settings.update({ lockedPersonIds: [personId] });
  expect(viewOf(core, id).concealed).toBe(true);
});

test("search follows a vehicle's new name", async () => {
  const core = await openTestCore();
  const vehicleId = await addVehicle(core, 'Swift', 'KA05MN4821');
  await addDocument(core, { vehicleId });
  const { find } = await createSearchService(core).open();
  const countFor = (query) => find(core.library.visible.getState(), query).length;
  expect(['swift', 'baleno'].map(countFor)).toEqual([1, 0]);

  await change(core, 'vehicle', vehicleId, { label: 'Baleno' });

  expect(['swift', 'baleno'].map(countFor)).toEqual([0, 1]);
});
