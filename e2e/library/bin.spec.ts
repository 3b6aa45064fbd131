import { expectAccessible, fileDocument, goTo, openApp } from '../support/app';
import { inDays } from '../support/dates';
import { panCard, passport } from '../support/papers';
import { expect, test } from '../support/test';
import { button, dialog, listedTypes } from './library';

test('acceptance 11: the bin lists what was deleted a day ago, and not 31 days ago', async ({
  page,
}) => {
  async function deletePaper(paper) {
    await fileDocument(page, paper);
    await button(page, 'Delete').click();
    await expect(page.getByText('Moved to the Recycle Bin')).toBeVisible();
  }

  await page.clock.setSystemTime(inDays(-31));
  await openApp(page);
  await deletePaper(passport());
  await page.clock.setSystemTime(inDays(-1));
  await page.goto('/bin');
  await expect(button(page, /^Passport.*Last day/)).toBeVisible();
  await deletePaper(panCard());

  await page.clock.setSystemTime(inDays(0));
  await page.goto('/bin');

  await expect(button(page, / – /)).toHaveText([/PAN.*29 days left/]);
  await expectAccessible(page);
  await button(page, 'Restore').click();
  await expect(page.getByText('Restored to Identity')).toBeVisible();
  await goTo(page, 'Library');
  await expect.poll(() => listedTypes(page)).toEqual(['PAN Card']);
});

test('Undo brings a document back, and Delete forever asks first', async ({ page }) => {
  await openApp(page);
  const id = await fileDocument(page, panCard());
  await button(page, 'Delete').click();
  await button(page, 'Undo').click();
  await button(page, /^PAN Card/).click();
  await button(page, 'Delete').click();

  await goTo(page, 'Recycle Bin');
  await button(page, /^PAN Card/).click();
  await expect(page.getByText('30 days left to restore it.')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  await button(page, 'Delete forever').click();
  await button(dialog(page), 'Delete forever').click();
  await expect(page.getByRole('heading', { name: 'The bin is empty' })).toBeVisible();

  await page.goto(`/documents/${id}`);
  await expect(page.getByRole('heading', { name: 'This document is not available' })).toBeVisible();
});
