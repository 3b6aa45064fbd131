import { FakeNotifier } from '../../dev/FakeNotifier';
import { createReminderService } from '../../src/services/reminders/reminderService';
import { addDocument } from '../support/records';
import { DAY, openTestCore, settle } from '../support/testCore';
import { HOUR, launchPhone, nineOn, policy } from './phone';

/** Its reminder is due tomorrow, 21 hours from now. */
async function phoneWithPolicy(options?) {
  const phone = await launchPhone(options);
  await phone.add(policy(31, { id: 'car' }));
  return phone;
}

it('sets a wiped schedule again on return to the foreground', async () => {
  const phone = await phoneWithPolicy();
  phone.notifier.wipe();
  await phone.foreground();
  expect(await phone.pendingTimes()).toEqual({ car: nineOn(1) });
});

it('sets every notice again at launch, since a force stop leaves them listed but dead', async () => {
  const phone = await phoneWithPolicy();
  await phone.launch();
  expect(phone.notifier.calls.map(({ type }) => type)).toEqual(['schedule', 'schedule']);
});

it('gives at once a notice that the system still lists after its time', async () => {
  const phone = await phoneWithPolicy();
  phone.kill();
  phone.platform.clock.advance(3 * DAY);
  await phone.launch();
  await phone.wait(DAY);
  expect(phone.firedTitles()).toEqual(['Car Insurance expires in 28 days']);
});

it('mentions once, in the app, what fell due while the phone was off', async () => {
  const phone = await phoneWithPolicy();
  phone.kill();
  await phone.wait(2 * DAY, { switchedOff: true });
  await phone.launch();
  await phone.launch();
  expect(await phone.reminders.takeUnconfirmed()).toMatchObject({
    id: 'car',
    title: 'Car Insurance expires in 29 days',
  });
  expect(await phone.reminders.takeUnconfirmed()).toBeNull();
});

it('says no more of a notice that is in the tray', async () => {
  const phone = await phoneWithPolicy();
  phone.kill();
  await phone.wait(DAY);
  await phone.launch();
  expect(phone.notifier.fired).toHaveLength(1);
  expect(await phone.reminders.takeUnconfirmed()).toBeNull();
});

it('does not sound a notice again after it was swiped away', async () => {
  const phone = await phoneWithPolicy();
  phone.kill();
  await phone.wait(DAY);
  phone.notifier.swipeAway();
  await phone.launch();
  expect(phone.notifier.fired).toHaveLength(1);
});

it('reminds inside the app when notifications are denied', async () => {
  const phone = await phoneWithPolicy({ status: 'denied' });
  await phone.wait(DAY);
  expect(phone.reminders.permission.getState()).toBe('denied');
  expect(phone.notifier.fired).toEqual([]);
  expect(await phone.reminders.takeUnconfirmed()).toMatchObject({ id: 'car' });
});

it('sets the schedule as soon as notifications are allowed', async () => {
  const phone = await phoneWithPolicy({ status: 'undetermined' });
  expect(await phone.pendingTimes()).toEqual({});
  await phone.reminders.requestPermission();
  expect(await phone.pendingTimes()).toEqual({ car: nineOn(1) });
});

it('reports a refusal by the system, and tries again later', async () => {
  const phone = await launchPhone();
  jest.spyOn(phone.notifier, 'schedule').mockRejectedValueOnce(new Error('No alarms left.'));
  await addDocument(phone.core, policy(31, { id: 'car' }));
  await settle();
  expect(phone.core.problems.getState().message).toBe(
    'Reminders could not be set. No alarms left.',
  );

  phone.core.problems.dismiss();
  await phone.foreground();
  expect(await phone.pendingTimes()).toEqual({ car: nineOn(1) });
});

it('keeps a tap until a screen can act on it', async () => {
  const phone = await phoneWithPolicy();
  phone.notifier.tap('car');
  expect(phone.reminders.tappedId.getState()).toBe('car');
});

describe('in a browser, which keeps no notice for later', () => {
  it('fires at 09:00 while the app is open, and not before', async () => {
    const tab = await phoneWithPolicy({ capacity: 0 });
    await tab.wait(21 * HOUR - 60_000);
    expect(tab.notifier.fired).toEqual([]);
    await tab.wait(60_000);
    expect(tab.firedTitles()).toEqual(['Car Insurance expires in 30 days']);
  });

  it('catches up at launch', async () => {
    const tab = await phoneWithPolicy({ capacity: 0 });
    tab.kill();
    await tab.wait(40 * DAY);
    await tab.launch();
    expect(tab.firedTitles()).toEqual(['Car Insurance expired 9 days ago']);
  });

  it('fires in only one of two tabs', async () => {
    const tab = await phoneWithPolicy({ capacity: 0 });
    const notifier = new FakeNotifier(tab.platform.clock, 0);
    await createReminderService(await openTestCore(tab.platform), { notifier, widget: null });
    await settle();
    await tab.wait(DAY);
    expect([...tab.notifier.fired, ...notifier.fired]).toHaveLength(1);
  });
});
