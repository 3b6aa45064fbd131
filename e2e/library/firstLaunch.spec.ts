import { expectAccessible, finishOnboarding, goTo, openApp } from '../support/app';
import { expect, PHONE, test } from '../support/test';
import { button, pick, region } from './library';

const DISCLAIMER = 'It does not verify or certify documents';

test.use(PHONE);

test('acceptance 1: a fresh install shows the built-in folders and asks for a first document', async ({
  page,
}) => {
  await page.goto('/');
  await expect(page.getByText(DISCLAIMER)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Privacy statement').click();
  await expect(page.getByText('It does not encrypt the files')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();

  await finishOnboarding(page);

  await expect(page.getByRole('heading', { name: 'Add your first document' })).toBeVisible();
  await expect(button(region(page, 'Folders'), /, 0 documents$/)).toContainText([
    'Identity',
    'Education',
    'Finance',
    'Insurance',
    'Property and vehicle',
    'Medical',
    'Employment',
    'Registration and licences',
    'Other',
  ]);
  await expect(region(page, 'Family').getByRole('button')).toHaveText([/Add a person/]);
  await expectAccessible(page);
});

test('Settings repeats the disclaimer, and the theme outlasts a reload', async ({ page }) => {
  await openApp(page);
  await goTo(page, 'Settings');
  await expect(page.getByText(DISCLAIMER)).toBeVisible();

  await pick(page, /^Theme/, 'Dark');
  await expect(button(page, 'Theme Dark')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 17, 21)');
  await expectAccessible(page);
});
