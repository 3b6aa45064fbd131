import { expectAccessible, fileDocument, goTo, openApp } from '../support/app';
import { carPolicy, panCard, passport } from '../support/papers';
import { expect, test } from '../support/test';
import { answerPrompt, button, cards, dialog, listedTypes, pick, region } from './library';

test('the Library sorts, filters and keeps the open document in its address', async ({ page }) => {
  const listed = () => expect.poll(() => listedTypes(page));
  await openApp(page);
  await fileDocument(page, panCard());
  const policyId = await fileDocument(page, carPolicy());
  await fileDocument(page, passport({ name: 'Arjun Menon' }));
  await goTo(page, 'Library');
  await listed().toEqual(['Passport', 'Car Insurance', 'PAN Card']);

  await cards(page).filter({ hasText: 'Car Insurance' }).click();
  await expect(page).toHaveURL(`/library?open=${policyId}`);
  await page.reload();
  await expect(region(page, 'Open document').getByRole('heading').first()).toContainText(
    'Car Insurance',
  );
  await expectAccessible(page);

  await pick(page, /^Sort by/, 'Name');
  await listed().toEqual(['Car Insurance', 'PAN Card', 'Passport']);
  await pick(page, /^Person:/, 'Meera Nair');
  await listed().toEqual(['Car Insurance', 'PAN Card']);
  await pick(page, /^Vehicle:/, '4821');
  await listed().toEqual(['Car Insurance']);
  await pick(page, /^Folder:/, 'Medical');
  await button(page, 'Show all documents').click();
  await listed().toHaveLength(3);
});

test('documents move together to a new folder, and to Other when it is deleted', async ({
  page,
}) => {
  await openApp(page);
  await fileDocument(page, panCard());
  await fileDocument(page, passport());
  await goTo(page, 'Library');
  await button(page, 'Manage folders').click();
  await button(page, 'New folder').click();
  await answerPrompt(page, 'identity');
  await expect(dialog(page)).toContainText('There is already a folder called Identity.');
  await answerPrompt(page, 'Travel');
  await button(page, 'Options for Travel').click();
  await button(page, 'Rename').click();
  await answerPrompt(page, '<b>Trips</b>');
  await button(page, 'Back').click();

  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await expectAccessible(page);
  await button(page, 'Move').click();
  await button(dialog(page), '<b>Trips</b>').click();
  await goTo(page, 'Home');
  await button(page, '<b>Trips</b>, 2 documents').click();

  await button(page, 'Options for <b>Trips</b>').click();
  await button(page, /^Delete folder/).click();
  await button(page, 'Delete folder').click();
  await goTo(page, 'Home');
  await expect(button(page, 'Other, 2 documents')).toBeVisible();
});

test('names follow as people are merged, renamed and removed', async ({ page }) => {
  await openApp(page);
  await fileDocument(page, panCard({ name: 'Meera Krishnan' }));
  await fileDocument(page, passport({ name: 'Meera Nair' }));
  await button(page, 'Meera Nair Drawer').click();

  await button(page, 'Options for Meera Nair').click();
  await pick(page, /^Merge into another drawer/, 'Meera Krishnan');
  await button(page, 'Merge').click();
  await expect(cards(page)).toContainText(['– Meera Krishnan', '– Meera Krishnan']);

  await button(page, 'Options for Meera Krishnan').click();
  await button(page, 'Rename').click();
  await answerPrompt(page, 'Amma');
  await expect(cards(page)).toContainText(['– Amma', '– Amma']);
  await expectAccessible(page);

  await button(page, 'Options for Amma').click();
  await button(page, /^Remove/).click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/^Passport.* – Meera Nair$/);
});
