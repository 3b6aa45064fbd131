/** @jest-environment ./__tests__/reminders/travellingEnvironment.js */
import { formatDate } from '../../src/utils/calendar';
import { HOUR, launchPhone, policy } from './phone';

declare const travelTo: (timeZone: string) => void;

beforeEach(() => void travelTo('Asia/Kolkata'));

it('keeps an expiry of 31 March from Kolkata to Los Angeles, and moves 09:00', async () => {
  const phone = await launchPhone();
  await phone.add(policy(83, { id: 'car' }));
  expect(await phone.pendingTimes()).toEqual({ car: Date.parse('2027-03-01T09:00+05:30') });

  travelTo('America/Los_Angeles');
  await phone.foreground();
  expect(await phone.notifier.pending()).toEqual([
    {
      id: 'car',
      fireAt: Date.parse('2027-03-01T09:00-08:00'),
      title: 'Car Insurance expires in 30 days',
      body: '31 Mar 2027',
    },
  ]);
  await phone.launch();
  expect(formatDate(phone.reminderOf('car').document.expiryDate)).toBe('31 Mar 2027');
});

it('stays at 09:00 on the day that the clocks change', async () => {
  travelTo('America/Los_Angeles');
  const phone = await launchPhone();
  await phone.add(policy(96, { id: 'car' }));
  expect(await phone.pendingTimes()).toEqual({ car: Date.parse('2027-03-14T09:00-07:00') });
});

it('does not remind twice when a flight west brings the same morning round again', async () => {
  const phone = await launchPhone();
  await phone.add(policy(31));
  phone.kill();
  await phone.wait(22 * HOUR);

  travelTo('America/Los_Angeles');
  await phone.launch();
  await phone.wait(24 * HOUR);
  expect(phone.notifier.fired).toHaveLength(1);
});

it('catches up once when a flight east skips 09:00', async () => {
  const phone = await launchPhone();
  await phone.add(policy(31));
  phone.kill();
  await phone.wait(18 * HOUR);

  travelTo('Australia/Sydney');
  await phone.launch();
  expect(phone.firedTitles()).toEqual(['Car Insurance expires in 30 days']);
  await phone.wait(24 * HOUR);
  expect(phone.notifier.fired).toHaveLength(1);
});
