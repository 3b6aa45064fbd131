import type { Page } from '@playwright/test';

import { expectAccessible, fileDocument, goTo, openApp } from '../support/app';
import { paperFile } from '../support/files';
import { panCard } from '../support/papers';
import { expect, test } from '../support/test';
import { download, press } from './copies';

/** Playwright cannot answer the system's picker, so it gives a real folder of the browser's own. */
const answerFolderPicker = (page: Page) =>
  page.addInitScript(() => {
    window.showDirectoryPicker = async () =>
      (await navigator.storage.getDirectory()).getDirectoryHandle('Family backup', {
        create: true,
      });
  });

/** Each file's path, with its first two bytes in hex. */
const listBackup = (page: Page) =>
  page.evaluate(async () => {
    const found = [];
    const folders = [['', await showDirectoryPicker()]];
    for (const [path, folder] of folders) {
      for await (const [name, item] of folder) {
        if (item.kind === 'directory') folders.push([`${path}${name}/`, item]);
        else
          found.push(
            `${path}${name} ${new DataView(await (await item.getFile()).arrayBuffer()).getUint16(0).toString(16)}`,
          );
      }
    }
    return found.filter((line) => !line.startsWith('Paperkin restore data/'));
  });

async function wipeApp(page: Page) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'indexeddb,local_storage',
  });
  await page.goto('/');
}

async function expectPanRestored(page: Page, count: string) {
  await press(page, 'Restore this backup');
  await expect(page.getByText(`${count} restored`)).toBeVisible();
  await press(page, 'Go to Home');
  await goTo(page, 'Search');
  await page.getByRole('searchbox').fill('gopal');
  await expect(page.getByRole('button', { name: /PAN.* – Meera Nair/ }).first()).toBeVisible();
}

test('acceptance 12: a daily backup holds the Person/Folder tree of plain files, and restores', async ({
  page,
}) => {
  await answerFolderPicker(page);
  await openApp(page);
  await fileDocument(page, panCard());
  await fileDocument(page, paperFile('t061.jpg'));
  await goTo(page, 'Home');
  await press(page, 'Set up a backup');

  await page.getByRole('radio', { name: 'Daily' }).click();
  await press(page, 'Choose a folder');
  await expect(page.getByText('Last backup')).toBeVisible();
  await press(page, 'Backup now');
  await expect(page.getByText('Backup finished')).toBeVisible();
  await expectAccessible(page);

  const files = await listBackup(page);
  expect(files).toHaveLength(2);
  expect(files).toContainEqual(expect.stringMatching(/^Meera Nair\/Identity\/PAN.*\.pdf 2550$/));
  expect(files).toContainEqual(expect.stringMatching(/^[^/]+\/Education\/[^/]+\.jpg ffd8$/));

  await wipeApp(page);
  await press(page, 'Restore a backup');
  await press(page, /^In a folder/);
  await expect(page.getByText(/^2 documents · .* · Family backup$/)).toBeVisible();
  await expectAccessible(page);
  await expectPanRestored(page, '2 documents');

  await page.goto('/settings/check');
  await expect(page.getByText('2 documents checked.')).toBeVisible();
  await expectAccessible(page);
});

test('a browser with no folder access backs up to a ZIP, which a new device restores', async ({
  page,
  newDevice,
}) => {
  await page.addInitScript(() => delete window.showDirectoryPicker);
  await openApp(page);
  await fileDocument(page, panCard());
  await goTo(page, 'Home');
  await press(page, 'Set up a backup');
  const archive = { ...(await download(page, 'Backup now')), mimeType: 'application/zip' };
  await expect(page.getByText('Last backup')).toBeVisible();

  const fresh = await newDevice();
  await fresh.goto('/');
  await press(fresh, 'Restore a backup');
  async function offer(file) {
    const [chooser] = await Promise.all([
      fresh.waitForEvent('filechooser'),
      press(fresh, /^In a ZIP/),
    ]);
    await chooser.setFiles(file);
  }
  await offer({ ...archive, buffer: archive.buffer.subarray(0, 500) });
  await expect(fresh.getByRole('alert')).toContainText('is not a ZIP file, or it is damaged');
  await offer(archive);
  await expectPanRestored(fresh, '1 document');
});
