import { readFile } from 'node:fs/promises';

import { PDFDocument } from 'pdf-lib/cjs';

import { expectAccessible, fileDocument, openApp, saveReview, waitForReview } from '../support/app';
import { paperFile, textPdf } from '../support/files';
import { panCard } from '../support/papers';
import { expect, PHONE, test } from '../support/test';
import { button } from './library';

const widthOf = async (locator) => (await locator.boundingBox()).width;

async function downloadBy(page, name) {
  const download = page.waitForEvent('download');
  await button(page, name).click();
  return readFile(await (await download).path());
}

test.describe('on a phone', () => {
  test.use({ ...PHONE, permissions: ['clipboard-read', 'clipboard-write'] });

  test('a number is one tap from the clipboard, and Share sends the PDF as it came', async ({
    page,
  }) => {
    await openApp(page);
    const paper = await panCard({ number: 'AKLPN7310C' });
    await fileDocument(page, paper);

    await expect(button(page, 'Copy PAN')).toBeInViewport();
    await button(page, 'Copy PAN').click();
    await expect(page.getByText('PAN copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('AKLPN7310C');

    expect(await downloadBy(page, 'Share')).toEqual(paper.buffer);
    await expectAccessible(page);
  });

  test('a pinch zooms the page', async ({ page, context }) => {
    await openApp(page);
    await fileDocument(page, panCard());
    const picture = page.getByRole('img', { name: 'Page 1' });
    const fitted = await widthOf(picture);

    const screen = await context.newCDPSession(page);
    const touch = (type, xs) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: xs.map((x, id) => ({ id, x, y: 200 })),
      });
    await touch('touchStart', [170, 220]);
    for (let by = 10; by <= 100; by += 10) await touch('touchMove', [170 - by, 220 + by]);
    await touch('touchEnd', []);

    await expect(button(page, 'Zoom out')).toBeEnabled();
    await expect.poll(() => widthOf(picture)).toBeGreaterThan(2 * fitted);
  });
});

test('a long document opens at the linked page, draws few pages and zooms in place', async ({
  page,
}) => {
  const chapters = Array.from({ length: 12 }, (_, index) => [
    `Chapter ${index + 1}`,
    'The members of the society agreed to the rules that are set out on this page.',
  ]);
  await openApp(page);
  const id = await fileDocument(page, textPdf('rules.pdf', chapters));

  await page.goto(`/documents/${id}?page=9`);

  const ninth = page.getByRole('img', { name: 'Page 9' });
  await expect(ninth).toBeInViewport();
  await expect(page.getByText('Page 9 of 12')).toBeVisible();
  expect(await page.getByRole('img', { name: /^Page/ }).count()).toBeLessThan(5);

  const fitted = await widthOf(ninth);
  await button(page, 'Zoom in').click();
  await expect.poll(() => widthOf(ninth)).toBeCloseTo(fitted * 1.5, 0);
  await expect(page.getByText('Page 9 of 12')).toBeVisible();
  await page.getByRole('group', { name: 'Pages' }).dblclick();
  await expect.poll(() => widthOf(ninth)).toBeCloseTo(fitted, 0);
  await expect(ninth).toBeInViewport();

  await page.mouse.wheel(0, 20_000);
  await expect(page.getByText('Page 12 of 12')).toBeVisible();
});

test('a PDF filed unread opens with its password later, and Share offers both copies', async ({
  page,
}) => {
  await openApp(page);
  const paper = await paperFile('t129.pdf');
  await fileDocument(page, paper);

  await button(page, 'Enter password').click();
  await page.getByLabel('Password', { exact: true }).fill('NITI1982');
  await button(page, 'Open').click();
  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  await waitForReview(page);
  await saveReview(page);
  await expect(button(page, 'Copy Aadhaar number')).toBeVisible();

  await button(page, 'Share').click();
  expect(await downloadBy(page, /^Share the original/)).toEqual(paper.buffer);
  await button(page, 'Share').click();
  const unlocked = await downloadBy(page, /^Share without the password/);
  expect((await PDFDocument.load(unlocked)).isEncrypted).toBe(false);
});
