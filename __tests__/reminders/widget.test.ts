import { widgetFace } from '../../src/platform/phone/widgetFace';
import { day, launchPhone, policy } from './phone';

const glance = (phone, offset) => {
  const { overdue, rows } = widgetFace(phone.widgetContents.at(-1), day(offset));
  return [overdue, ...rows.map(({ countdown }) => countdown)];
};

it('shows the next three, and moves on by itself as the days pass', async () => {
  const phone = await launchPhone();
  for (const offset of [66, -9, 20, 43, 39]) await phone.add(policy(offset));

  expect(glance(phone, 0)).toEqual(['1 overdue', '20 days left', '39 days left', '43 days left']);
  expect(glance(phone, 20)).toEqual(['1 overdue', 'Expires today', '19 days left', '23 days left']);
  expect(glance(phone, 42)).toEqual(['3 overdue', '1 day left', '24 days left']);
});

it('leaves out what is renewed, binned or muted', async () => {
  const phone = await launchPhone();
  await phone.add(policy(5, { id: 'old' }));
  await phone.add(policy(370, { editionIds: ['old'] }));
  await phone.add(policy(6, { binnedAt: 1 }));
  await phone.add(policy(7, { id: 'sold' }));
  await phone.settled(phone.reminders.setMuted('sold', true));
  expect(glance(phone, 0)).toEqual(['', '370 days left']);
});

it('is not redrawn for a change that it does not show', async () => {
  const phone = await launchPhone();
  await phone.add({ kind: 'pan' });
  await phone.foreground();
  expect(phone.widgetContents).toHaveLength(1);
});
