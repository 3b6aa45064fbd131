import { expectAccessible, fileDocument, goTo, openApp } from '../support/app';
import { panCard } from '../support/papers';
import { expect, test } from '../support/test';

test('a list that was out of view when the theme changed can still be read', async ({ page }) => {
  await openApp(page);
  await fileDocument(page, panCard());
  await goTo(page, 'Library');
  const name = page.getByRole('region', { name: 'Documents' }).getByText(/^PAN Card/);
  await expect(name).toHaveCSS('color', 'rgb(23, 24, 28)');

  await goTo(page, 'Settings');
  await page.emulateMedia({ colorScheme: 'dark' });
  await goTo(page, 'Home');
  await goTo(page, 'Library');

  await expect(name).toHaveCSS('color', 'rgb(245, 247, 250)');
  await expectAccessible(page);
});
