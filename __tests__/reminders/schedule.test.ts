import { range } from '../../src/utils/collections';
import { addDocument, documentBody } from '../support/records';
import { DAY } from '../support/testCore';
import { day, launchPhone, nineOn, passport, policy } from './phone';

it('acceptance 5: a document with no expiry gets no reminder', async () => {
  const phone = await launchPhone();
  await phone.add({ kind: 'pan' });
  expect(phone.notifier.calls).toEqual([]);
});

it('reminds at 09:00, with one lead for policies and another for the rest', async () => {
  const phone = await launchPhone();
  await phone.add(policy(100, { id: 'car' }));
  await phone.add(passport(100, { id: 'passport' }));
  expect(await phone.pendingTimes()).toEqual({ car: nineOn(70), passport: nineOn(40) });

  await phone.set({ policyLeadDays: 0, otherLeadDays: 90 });
  expect(await phone.notifier.pending()).toMatchObject([
    { fireAt: nineOn(10), title: 'Passport expires in 90 days' },
    { fireAt: nineOn(100), title: 'Car Insurance expires today' },
  ]);
});

it('acceptance 6: a longer lead catches up once, and a shorter one sets the reminder again', async () => {
  const phone = await launchPhone();
  await phone.add(policy(45, { id: 'car' }));
  expect(await phone.pendingTimes()).toEqual({ car: nineOn(15) });

  await phone.set({ policyLeadDays: 60 });
  expect(phone.reminderOf('car')).toMatchObject({ date: day(-15), state: 'delivered' });
  await phone.set({ policyLeadDays: 90 });
  await phone.launch();
  expect(await phone.pendingTimes()).toEqual({});
  expect(phone.firedTitles()).toEqual(['Car Insurance expires in 45 days']);
  expect(await phone.reminders.takeUnconfirmed()).toBeNull();

  await phone.set({ policyLeadDays: 30 });
  expect(await phone.pendingTimes()).toEqual({ car: nineOn(15) });
});

it('acceptance 7: a renewal takes over the reminder, and gives it back from the bin', async () => {
  const phone = await launchPhone();
  await phone.add(policy(45, { id: 'old' }));
  await phone.add(policy(410, { id: 'new', editionIds: ['old'] }));
  expect(await phone.pendingTimes()).toEqual({ new: nineOn(380) });
  expect(phone.reminderOf('old').state).toBe('cancelled');

  await phone.change('new', { binnedAt: 1 });
  expect(await phone.pendingTimes()).toEqual({ old: nineOn(15) });
});

it('takes a renewed policy’s notice out of the tray', async () => {
  const phone = await launchPhone();
  await phone.add(policy(31, { id: 'old' }));
  await phone.wait(DAY);
  expect(await phone.notifier.shown()).toHaveLength(1);
  await phone.add(policy(396, { editionIds: ['old'] }));
  expect(await phone.notifier.shown()).toEqual([]);
});

it('gives reminders that were already past as one notice, at the next launch', async () => {
  const phone = await launchPhone();
  for (const body of [policy(-19), policy(20), passport(-88), passport(1)]) await phone.add(body);
  expect(phone.notifier.fired).toEqual([]);

  await phone.launch();
  await phone.launch();
  expect(phone.notifier.fired).toMatchObject([
    {
      id: 'digest',
      title: '4 documents are due for renewal',
      body: 'Passport, Car Insurance, Passport and 1 more',
    },
  ]);
});

it('reminds afresh when the expiry is corrected', async () => {
  const phone = await launchPhone();
  await phone.add(policy(-1, { id: 'car' }));
  await phone.foreground();
  await phone.change('car', { expiryDate: day(1) });
  await phone.foreground();
  expect(phone.firedTitles()).toEqual([
    'Car Insurance expired yesterday',
    'Car Insurance expires tomorrow',
  ]);
});

it('keeps a muted reminder off across launches, without touching the record', async () => {
  const phone = await launchPhone();
  await phone.add(policy(45, { id: 'car' }));
  await phone.reminders.setMuted('car', true);
  await phone.launch();
  expect(await phone.pendingTimes()).toEqual({});
  expect(phone.core.records.getState().get('car').revision).toBe(1);

  await phone.reminders.setMuted('car', false);
  expect(await phone.pendingTimes()).toEqual({ car: nineOn(15) });
});

it('reminds of another member’s document, and not of its conflict copy', async () => {
  const phone = await launchPhone();
  const header = { type: 'document', ownerId: 'them', revision: 1, updatedAt: 0 };
  await phone.settled(
    phone.core.database.write((transaction) => {
      for (const [id, conflictOf] of [
        ['car', null],
        ['copy', 'car'],
      ]) {
        const body = documentBody(id, policy(45));
        phone.core.records.replace(transaction, id, { ...header, id, conflictOf, body });
      }
    }),
  );
  expect(await phone.pendingTimes()).toEqual({ car: nineOn(15) });
});

it('asks nothing of the system when a change moves no reminder', async () => {
  const phone = await launchPhone();
  await phone.add(policy(45, { id: 'car' }));
  await phone.change('car', { folderId: 'finance' });
  await phone.foreground();
  expect(phone.notifier.calls).toHaveLength(1);
});

it('fires all of 109 reminders, each once and on time, against a limit of 64', async () => {
  const phone = await launchPhone({ capacity: 64 });
  const offsets = range(109).map((index) => 1 + ((index * 37) % 109));
  await phone.settled(
    Promise.all(
      offsets.map((offset) =>
        addDocument(phone.core, policy(offset + 30, { id: `due-${offset}` })),
      ),
    ),
  );
  const pending = await phone.notifier.pending();
  expect(pending).toHaveLength(64);
  expect(pending.at(-1).body).toContain('Open Paperkin to set your next reminders.');

  for (const days of [64, 45]) {
    phone.kill();
    await phone.wait(days * DAY);
    await phone.launch();
  }
  expect(phone.notifier.fired).toMatchObject(
    range(109).map((index) => ({ id: `due-${index + 1}`, fireAt: nineOn(index + 1) })),
  );
});
