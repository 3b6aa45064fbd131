import { expectAccessible, fileDocument, goTo, openApp } from '../support/app';
import { button } from '../support/controls';
import { textPdf } from '../support/files';
import { panCard } from '../support/papers';
import { expect, test } from '../support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function searchForPan(page) {
  await openApp(page);
  await fileDocument(page, panCard({ number: 'BQRPN4821K' }));
  await goTo(page, 'Search');
  await page.getByRole('searchbox').fill('meera pan');
}

const clipboardOf = (page) =>
  expect.poll(() => page.evaluate(() => navigator.clipboard.readText()));

test('acceptance 8: an ID type shows its number, to copy and to share with the PDF', async ({
  page,
}) => {
  // Chromium on Linux has no share sheet.
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ text, files: [file] }) => {
      window.shared = { text, name: file.name, start: await file.slice(0, 5).text() };
    };
  });
  await searchForPan(page);

  await button(page, /^Copy PAN/).click();
  await clipboardOf(page).toBe('BQRPN4821K');
  await expectAccessible(page);
  await button(page, /^Share PAN/).click();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual({
      text: 'BQRPN4821K',
      name: expect.stringMatching(/Meera Nair\.pdf$/),
      start: '%PDF-',
    });
});

test('with no share sheet, the PDF is downloaded and the number copied', async ({ page }) => {
  await searchForPan(page);
  const download = page.waitForEvent('download');
  await button(page, /^Share PAN/).click();

  expect((await download).suggestedFilename()).toMatch(/^PAN.*\.pdf$/);
  await clipboardOf(page).toBe('BQRPN4821K');
  await expect(page.getByText(/download.*copied|copied.*download/i)).toBeVisible();
});

test('a snippet opens its document at its page', async ({ page }) => {
  await openApp(page);
  await fileDocument(
    page,
    textPdf('terms.pdf', [
      ['Terms'],
      ['General'],
      ['Exclusions', 'Damage by termites (white ants)'],
    ]),
  );
  await goTo(page, 'Search');
  await page.getByRole('searchbox').fill('(WHITE termites*');
  await button(page, /Page 3: .*termites/).click();

  await expect(page.getByText('Page 3 of 3')).toBeVisible();
});
