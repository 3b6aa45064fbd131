import { vehiclePapers } from '../../src/services/vehicles/vehiclePapers';
import { createVehicleService } from '../../src/services/vehicles/vehicleService';
import { addDocument, addPerson, field } from '../support/records';
import { openTestCore } from '../support/testCore';
import { day, policy } from './phone';

const form = (registrationNo, label = '') => ({ registrationNo, label, personId: null });

async function garage() {
  const core = await openTestCore();
  const vehicles = createVehicleService(core);
  const vehicleId = await vehicles.add(form('mh-12 ux 4827', ' Hyundai  Creta '));
  return { core, vehicles, vehicleId, library: core.library.visible.getState };
}

it('tidies what was typed, and names a vehicle with no name by its plate', async () => {
  const { vehicles, library } = await garage();
  await vehicles.add(form('ka5mn48'));
  expect(
    library()
      .vehicles.map(({ label }) => label)
      .sort(),
  ).toEqual(['Hyundai Creta', 'KA 05 MN 0048']);
});

it('refuses a bad plate, and one that is taken however it is written', async () => {
  const { vehicles, vehicleId, library } = await garage();
  await expect(vehicles.add(form(''))).rejects.toThrow('Type the number on its plate');
  await expect(vehicles.add(form('MH12UX4827'))).rejects.toThrow('MH 12 UX 4827 is already among');
  await expect(vehicles.add(form('KA05MN4821', 'x'.repeat(81)))).rejects.toThrow('up to 80');

  await vehicles.change(vehicleId, form('MH12UX4827', 'The car'));
  expect(library().vehicles).toMatchObject([{ label: 'The car', registrationNo: 'MH 12 UX 4827' }]);
});

it('does not name or join a vehicle that only a shut drawer knows', async () => {
  const { core, vehicles, vehicleId } = await garage();
  const personId = await addPerson(core, 'Nitin Ranade');
  await addDocument(core, policy(20, { vehicleId, personId }));
  await core.settings.update({ lockedPersonIds: [personId] });
  await expect(vehicles.add(form('MH12UX4827'))).rejects.toThrow(
    'Unlock the locked drawers first.',
  );
  await expect(vehicles.remove(vehicleId)).rejects.toThrow('has been removed');
});

it('links and unlinks by hand, and keeps the documents of a removed vehicle', async () => {
  const { core, vehicles, vehicleId, library } = await garage();
  const id = await addDocument(core);
  await vehicles.link(id, vehicleId);
  expect(library().document(id).vehicleId).toBe(vehicleId);
  await vehicles.link(id, null);
  expect(library().document(id).vehicleId).toBeNull();

  await vehicles.link(id, vehicleId);
  await vehicles.remove(vehicleId);
  expect(library()).toMatchObject({ vehicles: [], documents: [{ id, vehicleId: null }] });
});

it('puts each paper in one place, by printed dates and not the order of filing', async () => {
  const { core, vehicleId, library } = await garage();
  const number = (value) => ({ fields: [field('policy_number', value)] });
  for (const body of [
    policy(20, { id: 'policy', vehicleId, ...number('B2') }),
    policy(-345, { id: 'old-policy', vehicleId, editionIds: ['policy'], ...number('A1') }),
    { id: 'receipt', kind: 'premium_receipt', ...number('B2') },
    { id: 'old-receipt', kind: 'premium_receipt', ...number('A1') },
    { id: 'stray-receipt', kind: 'premium_receipt', vehicleId, ...number('Z9') },
    { id: 'puc', kind: 'emission_certificate', vehicleId, expiryDate: day(39) },
  ]) {
    await addDocument(core, body);
  }

  const { slots, old, others } = vehiclePapers(library(), vehicleId);
  const ids = (papers) =>
    papers.map(({ document, receipts }) => [document, ...receipts].map(({ id }) => id));
  expect([slots.policy, slots.emission, slots.registration, old, others].map(ids)).toEqual([
    [['policy', 'receipt']],
    [['puc']],
    [],
    [['old-policy', 'old-receipt']],
    [['stray-receipt']],
  ]);
});
