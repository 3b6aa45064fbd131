import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { FileSource } from './files';

const READING_TIMEOUT_MS = 90_000;

/** The side rail or the tab bar, whichever the window's width gives. */
export const mainNavigation = (page: Page) => page.getByRole('navigation', { name: 'Main' });

export const goTo = (page: Page, destination: string) =>
  mainNavigation(page).getByRole('button', { name: destination }).click();

export const finishOnboarding = (page: Page) =>
  page.getByRole('button', { name: 'Get started' }).click();

/** Opens a fresh install and goes on to Home. */
export async function openApp(page: Page) {
  await page.goto('/');
  await finishOnboarding(page);
  await expect(mainNavigation(page)).toBeVisible();
}

/** Drags the files over the window and lets go. */
export async function dropFiles(page: Page, files: FileSource | FileSource[]) {
  const encoded = (await Promise.all([files].flat())).map(({ buffer, ...file }) => ({
    ...file,
    base64: buffer.toString('base64'),
  }));
  await page.evaluate((dropped) => {
    const dataTransfer = new DataTransfer();
    for (const { name, mimeType, base64 } of dropped) {
      const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
      dataTransfer.items.add(new File([bytes], name, { type: mimeType }));
    }
    for (const type of ['dragenter', 'dragover', 'drop']) {
      document.body.dispatchEvent(
        new DragEvent(type, { dataTransfer, bubbles: true, cancelable: true }),
      );
    }
  }, encoded);
}

const saveButton = (page: Page) => page.getByRole('button', { name: /^Save( unread)?$/ });

/** Waits until Review is open and has read its document. */
export async function waitForReview(page: Page) {
  await expect(page).toHaveURL(/\/drafts\/[^/]+$/, { timeout: READING_TIMEOUT_MS });
  await expect(saveButton(page)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Reading' })).toHaveCount(0, {
    timeout: READING_TIMEOUT_MS,
  });
}

/** Drops a paper and goes on to Review. A photo stops at the page editor on the way. */
export async function reviewDocument(page: Page, file: FileSource) {
  await dropFiles(page, file);
  if ((await file).mimeType.startsWith('image/')) {
    await page.getByRole('button', { name: 'Continue' }).click({ timeout: READING_TIMEOUT_MS });
  }
  await waitForReview(page);
}

/** Saves what Review shows, and gives the id of the document, whose screen is then open. */
export async function saveReview(page: Page): Promise<string> {
  await saveButton(page).click();
  await expect(page).toHaveURL(/\/documents\/[^/]+$/, { timeout: READING_TIMEOUT_MS });
  return new URL(page.url()).pathname.split('/').at(-1)!;
}

/** Files a paper as the app proposes, and gives the document's id. */
export async function fileDocument(page: Page, file: FileSource): Promise<string> {
  await reviewDocument(page, file);
  return saveReview(page);
}

export async function expectAccessible(page: Page) {
  // Tried again, since text that is still fading in has too little contrast.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .setLegacyMode()
      .analyze();
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
    expect(faults).toEqual([]);
  }).toPass({ intervals: [500], timeout: 15_000 });
}
