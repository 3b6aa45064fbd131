import type { Page } from '@playwright/test';

import { finishOnboarding, openApp, saveReview, waitForReview } from '../support/app';
import type { TestFile } from '../support/files';
import { panCard } from '../support/papers';
import { expect } from '../support/test';
import { test, untilKeptOffline } from './host';

/** Posts the form that the manifest describes, as the browser does for a share. */
async function share(page: Page, file: TestFile) {
  const manifest = await page.request.get('/manifest.json');
  const { action, method, enctype, params } = (await manifest.json()).share_target;
  await page.goto('about:blank');
  await page.setContent(`
    <form action="${new URL(action, manifest.url())}" method="${method}" enctype="${enctype}">
      <input type="file" name="${params.files[0].name}" aria-label="File" /><button>Send</button>
    </form>`);
  await page.getByLabel('File').setInputFiles(file);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('the browser offers to install the app', async ({ page, context }) => {
  await page.goto('/');
  const devtools = await context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // A test's profile is a private one, where nothing can be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const { errors, manifest } = await devtools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest.name).toBe('Paperkin');
});

test('a share waits through Onboarding, and is taken once', async ({ page }) => {
  await page.goto('/');
  await untilKeptOffline(page);
  await share(page, await panCard({ name: 'Tara Menon' }));

  await finishOnboarding(page);
  await waitForReview(page);
  await saveReview(page);
  await expect(page.getByRole('heading', { name: /PAN.*Tara Menon/ })).toBeVisible();

  await share(page, await panCard({ name: 'Imran Sheikh', number: 'AKZPS7710D' }));
  await waitForReview(page);
  await saveReview(page);
  await expect(page.getByRole('heading', { name: /PAN.*Imran Sheikh/ })).toBeVisible();
});

test('"Open with" leads to Review', async ({ page }) => {
  await openApp(page);
  const { buffer } = await panCard({ name: 'Tara Menon' });

  // Only the operating system can fill the real queue.
  await page.addInitScript(
    (bytes) => {
      const file = new File([Uint8Array.from(bytes)], 'pan.pdf', { type: 'application/pdf' });
      const launches = [{ files: [{ getFile: async () => file }] }];
      const setConsumer = (consume: () => void) => launches.splice(0).forEach(consume);
      Object.defineProperty(window, 'launchQueue', { value: { setConsumer } });
    },
    [...buffer],
  );
  await page.reload();

  await waitForReview(page);
  await saveReview(page);
  await expect(page.getByRole('heading', { name: /PAN.*Tara Menon/ })).toBeVisible();
});
