import JSZip from 'jszip';

import { expectAccessible, fileDocument, openApp } from '../support/app';
import { letter, panCard } from '../support/papers';
import { expect, PHONE, test } from '../support/test';
import { download, finishedCopy, openTool, press, readPdf } from './copies';

test.use(PHONE);

test('a photocopy of one document, then everything as one PDF and as a ZIP', async ({ page }) => {
  const pan = await panCard();
  await openApp(page);
  await fileDocument(page, letter({ fileName: 'Note 2026:27.pdf' }));
  await fileDocument(page, pan);

  await openTool(page, 'Photocopy');
  await expect(page.getByRole('radio', { name: 'ID card' })).toBeChecked();
  await expect(finishedCopy(page)).toContainText('1 page · A4 at 300 dpi');
  await press(page, 'Back');

  await press(page, 'Change what to export');
  await page.getByRole('radio', { name: /All documents/ }).click();
  await expect(page.getByText(/^2 documents · 2 pages/)).toBeVisible();
  await expectAccessible(page);

  await press(page, /^Combined PDF/);
  const [index, ...papers] = await readPdf((await download(page)).buffer);
  expect(index.text).toContain('Meera Nair');
  expect(papers.map(({ text }) => text)).toEqual([
    expect.stringContaining('marigolds'),
    expect.stringContaining('BQRPN4821K'),
  ]);
  await press(page, 'Back');

  await press(page, /^ZIP/);
  await expect(page.getByText('Meera Nair / Identity')).toBeVisible();
  const { name, buffer } = await download(page);
  const zip = await JSZip.loadAsync(buffer, { checkCRC32: true });
  const paths = Object.keys(zip.files);
  expect(name).toBe('All documents.zip');
  expect(paths).toEqual([
    'Household/Other/Note 2026-27.pdf',
    expect.stringMatching(/^Meera Nair\/Identity\/PAN.* – Meera Nair\.pdf$/),
  ]);
  expect(await zip.file(paths[1]).async('nodebuffer')).toEqual(pan.buffer);
});
