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
import { button, field, heading } from '../support/controls';
import { paperFile } from '../support/files';
import { letter, panCard, passport } from '../support/papers';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => openApp(page));

test('acceptance 2: a photographed degree is named in the pattern, with its owner offered', async ({
  page,
}) => {
  await reviewDocument(page, paperFile('t061.jpg'));

  await expect(
    heading(
      page,
      /^Degree.* – Bachelor of Engineering.* – University of Pune – 2004 – .*Nitin Madhav/,
    ),
  ).toBeVisible();
  await expect(
    page.getByRole('checkbox', { name: /^Add .*Nitin Madhav.* as new person/ }),
  ).toBeChecked();
  await expectAccessible(page);
});

test('acceptance 3: the switch keeps the name of a PDF from Files', async ({ page }) => {
  await goTo(page, 'Add document');
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Files/).click();
  await (await chooser).setFiles(await panCard({ fileName: 'My <b>PAN (old).pdf' }));
  await waitForReview(page);
  await page.getByRole('switch', { name: 'Keep original filename' }).click();
  await saveReview(page);

  await expect(heading(page, 'My <b>PAN (old).pdf')).toBeVisible();
});

test('acceptance 4: the same file again warns, with a link to the first', async ({ page }) => {
  const id = await fileDocument(page, paperFile('t060.jpg'));
  await reviewDocument(page, paperFile('t060.jpg'));
  await button(page.getByRole('group', { name: 'Possible duplicate' }), /^PAN/).click();

  await expect(page).toHaveURL(`/documents/${id}`);
});

test('acceptance 5: no printed expiry leaves the field blank and sets no reminder', async ({
  page,
}) => {
  await reviewDocument(page, paperFile('t060.jpg'));
  await expect(field(page, 'Type')).toHaveValue(/PAN/);
  await expect(field(page, 'Expiry date')).toHaveValue('');
  await saveReview(page);

  await expect(page.getByRole('main').getByText(/remind|expir/i)).toHaveCount(0);
});

test('a printed expiry is read, and the small print is found after a reload', async ({ page }) => {
  const name = 'Car Insurance – Hyundai Creta – HDFC ERGO – 2026 – Nitin M Ranade';
  await reviewDocument(page, paperFile('t120.pdf'));
  await expect(heading(page, name)).toBeVisible();
  await expect(field(page, 'Expiry date')).toHaveValue('27 Jan 2027');
  await saveReview(page);

  await page.goto('/search');
  await page.getByRole('searchbox').fill('reliability trials');
  await expect(page.getByRole('button', { name })).toContainText('reliability trials');
});

test('a password is asked again when it is wrong', async ({ page }) => {
  await reviewDocument(page, paperFile('t129.pdf'));
  await field(page, 'Password').fill('guess');
  await button(page, 'Open').click();
  await expect(page.getByText('That password did not open it')).toBeVisible();

  await field(page, 'Password').fill('NITI1982');
  await page.keyboard.press('Enter');
  await expect(heading(page, /^Aadhaar.* – Nitin Madhav Ranade$/)).toBeVisible();
});

test('what was typed survives a reload, and a date that cannot be is not saved', async ({
  page,
}) => {
  await reviewDocument(page, letter());
  await field(page, 'Expiry date').fill('31 Feb 2040');
  await button(page, 'Save').click();
  await expect(field(page, 'Expiry date')).toHaveAttribute('aria-invalid', 'true');

  await page.goto('/');
  await button(page, 'Resume').click();
  await expect(field(page, 'Expiry date')).toHaveValue('31 Feb 2040');
  await field(page, 'Expiry date').fill('5/3/2040');
  await saveReview(page);
  await expect(page.getByRole('main').getByText('5 Mar 2040').first()).toBeVisible();
});

test('a name one letter from a known one is asked about', async ({ page }) => {
  await fileDocument(page, passport({ name: 'Riya Nair' }));
  await reviewDocument(page, panCard({ name: 'Diya Nair' }));
  await expect(page.getByText('Riya Nair, or someone new?')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/Choose whose document/);

  await page.getByRole('checkbox', { name: 'Add Diya Nair as new person' }).click();
  await saveReview(page);
  await expect(heading(page, /– Diya Nair$/)).toBeVisible();
});

test('two tabs that save at once keep both documents', async ({ page, context }) => {
  const other = await context.newPage();
  await other.goto('/');
  await goTo(other, 'Home');
  await reviewDocument(page, panCard());
  await reviewDocument(other, passport());
  await Promise.all([saveReview(page), saveReview(other)]);

  await goTo(page, 'Search');
  await page.getByRole('searchbox').fill('meera');
  await expect(page.getByText('2 results')).toBeVisible();
});

test('bad files are named with their cause, and the good one goes on', async ({ page }) => {
  const good = await panCard({ fileName: 'no-extension' });
  await dropFiles(page, [
    { ...good, name: 'empty.pdf', buffer: Buffer.alloc(0) },
    { ...good, name: 'cut.pdf', buffer: good.buffer.subarray(0, 300) },
    { ...good, name: 'notes.txt', buffer: Buffer.from('Buy milk and post the letter') },
    good,
  ]);

  await expect(page.getByRole('alert')).toHaveText([
    /empty\.pdf.*empty/,
    /cut\.pdf.*(cut|damaged)/,
    /notes\.txt.*PDF/,
  ]);
  await button(page, 'OK').click();
  await expect(heading(page, /^PAN.* – Meera Nair$/)).toBeVisible();
});

test('an open edit leaves the screen when its drawer is locked, and comes back as it was', async ({
  page,
  context,
}) => {
  await fileDocument(page, panCard());
  await button(page, 'Edit').click();
  await field(page, 'Detail').fill('Reprint');

  const other = await context.newPage();
  await other.goto('/settings/locks');
  await other.getByRole('switch', { name: 'Meera Nair' }).click();
  await field(other, 'New PIN').fill('4826');
  await field(other, 'Type it again').fill('4826');
  await button(other, 'Set PIN').click();
  await button(other, 'I have kept it').click();
  await expect(field(page, 'Detail')).toBeHidden();

  await button(page, 'Unlock').click();
  await field(page, 'PIN').fill('4826');
  await button(page, 'Continue').click();
  await expect(field(page, 'Detail')).toHaveValue('Reprint');
});

test('a file that is dropped while a refusal shows opens once that is closed', async ({ page }) => {
  const good = await panCard();
  await dropFiles(page, { ...good, name: 'empty.pdf', buffer: Buffer.alloc(0) });
  await expect(page.getByRole('alert')).toBeVisible();
  await dropFiles(page, good);
  await button(page, 'OK').click();
  await expect(heading(page, /^PAN.* – Meera Nair$/)).toBeVisible();
});
