import {
  expectAccessible,
  fileDocument,
  goTo,
  mainNavigation,
  openApp,
  reviewDocument,
} from '../support/app';
import { button, field, heading } from '../support/controls';
import { inDays } from '../support/dates';
import { carPolicy, panCard, passport, premiumReceipt, pucCertificate } from '../support/papers';
import { expect, test } from '../support/test';

// WebAuthn needs a host name.
test.use({ baseURL: ({ baseURL }, provide) => provide(baseURL.replace('127.0.0.1', 'localhost')) });

/** A fingerprint reader that Chromium simulates. Gives the switch for whose finger is on it. */
async function addFingerprintReader(page) {
  const chromium = await page.context().newCDPSession(page);
  await chromium.send('WebAuthn.enable');
  const { authenticatorId } = await chromium.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return (isUserVerified) =>
    chromium.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
}

async function choosePin(page, pin) {
  await field(page, 'New PIN').fill(pin);
  await field(page, 'Type it again').fill(pin);
  await button(page, 'Set PIN').click();
}

async function turnOnLock(page, name, pin = '') {
  await page.goto('/settings/locks');
  await page.getByRole('switch', { name }).click();
  if (pin) await choosePin(page, pin);
  const resetCode = await page.getByText(/^(\w{4}-){3}\w{4}$/).innerText();
  await button(page, 'I have kept it').click();
  await expect(page.getByRole('switch', { name })).toBeChecked();
  return resetCode;
}

test('acceptance 9: a locked person’s words are not found until biometrics succeed', async ({
  page,
}) => {
  const setIsOwner = await addFingerprintReader(page);
  await openApp(page);
  await fileDocument(page, passport());
  await turnOnLock(page, 'Meera Nair');
  await goTo(page, 'Search');
  await page.getByRole('searchbox').fill('bengaluru');
  await expect(page.getByText('No results')).toBeVisible();

  await setIsOwner(false);
  await button(page, 'Unlock').click();
  await button(page, 'Cancel').click();
  await expect(page.getByText('No results')).toBeVisible();

  await setIsOwner(true);
  await button(page, 'Unlock').click();
  await expect(button(page, /^Passport/)).toBeVisible();
});

test('no screen holds a trace of a locked person’s documents', async ({ page }) => {
  const policy = carPolicy({ insurer: 'Quillwort General Insurance Limited', expiry: inDays(10) });
  await openApp(page);
  const policyId = await fileDocument(page, policy);
  await button(page, /^Meera Nair/).click();
  await page.waitForURL(/people/);
  const drawer = page.url();
  await fileDocument(page, panCard());
  await button(page, 'Delete').click();
  const receiptId = await fileDocument(page, premiumReceipt({ name: 'Arun Menon' }));
  await fileDocument(page, pucCertificate());
  await button(page, /Swift.*Vehicle/).click();
  await page.waitForURL(/vehicles/);
  const vehicle = page.url();
  await expect(page.getByRole('main')).toContainText('Quillwort');
  await turnOnLock(page, 'Meera Nair', '4826');

  const expectNoTrace = async (surface) =>
    expect(await page.getByRole('main').innerHTML(), surface).not.toMatch(
      /Quillwort|BQRPN4821K|Income Tax/i,
    );
  const lists = [
    '/',
    '/library',
    '/library?folderId=insurance',
    '/expiring',
    '/vehicles',
    '/bin',
    '/people',
    '/export',
  ];
  const links = [
    drawer,
    vehicle,
    `/documents/${policyId}`,
    `/documents/${receiptId}`,
    `/export?documentIds=${policyId}`,
  ];
  for (const surface of [...lists, ...links]) {
    await page.goto(surface);
    await expect(mainNavigation(page)).toBeVisible();
    await expectNoTrace(surface);
  }

  await goTo(page, 'Search');
  await page.getByRole('searchbox').fill('4821');
  await expect(button(page, /^(PUC|Pollution|Emission)/)).toBeVisible();
  await expectNoTrace('search');

  await reviewDocument(page, premiumReceipt({ paidOn: inDays(-3) }));
  await button(page, /^Receipt for/).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/once it is filed/]);
  await page.goto('/');
  await goTo(page, 'Home');
  await reviewDocument(page, policy);
  await expect(page.getByText('Possible duplicate')).toHaveCount(0);
});

test('the app lock clears the screen and title after a minute away, and a reset code opens it', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page);
  await fileDocument(page, panCard());
  const resetCode = await turnOnLock(page, 'App lock', '4826');
  await goTo(page, 'Library');
  const show = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await show('hidden');
  await page.clock.fastForward(61_000);
  await expect(page).toHaveTitle('Paperkin');
  expect(await page.content()).not.toContain('Meera');

  await page.reload();
  await field(page, 'PIN').fill('1111');
  await page.keyboard.press('Enter');
  await expect(page.getByText('That is not the PIN.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use the reset code').click();
  await field(page, 'Reset code').fill(resetCode);
  await button(page, 'Continue').click();
  await choosePin(page, '9075');
  await button(page, 'I have kept it').click();
  await expect(heading(page, 'Library')).toBeVisible();
});
