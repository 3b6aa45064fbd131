import { expectAccessible, fileDocument, goTo, openApp } from '../support/app';
import { button, field, heading } from '../support/controls';
import { inDays, shownDate } from '../support/dates';
import { carPolicy, letter, premiumReceipt, pucCertificate } from '../support/papers';
import { expect, test } from '../support/test';
import { fileFromSheet, region } from './reminders';

const RENEWAL = { insurer: 'Quillwort General Insurance Limited', number: 'QW/2200/771903' };

async function openVehicle(page) {
  await goTo(page, 'Home');
  await button(region(page, 'Vehicles'), /KA 05 MN 4821/).click();
}

test.beforeEach(({ page }) => openApp(page));

test('acceptance 7: a renewed policy goes to Old policies, and hands on its reminder', async ({
  page,
}) => {
  await fileDocument(page, carPolicy({ expiry: inDays(45) }));
  await fileDocument(page, premiumReceipt());
  await expect(region(page, 'Paid for')).toContainText('Car Insurance');
  await openVehicle(page);
  await expect(region(page, 'Insurance')).toContainText(/45 days left.*Premium Receipt/);

  await button(page, /^Renew Car Insurance/).click();
  await fileFromSheet(page, carPolicy({ ...RENEWAL, expiry: inDays(410) }));
  await expect(region(page, 'Expiry')).toContainText(`${shownDate(inDays(380))} at 9 am`);

  await openVehicle(page);
  const old = region(page, 'Old policies');
  await expect(region(page, 'Insurance')).toContainText('Quillwort');
  await expect(region(page, 'Insurance')).not.toContainText(/45 days left|Premium Receipt/);
  await expect(old.getByRole('button')).toHaveAttribute('aria-expanded', 'false');
  await old.getByRole('button').click();
  await expect(old).toContainText(new RegExp(`${shownDate(inDays(45))}.*Premium Receipt`));
  await expectAccessible(page);

  await button(old, /^Car Insurance/).click();
  await expect(page.getByRole('main')).toContainText('Its reminder is cancelled.');

  await region(page, 'Renewed by').getByRole('button').click();
  await button(page, 'Delete').click();
  await expect(region(page, 'Expiry')).toContainText(`${shownDate(inDays(15))} at 9 am`);
});

test('last year’s policy is the old one, even when it is added as the renewal', async ({
  page,
}) => {
  await fileDocument(page, carPolicy({ ...RENEWAL, expiry: inDays(20) }));
  await button(page, 'Renew').click();
  await fileFromSheet(page, carPolicy({ expiry: inDays(-345) }));

  await expect(region(page, 'Renewed by')).toContainText('Quillwort');
  await goTo(page, 'Expiring');
  await expect(region(page, 'Within 30 days')).toContainText('20 days left');
  await expect(region(page, 'Overdue')).toHaveCount(0);
});

test('a vehicle is added, given papers, renamed, linked by hand and removed', async ({ page }) => {
  await fileDocument(page, letter());
  await goTo(page, 'Vehicles');
  await button(page, 'Add vehicle').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Type the number on its plate')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Registration number').fill('ka05 mn-4821');
  await button(page, 'Save').click();
  await expect(heading(page, 'KA 05 MN 4821')).toBeVisible();

  await button(page, /^Add its PUC certificate/).click();
  await fileFromSheet(page, pucCertificate({ expiry: inDays(-9) }));
  await goTo(page, 'Vehicles');
  await button(page, /Insurance Not added PUC 9 days overdue RC Not added/).click();

  const choose = async (action) => {
    await button(page, /^Options for/).click();
    await button(page.getByRole('dialog'), action).click();
  };
  await choose(/^Edit/);
  await field(page, 'Name').fill('Amma’s <b>scooter');
  await field(page, 'Name').press('Enter');
  await expect(heading(page, 'Amma’s <b>scooter')).toBeVisible();

  await choose(/^Link documents/);
  await page.getByRole('checkbox', { checked: false }).click();
  await button(page, 'Done').click();
  await expect(region(page, 'Other papers').getByRole('button')).toHaveCount(1);

  await button(page, 'Export all').click();
  await expect(page).toHaveURL(/export\?vehicleId=/);
  await expect(page.getByRole('main')).toContainText('2 documents');
  await page.goBack();

  await choose(/^Remove/);
  await button(page, 'Remove').click();
  await expect(heading(page, 'No vehicles yet')).toBeVisible();
  await goTo(page, 'Expiring');
  await expect(region(page, 'Overdue')).toContainText('PUC Certificate');
});
