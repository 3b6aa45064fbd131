import type { Locator, Page } from '@playwright/test';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const dialog = (page: Page) => page.getByRole('dialog');

export const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });

/** The cards of the list in view. Every generated name has a dash between its parts. */
export const cards = (page: Page) => button(region(page, 'Documents'), / – /);

/** The types of the listed documents from top to bottom, which recycled rows need not be in. */
export const listedTypes = (page: Page) =>
  cards(page).evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => /\w[\w ]*(?= –)/.exec(element.textContent)?.[0]),
  );

export async function answerPrompt(page: Page, text: string) {
  await dialog(page).getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
}

export async function pick(page: Page, opener: RegExp, option: string) {
  await button(page, opener).click();
  await dialog(page).getByRole('radio', { name: option }).click();
}
