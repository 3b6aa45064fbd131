import { widgetFace } from '../../src/platform/phone/widgetFace';
import { addPerson, addVehicle } from '../support/records';
import { DAY } from '../support/testCore';
import { day, launchPhone, passport, policy } from './phone';

const NEUTRAL = { title: 'A document is due for renewal', body: 'Open Paperkin to see which.' };

async function household() {
  const phone = await launchPhone();
  const meera = await addPerson(phone.core, 'Meera Nair');
  const arjun = await addPerson(phone.core, 'Arjun Nair');
  await phone.add(passport(61, { id: 'hers', personId: meera }));
  await phone.add(policy(80, { id: 'his', personId: arjun }));
  return { phone, meera };
}

const namesOnWidget = (phone, offset = 0) =>
  widgetFace(phone.widgetContents.at(-1), day(offset)).rows.map(({ name }) => name);

it('keeps a locked drawer’s reminder, in neutral words, even while the drawer is open', async () => {
  const { phone, meera } = await household();
  await phone.set({ lockedPersonIds: [meera] });
  await phone.settled(phone.core.library.revealed.setState({ personIds: [meera] }));

  expect(await phone.notifier.pending()).toMatchObject([
    { id: 'hers', ...NEUTRAL },
    { id: 'his', title: 'Car Insurance expires in 30 days', body: 'Arjun Nair · 28 Mar 2027' },
  ]);
  expect(namesOnWidget(phone)).toEqual(['Car Insurance – Arjun Nair']);
});

it('takes back a notice on show when its drawer is locked, and does not repeat it', async () => {
  const { phone, meera } = await household();
  await phone.wait(DAY);
  await phone.set({ lockedPersonIds: [meera] });
  await phone.launch();
  expect(await phone.notifier.shown()).toEqual([]);
  expect(phone.notifier.fired).toHaveLength(1);
});

it('names only open drawers in a notice about several documents', async () => {
  const { phone, meera } = await household();
  await phone.set({ lockedPersonIds: [meera] });
  await phone.set({ policyLeadDays: 90, otherLeadDays: 90 });
  expect(phone.notifier.fired).toMatchObject([{ body: 'Car Insurance – Arjun Nair and 1 more' }]);
});

it('shows nothing personal anywhere under the app lock', async () => {
  const { phone } = await household();
  await phone.set({ appLock: true });
  expect(await phone.notifier.pending()).toMatchObject([NEUTRAL, NEUTRAL]);
  expect(phone.widgetContents.at(-1)).toEqual({ appLocked: true, upcoming: [], overdueCount: 0 });

  await phone.set({ policyLeadDays: 90, otherLeadDays: 90 });
  expect(phone.notifier.fired).toMatchObject([{ body: NEUTRAL.body }]);
});

it('lets no number out, wherever it was typed', async () => {
  const phone = await launchPhone();
  await phone.add(
    policy(45, {
      docType: 'Policy ३००१',
      detail: 'MH12UX4827',
      originalFilename: '4827-1193-5520.pdf',
      useOriginalName: true,
      vehicleId: await addVehicle(phone.core, '', 'MH12UX4827'),
      personId: await addPerson(phone.core, 'Nitin Ranade'),
    }),
  );
  expect(namesOnWidget(phone)).toEqual(['Car Insurance – Nitin Ranade']);
  expect(await phone.notifier.pending()).toMatchObject([
    { title: 'Car Insurance expires in 30 days', body: 'Nitin Ranade · 21 Feb 2027' },
  ]);
});

it('puts nothing from a shut drawer in a calendar, and does not mute it', async () => {
  const { phone, meera } = await household();
  await phone.set({ lockedPersonIds: [meera] });
  const { bytes } = await phone.reminders.calendarFile(['hers', 'his']);
  expect(
    Buffer.from(bytes)
      .toString()
      .match(/^SUMMARY:.*/gm),
  ).toEqual(['SUMMARY:Expires: Car Insurance – Arjun Nair']);
  await expect(phone.reminders.calendarFile(['hers'])).rejects.toThrow('no expiry date');
  await expect(phone.reminders.setMuted('hers', true)).rejects.toThrow('no longer in your library');
});
