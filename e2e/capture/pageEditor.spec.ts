import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  dropFiles,
  expectAccessible,
  fileDocument,
  goTo,
  openApp,
  reviewDocument,
  saveReview,
  waitForReview,
} from '../support/app';
import { button } from '../support/controls';
import { paperFile, textPdf } from '../support/files';
import { expect, test } from '../support/test';

/** The shape and colour of the page that the editor shows. */
async function shown(page: Page) {
  const uri = await page
    .getByRole('img', { name: /^Page \d of/ })
    .last()
    .getAttribute('src');
  const image = sharp(Buffer.from(uri!.split(',')[1]!, 'base64'));
  const [{ width, height }, { channels }] = await Promise.all([image.metadata(), image.stats()]);
  return { ratio: width / height, isGrey: Math.abs(channels[0]!.mean - channels.at(-1)!.mean) < 1 };
}

const expectRatio = (page: Page) =>
  expect.poll(async () => (await shown(page)).ratio, { timeout: 60_000 });

test.beforeEach(({ page }) => openApp(page));

test('a photo is trimmed, turned and cleaned, and all of it can be undone after saving', async ({
  page,
}) => {
  await dropFiles(page, paperFile('t060.jpg'));
  await expectRatio(page).toBeCloseTo(85.6 / 54, 0.7);
  await expectAccessible(page);
  await button(page, 'Rotate').click();
  await page.getByRole('radio', { name: 'Clean B/W' }).click();
  await expect
    .poll(() => shown(page))
    .toEqual({ ratio: expect.closeTo(54 / 85.6, 1), isGrey: true });
  await button(page, 'Continue').click();
  await waitForReview(page);
  await saveReview(page);

  await button(page, 'Edit').click();
  await button(page, 'Edit pages').click();
  await button(page, 'Reset').click();
  await expectRatio(page).toBeCloseTo(85.6 / 54, 0.7);
  expect((await shown(page)).isGrey).toBe(false);
});

test('a sideways card turns upright by itself', async ({ page }) => {
  await fileDocument(page, paperFile('t012.jpg'));
  await button(page, 'Edit').click();
  await button(page, 'Edit pages').click();
  await expectRatio(page).toBeGreaterThan(1.4);
});

test('crop corners follow a second drag and the keyboard, under a magnifier', async ({ page }) => {
  await reviewDocument(page, textPdf('note.pdf', ['A note']));
  await button(page, 'Edit pages').click();
  await button(page, 'Crop').click();
  const centreOf = async (name: string) => {
    const box = (await button(page, name).boundingBox())!;
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  };
  const start = await centreOf('Bottom left corner');

  for (const name of [
    'Bottom left corner',
    'Bottom right corner',
    'Bottom left corner',
    'Bottom right corner',
  ]) {
    const { x, y } = await centreOf(name);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y - 150, { steps: 30 });
    await expect(page.getByRole('img', { name: 'Magnifier' })).toBeVisible();
    await page.mouse.up();
  }
  await button(page, 'Bottom left corner').press('ArrowRight');
  const end = await centreOf('Bottom left corner');
  expect(end.x - start.x).toBeCloseTo(4, 0);
  expect(start.y - end.y).toBeGreaterThan(280);
  await expectAccessible(page);

  await button(page, 'Apply crop').click();
  await expectRatio(page).toBeGreaterThan(1.2);
});

test('pages are reordered by drag and by keyboard, and deleted', async ({ page }) => {
  await reviewDocument(page, textPdf('birds.pdf', [['Albatross'], ['Bulbul'], ['Cormorant']]));
  await button(page, 'Edit pages').click();
  const [first, last] = [
    await button(page, 'Page 1').boundingBox(),
    await button(page, 'Page 3').boundingBox(),
  ];
  await page.mouse.move(first!.x + 30, first!.y + 30);
  await page.mouse.down();
  await page.mouse.move(last!.x + 50, first!.y + 30, { steps: 20 });
  await page.mouse.up();
  await expect(button(page, 'Page 3')).toHaveAttribute('aria-pressed', 'true');

  await button(page, 'Page 1').click();
  await button(page, 'Delete page').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Page 3')).toHaveCount(0);
  await button(page, 'Move page later').press('Enter');
  await expect(button(page, 'Page 2')).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Continue').click();
  await saveReview(page);

  await goTo(page, 'Search');
  await page.getByRole('searchbox').fill('cormorant');
  await expect(page.getByText('Page 2: Cormorant')).toBeVisible();
  await page.getByRole('searchbox').fill('bulbul');
  await expect(page.getByText('No results')).toBeVisible();
});
