import { dropFiles, expectAccessible, goTo, openApp } from '../support/app';
import { button, field, heading } from '../support/controls';
import {
  carPolicy,
  healthPolicy,
  letter,
  panCard,
  passport,
  premiumReceipt,
} from '../support/papers';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => openApp(page));

test('a pile is read across a restart, its people confirmed once, and the sure ones saved together', async ({
  page,
}) => {
  await dropFiles(page, [
    premiumReceipt({ name: 'M G Nair' }),
    carPolicy({ name: 'Meera Nair' }),
    panCard({ name: 'Meera Gopal Nair' }),
    healthPolicy({ name: 'Meera Menon' }),
    passport({ name: 'Riya Nair' }),
    passport({ name: 'Diya Nair', number: 'U7719204' }),
    letter(),
  ]);
  await button(page, /^Separate documents/).click();
  await expect(page).toHaveURL('/inbox');
  await page.reload();

  await button(page, /^Meera Menon/).click();
  await page.getByRole('radio', { name: 'Same as Meera Gopal Nair' }).click();
  await expectAccessible(page);
  await button(page, 'Confirm people').click();
  await button(page, 'Save 6 ready documents').click();

  await button(page, 'Review one by one').click();
  await field(page, 'Type').fill('Society notice');
  await button(page, 'Save').click();
  await expect(heading(page, 'Everything is filed')).toBeVisible();

  await goTo(page, 'Search');
  for (const [query, count] of [
    ['meera gopal', '4 results'],
    ['riya', '1 result'],
    ['diya', '1 result'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByText(`${count} for “${query}”`)).toBeVisible();
  }
});

test('two files are joined as front and back', async ({ page }) => {
  await dropFiles(page, [letter({ fileName: 'back.pdf' }), panCard({ fileName: 'front.pdf' })]);
  await button(page, /^Separate documents/).click();
  await button(page, 'Select').click();
  await button(page, /front\.pdf/).click();
  await button(page, /back\.pdf/).click();
  await button(page, 'Join as one').click();

  await button(page, /^PAN.*front\.pdf \+ back\.pdf/).click();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
});

test('a double tap on Save does not file the next document unseen', async ({ page }) => {
  await dropFiles(page, [letter(), panCard(), passport()]);
  await button(page, /^Separate documents/).click();
  await button(page, 'Confirm people').click();
  await button(page, /^PAN/).click();

  await button(page, 'Save').dblclick({ delay: 150 });
  await expect(page.getByText('1 more in the inbox')).toBeVisible();
  await expect(button(page, 'Save')).toBeEnabled();

  await button(page, 'Back').click();
  await expect(page.getByText('2 documents to file')).toBeVisible();
});
