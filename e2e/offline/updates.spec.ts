import type { Page } from '@playwright/test';

import { mainNavigation, openApp, reviewDocument, waitForReview } from '../support/app';
import { carPolicy } from '../support/papers';
import { expect } from '../support/test';
import { test, untilKeptOffline } from './host';

/** The app looks for a new version whenever the user comes back to it. */
const comeBack = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

const acceptUpdate = (page: Page) => page.getByRole('button', { name: 'Update' }).click();

test('an update keeps the draft and what was typed in it', async ({ page, host }) => {
  await openApp(page);
  await untilKeptOffline(page);
  await reviewDocument(page, carPolicy());
  await host.release('second-build');
  await comeBack(page);
  await expect(page.getByText('A new version of Paperkin is ready.')).toBeVisible();

  const detail = page.getByRole('textbox', { name: 'Detail' });
  await detail.fill('The red one');
  await acceptUpdate(page);

  await expect(page.locator('#second-build')).toBeAttached();
  await waitForReview(page);
  await expect(detail).toHaveValue('The red one');
});

test('an update waits while another tab is open', async ({ page, context, host }) => {
  await openApp(page);
  await untilKeptOffline(page);
  const otherTab = await context.newPage();
  await otherTab.goto('/');
  await host.release('second-build');
  await comeBack(page);
  await acceptUpdate(page);

  await expect(page.getByText('Paperkin is open in another tab')).toBeVisible();
  await otherTab.reload();
  await expect(mainNavigation(otherTab)).toBeVisible();
  await expect(otherTab.locator('#second-build')).not.toBeAttached();
});
