import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { expectAccessible, goTo, openApp, saveReview, waitForReview } from '../support/app';
import { button, heading } from '../support/controls';
import { paperFile } from '../support/files';
import { expect, PHONE, test } from '../support/test';

test.use({
  ...PHONE,
  permissions: ['camera'],
  // Chromium's fake camera plays a photo of a page.
  async launchOptions({ launchOptions }, provide) {
    const folder = mkdtempSync(path.join(tmpdir(), 'paperkin-camera-'));
    const film = path.join(folder, 'page.mjpeg');
    await sharp((await paperFile('t061.jpg')).buffer)
      .autoOrient()
      .resize(1200, 1600)
      .jpeg()
      .toFile(film);
    const args = [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
    ];
    await provide({ ...launchOptions, args });
    rmSync(folder, { recursive: true });
  },
});

test('pages are scanned with their outline, retaken, kept through a reload, and filed', async ({
  page,
}) => {
  await openApp(page);
  await goTo(page, 'Add document');
  await button(page, /^Camera/).click();
  await expect(page.getByRole('img', { name: 'Page found' })).toBeVisible();

  await button(page, 'Take photo').click();
  await expect(page.getByRole('img', { name: 'Edges of the last photo' })).toBeVisible();
  await button(page, 'Retake').click();
  await expect(heading(page, 'Retake page 1')).toBeVisible();
  await button(page, 'Take photo').click();
  await expect(heading(page, 'Scan page 2')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/');
  await button(page, 'Resume').click();
  await button(page, 'Add page').click();
  await button(page, /^Camera/).click();
  await button(page, 'Take photo').click();
  await button(page, 'Done (2)').click();
  await button(page, 'Continue').click();
  await waitForReview(page);
  await saveReview(page);

  await expect(heading(page, /University of Pune/)).toBeVisible();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
});

test('with the camera denied, Photos and Files remain, with a way to settings', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page);
  await goTo(page, 'Add document');

  await expect(button(page, /^(Camera|Photos|Files)/)).toHaveText([
    /Camera settings/,
    /Photos/,
    /Files/,
  ]);
  await button(page, /^Camera settings/).click();
  await expect(page.getByText('allow the camera')).toBeVisible();
});
