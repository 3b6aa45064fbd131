import { expectAccessible, fileDocument, goTo, mainNavigation, openApp } from '../support/app';
import { button, field, heading } from '../support/controls';
import { inDays, shownDate } from '../support/dates';
import { carPolicy, passport } from '../support/papers';
import { expect, test } from '../support/test';
import { clickNotice, momentIn, region, watchNotices } from './reminders';

const PIN = '4826';

async function lock(page, name) {
  await goTo(page, 'Settings');
  await button(page, /^Locks/).click();
  await page.getByRole('switch', { name }).click();
  for (const label of ['New PIN', 'Type it again']) await field(page, label).fill(PIN);
  await button(page, 'Set PIN').click();
  await button(page, 'I have kept it').click();
  await expect(page.getByRole('switch', { name })).toBeChecked();
}

test('acceptance 6: a change of lead days moves the reminder, in both directions', async ({
  page,
  context,
}) => {
  const notices = await watchNotices(context);
  await openApp(page);
  await fileDocument(page, carPolicy({ expiry: inDays(45) }));
  const inFifteenDays = `${shownDate(inDays(15))} at 9 am, in 15 days`;
  await expect(page.getByRole('switch', { name: 'Reminder' })).toContainText(inFifteenDays);

  await goTo(page, 'Settings');
  await button(page, /^Reminders/).click();
  const policies = page.getByRole('group', { name: 'Policies' });
  const reminders = region(page, 'Your reminders');
  await expect(policies.getByRole('radio', { name: '30 days' })).toBeChecked();
  await policies.getByRole('radio', { name: '60 days' }).click();
  await expect(reminders).toContainText(`Was due ${shownDate(inDays(-15))}. Sent today.`);
  await expect.poll(() => notices).toEqual(['Car Insurance expires in 45 days']);

  await policies.getByRole('radio', { name: '30 days' }).click();
  await expect(reminders).toContainText(inFifteenDays);

  await field(policies, 'Days before expiry').fill('91');
  await expect(policies).toContainText('Type a whole number from 0 to 90.');
  await expectAccessible(page);
  await field(policies, 'Days before expiry').fill('41');
  await expect(reminders).toContainText(`${shownDate(inDays(4))} at 9 am`);

  await page.goto('/expiring');
  await expect(region(page, 'Within 90 days')).toContainText(/Car Insurance.*45 days left/);
  expect(notices).toHaveLength(1);
});

test('of two open tabs one notifies at 09:00, and a click opens the document', async ({
  page,
  context,
}) => {
  const notices = await watchNotices(context);
  await context.clock.install({ time: momentIn(0, '08:00') });
  await openApp(page);
  const id = await fileDocument(page, carPolicy({ expiry: inDays(30) }));
  await goTo(page, 'Home');
  const other = await context.newPage();
  await other.goto('/');
  await expect(region(other, 'Expiring soon')).toContainText('30 days left');
  expect(notices).toEqual([]);

  await context.clock.fastForward('01:00:00');
  await expect.poll(() => notices).toEqual(['Car Insurance expires in 30 days']);
  const sender = (await page.evaluate(() => 'lastNotice' in window)) ? page : other;
  await clickNotice(sender);
  await expect(sender).toHaveURL(`/documents/${id}`);
  await expect(region(sender, 'Expiry')).toContainText(`Sent on ${shownDate(inDays(0))}`);
  expect(notices).toHaveLength(1);
});

test('what fell due while the tab was shut comes as one notice at launch', async ({
  page,
  context,
}) => {
  const notices = await watchNotices(context);
  await openApp(page);
  await fileDocument(page, carPolicy({ expiry: inDays(35) }));
  await fileDocument(page, passport({ expiry: inDays(65) }));
  await page.goto('about:blank');

  await context.clock.install({ time: momentIn(40, '12:00') });
  await page.goto('/');
  await expect(mainNavigation(page)).toBeVisible();
  await expect.poll(() => notices).toEqual(['2 documents are due for renewal']);
  await clickNotice(page);
  await expect(region(page, 'Overdue')).toContainText('5 days overdue');
  await expect(region(page, 'Within 30 days')).toContainText('25 days left');
});

for (const [kind, name] of [
  ['app', 'App lock'],
  ['drawer', 'Meera Nair'],
]) {
  test(`under the ${kind} lock a notice names nothing, and its click waits for the PIN`, async ({
    page,
    context,
  }) => {
    const notices = await watchNotices(context);
    await openApp(page);
    await fileDocument(page, passport({ expiry: inDays(70) }));
    await lock(page, name);
    await page.goto('about:blank');

    await context.clock.install({ time: momentIn(20, '12:00') });
    await page.goto('/');
    await expect.poll(() => notices).toEqual(['A document is due for renewal']);
    await clickNotice(page);
    await field(page, 'PIN').fill(PIN);
    await expect(page.getByText('Passport')).toHaveCount(0);
    await field(page, 'PIN').press('Enter');
    await expect(heading(page, /^Passport/)).toBeVisible();
  });
}
