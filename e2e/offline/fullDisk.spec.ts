import type { Page } from '@playwright/test';

import { dropFiles, finishOnboarding, mainNavigation, openApp } from '../support/app';
import { paperFile } from '../support/files';
import { expect, test } from '../support/test';

const FULL = 'This device is out of storage space';

/** Gives a way to lift the limit. Call it before the app opens: Chromium remembers the free space. */
async function limitStorage(page: Page, origin: string, quotaSize: number) {
  await page.goto('/manifest.json');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  return () => devtools.send('Storage.overrideQuotaForOrigin', { origin });
}

test('with no room for its records, the app says so, and opens once there is', async ({
  page,
  baseURL,
}) => {
  const makeRoom = await limitStorage(page, baseURL!, 1);
  await page.goto('/');
  await expect(page.getByText(FULL)).toBeVisible();

  await makeRoom();
  await page.getByRole('button', { name: 'Retry' }).click();
  await finishOnboarding(page);
  await expect(mainNavigation(page)).toBeVisible();
});

test('with no room for a photo, the app says so, and takes it once there is', async ({
  page,
  baseURL,
}) => {
  const photo = await paperFile('t061.jpg');
  const makeRoom = await limitStorage(page, baseURL!, Math.floor(photo.buffer.length / 2));
  await openApp(page);
  await dropFiles(page, photo);
  await expect(page.getByText(FULL)).toBeVisible();

  await makeRoom();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page).toHaveURL(/\/drafts\//);
});
