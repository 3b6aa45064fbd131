import sharp from 'sharp';

import { openHarness } from '../../dev/propose/engineBrowser';
import { expectAccessible, fileDocument, openApp } from '../support/app';
import { carPolicy } from '../support/papers';
import { expect, test } from '../support/test';
import { download, finishedCopy, largeScan, openTool, readPdf } from './copies';

const wordsIn = (text: string) => text.toLowerCase().match(/[a-z0-9]{2,}/g) ?? [];

test('acceptance 10: a 3 MB scan fits under 200 KB and stays readable, or is said not to fit', async ({
  page,
  browser,
}) => {
  const scan = await largeScan();
  expect(scan.buffer.length).toBeGreaterThan(3_000_000);
  await openApp(page);
  await fileDocument(page, scan);

  await test.step('shared as it is, its words can be searched', async () => {
    const [shared] = await readPdf((await download(page, 'Share')).buffer);
    expect(shared.text).toMatch(/policy/i);
    expect(shared.words.length).toBeGreaterThan(100);
  });

  await openTool(page, 'Compress');
  await expect(page.getByRole('radio', { name: '200 KB' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'Page 1 of the copy' })).toBeVisible();
  await expectAccessible(page);
  const { name, buffer } = await download(page);
  expect(name).toMatch(/\.pdf$/);
  expect(buffer.length).toBeLessThanOrEqual(200_000);
  expect(buffer.length).toBeGreaterThan(190_000);
  await expect(finishedCopy(page)).toContainText(`${Math.round(buffer.length / 1000)} KB`);

  await test.step('as a JPEG under a typed size', async () => {
    await page.getByRole('radio', { name: 'Other' }).click();
    await page.getByRole('textbox', { name: 'Size limit' }).fill('0.15 MB');
    await page.getByRole('radio', { name: 'JPEG' }).click();
    const jpeg = await download(page);
    expect(jpeg.buffer.length).toBeLessThanOrEqual(150_000);
    const { format, exif } = await sharp(jpeg.buffer).metadata();
    expect({ format, exif }).toEqual({ format: 'jpeg' });
  });

  await test.step('too small a limit', async () => {
    await page.getByRole('textbox', { name: 'Size limit' }).fill('10');
    await expect(page.getByText('Cannot fit under 10 KB')).toBeVisible();
    await expect(page.getByText(/smallest readable copy is \d+ KB/)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Download' })).toHaveCount(0);
  });

  await test.step('OCR finds 95% of the source’s words in the copy', async () => {
    const reader = await openHarness(await browser.newPage());
    const read = async (bytes: Buffer) =>
      wordsIn(
        (
          await reader.page.evaluate(
            (id) => harness.proposeFile(id, []),
            await reader.addFile(bytes),
          )
        ).text,
      );
    const source = await read(scan.buffer);
    const copy = new Set(await read(buffer));
    await reader.page.close();
    expect(source.length).toBeGreaterThan(100);
    expect(source.filter((word) => copy.has(word)).length / source.length).toBeGreaterThanOrEqual(
      0.95,
    );
  });
});

test('an unedited PDF is shared byte for byte, and left alone when it already fits', async ({
  page,
}) => {
  const policy = await carPolicy();
  await openApp(page);
  await fileDocument(page, policy);

  expect((await download(page, 'Share')).buffer).toEqual(policy.buffer);
  await openTool(page, 'Compress');
  await expect(finishedCopy(page)).toContainText('already fits');
  expect((await download(page)).buffer).toEqual(policy.buffer);
});
