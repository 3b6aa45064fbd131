import type { Page } from '@playwright/test';

import { DEMO_PROJECT, EMULATORS, originOf } from '../../dev/demoProject';
import { routeFirebase } from '../../dev/routeFirebase';
import { goTo, openApp, waitForReview } from '../support/app';
import { button, field } from '../support/controls';
import { expect, test as base } from '../support/test';

/** A page in a browser profile of its own, with its `line` to the emulators. */
export const test = base.extend({
  async syncDevice({ newDevice }, provide) {
    await provide(async ({ onboard = true, ...options } = {}) => {
      const page = await newDevice(options);
      const line = await routeFirebase(page.context());
      await (onboard ? openApp(page) : page.goto('/'));
      return Object.assign(page, { line });
    });
  },
});

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function openSync(page: Page) {
  if (page.url().endsWith('/settings/sync')) return;
  await goTo(page, 'Settings');
  await button(page, /^Sync and family sharing/).click();
}

export const expectSynced = (page: Page) =>
  expect(shown(page, 'Synced')).toBeVisible({ timeout: 60_000 });

export async function startSyncing(page: Page) {
  await openSync(page);
  await button(page, /^Start syncing/).click();
  await expectSynced(page);
}

export async function syncNow(...pages: Page[]) {
  for (const page of pages) {
    await openSync(page);
    await Promise.all([page.waitForResponse(/pullChanges/), button(page, 'Sync now').click()]);
    await expect(button(page, 'Sync now')).not.toHaveAttribute('aria-busy', 'true');
    await expectSynced(page);
  }
}

export async function takeShownCode(page: Page) {
  const code = await shown(page, /^\w{4}(-\w{4}){6}$/).innerText();
  await button(page.getByRole('dialog'), 'Close').click();
  return code;
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: /code$/ }).fill(code);
  await page.keyboard.press('Enter');
}

export async function addDevice(host: Page, guest: Page) {
  await openSync(host);
  await button(host, /^Add my other device/).click();
  await openSync(guest);
  await button(guest, /^Join with a code/).click();
  await enterCode(guest, await takeShownCode(host));
  await button(guest, 'Join library').click();
  await expectSynced(guest);
}

export async function expectListed(page: Page, names: RegExp[]) {
  await goTo(page, 'Library');
  const cards = button(page.getByRole('region', { name: 'Documents', exact: true }), / – /);
  await expect(cards).toHaveCount(names.length);
  for (const hasText of names) await expect(cards.filter({ hasText })).toHaveCount(1);
}

/** On a wide screen, Library opens its first document beside the list. */
export async function editFirstDocument(page: Page, detail: string) {
  await goTo(page, 'Library');
  await button(page, 'Edit').click();
  await waitForReview(page);
  await field(page, 'Detail').fill(detail);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: detail })).toBeVisible();
}

export async function deleteForever(page: Page, id: string) {
  await page.goto(`/documents/${id}`);
  await button(page, 'Delete').click();
  await goTo(page, 'Recycle Bin');
  await button(page, /^Delete forever/).click();
  await button(page.getByRole('dialog'), 'Delete forever').click();
  await expect(page.getByRole('heading', { name: 'The bin is empty' })).toBeVisible();
}

/** The SHA-256 of every file that the profile holds, in the order of their ids. */
export const storedHashes = (page: Page) =>
  page.evaluate(async () => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settled(indexedDB.open('paperkin-media'));
    const blobs = await settled(database.transaction('files').objectStore('files').getAll());
    const hashOf = async (blob) => crypto.subtle.digest('SHA-256', await blob.arrayBuffer());
    return (await Promise.all(blobs.map(hashOf))).map((hash) => new Uint8Array(hash).join());
  });

/** Every document in the Firestore emulator, with its bytes in base64. */
export async function emulatorData() {
  const root = `projects/${DEMO_PROJECT.projectId}/databases/(default)/documents`;
  const response = await fetch(`${originOf(EMULATORS.firestore)}/v1/${root}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return response.text();
}
