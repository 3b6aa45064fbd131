import { expectAccessible, finishOnboarding, goTo, mainNavigation, openApp } from '../support/app';
import { expect, PHONE, test } from '../support/test';

test('each screen has its own address and title, and Back retraces the steps', async ({ page }) => {
  await openApp(page);
  const steps = [
    { name: 'Library', path: '/library' },
    { name: 'Settings', path: '/settings' },
    { name: 'Recycle Bin', path: '/bin' },
  ];

  for (const { name, path } of steps) {
    await goTo(page, name);
    await expect(page).toHaveURL(path);
  }
  await expectAccessible(page);

  for (const { name } of steps.reverse()) {
    await expect(page).toHaveTitle(`${name} · Paperkin`);
    await expect(mainNavigation(page).getByRole('button', { name })).toHaveAttribute(
      'aria-current',
      'page',
    );
    await page.goBack();
  }
  await expect(page).toHaveURL('/');

  await goTo(page, 'Inbox');
  await goTo(page, 'Library');
  await expect(page).toHaveURL('/library');
  await page.goBack();
  await expect(page).toHaveURL('/');
});

test('a link outlasts onboarding and a reload, and has Home beneath it', async ({ page }) => {
  await page.goto('/bin');
  await finishOnboarding(page);
  await expect(page).toHaveURL('/bin');

  await page.reload();
  await expect(page).toHaveTitle('Recycle Bin · Paperkin');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page).toHaveURL('/');
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('a sheet holds the focus, closes on Escape and gives the focus back', async ({ page }) => {
    await openApp(page);
    await goTo(page, 'Add document');
    const sheet = page.getByRole('dialog');
    await expectAccessible(page);

    for (const key of ['Shift+Tab', ...Array(8).fill('Tab')]) {
      await page.keyboard.press(key);
      await expect(sheet.locator('button:focus')).toHaveCount(1);
    }
    await page.keyboard.press('Escape');

    await expect(sheet).toBeHidden();
    await expect(mainNavigation(page).getByRole('button', { name: 'Add document' })).toBeFocused();
  });
});
