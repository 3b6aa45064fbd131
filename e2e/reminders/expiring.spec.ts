import { readFile } from 'node:fs/promises';

import { format } from 'date-fns/format';

import { expectAccessible, fileDocument, goTo, openApp } from '../support/app';
import { button, heading } from '../support/controls';
import { inDays } from '../support/dates';
import { carPolicy, healthPolicy, passport, pucCertificate } from '../support/papers';
import { expect, PHONE, test } from '../support/test';
import { fileFromSheet, momentIn, region } from './reminders';

async function calendarDates(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return (await readFile(await download.path(), 'utf8')).match(/(?<=DTSTART;VALUE=DATE:)\d+/g);
}

const calendarDate = (days) => format(inDays(days), 'yyyyMMdd');

test('Expiring groups by urgency, opens a month, and leaves a muted paper out', async ({
  page,
}) => {
  await openApp(page);
  await goTo(page, 'Expiring');
  await expect(heading(page, 'No expiry dates yet')).toBeVisible();
  await fileDocument(page, pucCertificate({ expiry: inDays(-1) }));
  await fileDocument(page, carPolicy({ expiry: inDays(30) }));
  await fileDocument(page, passport({ expiry: inDays(31) }));
  await fileDocument(page, healthPolicy({ expiry: inDays(200) }));
  expect(await calendarDates(page, 'Add to calendar')).toEqual([calendarDate(200)]);

  await goTo(page, 'Expiring');
  await expect(region(page, 'Overdue')).toContainText(/PUC Certificate.*1 day overdue/);
  await expect(region(page, 'Within 30 days')).toContainText(/Car Insurance.*30 days left/);
  await expect(region(page, 'Within 90 days')).toContainText(/Passport.*31 days left/);
  await expect(button(page, /^Health Insurance/)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, `${format(inDays(200), 'MMMM yyyy')}, 1 document`).click();
  await expect(button(page, /^Health Insurance/)).toContainText('200 days left');
  await button(page, 'Show all that is due').click();

  await button(page, /^Car Insurance/).click();
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await page.goBack();
  await expect(region(page, 'Reminder off')).toContainText('Car Insurance');
  await expect(region(page, 'Within 30 days')).toHaveCount(0);
  expect(await calendarDates(page, /^Add all to calendar/)).toEqual([31, 200].map(calendarDate));
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('with notifications off, the app itself reminds, explains and renews', async ({ page }) => {
    await openApp(page);
    await fileDocument(page, passport({ expiry: inDays(70) }));
    await page.goto('about:blank');

    await page.clock.install({ time: momentIn(82, '12:00') });
    await page.goto('/');
    await expect(page.getByText('Passport expired 12 days ago')).toBeVisible();
    await expect(region(page, 'Expiring soon')).toContainText('12 days overdue');

    await button(page, 'See all expiry dates').click();
    await expect(page.getByRole('main')).toContainText('Notifications are off');
    await button(page, /^Renew Passport/).click();
    await fileFromSheet(page, passport({ number: 'Z4417702', expiry: inDays(3640) }));

    await region(page, 'Old copies').getByRole('button').click();
    await expect(region(page, 'Renewed by')).toContainText('Current');
    await page.goto('/');
    await expect(region(page, 'Expiring soon')).toContainText('Nothing due in the next 90 days');
  });
});
