import { createPersonService } from '../../src/services/library/personService';
import { addDocument, addPerson } from '../support/records';
import { addRelative, startLibrary, sync } from '../sync/household';

async function rename(device, personId) {
  await createPersonService(device).rename(personId, 'Asha Rao');
  return device.library.whole.getState().person(personId).id;
}

test.each([
  ['renamed', rename],
  ['added again', (device) => addPerson(device, 'Asha')],
])('a drawer stays shut when its person is %s, then removed, by a relative', async (_, newIdOn) => {
  const { server, phone } = await startLibrary();
  const personId = await addPerson(phone, 'Asha');
  await phone.settings.update({ lockedPersonIds: [personId] });
  const tablet = await addRelative(server, phone);

  await addDocument(tablet, { personId: await newIdOn(tablet, personId) });
  await createPersonService(tablet).remove(personId);
  await sync(tablet, phone);
  expect(phone.library.visible.getState().documents).toEqual([]);

  phone.library.revealed.setState({ personIds: [personId] });
  expect(phone.library.visible.getState().documents).toHaveLength(1);
});
