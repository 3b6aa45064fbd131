import type { Page } from '@playwright/test';

import { dropFiles, expectAccessible, fileDocument, openApp } from '../support/app';
import { button } from '../support/controls';
import { inDays } from '../support/dates';
import { carPolicy, letter, panCard, passport } from '../support/papers';
import { expect, test } from '../support/test';

const LONG_NAME = 'Venkatanarasimha Rajagopalachari Subramaniam';

const FIXED_PATHS = [
  ...['', 'library', 'search', 'inbox', 'expiring', 'vehicles', 'people', 'folders', 'bin'],
  ...['export', 'restore', 'join', 'privacy', 'settings'],
  ...['reminders', 'locks', 'backup', 'check', 'sync'].map((name) => `settings/${name}`),
].map((path) => `/${path}`);

/** Fills the library, and gives the address of every screen. */
async function furnish(page: Page): Promise<string[]> {
  const pathAfter = async (name: string | RegExp, pattern: RegExp) => {
    await button(page, name).click();
    await page.waitForURL(pattern);
    return new URL(page.url()).pathname;
  };
  await openApp(page);
  await fileDocument(page, letter());
  await button(page, 'Delete').click();
  const id = await fileDocument(page, carPolicy({ name: LONG_NAME, expiry: inDays(50) }));
  const vehicle = await pathAfter(/Swift.*Vehicle/, /vehicles/);
  await page.goBack();
  const person = await pathAfter(/^Venkatanarasimha.*Drawer/, /people/);
  await dropFiles(page, [panCard(), passport()]);
  const draft = await pathAfter(/^One document/, /drafts/);
  const editor = await pathAfter('Edit pages', /pages$/);
  const crop = await pathAfter('Crop', /pages\//);
  const tools = ['photocopy', 'compress', 'zip'].map((tool) => `/export/${tool}?documentIds=${id}`);
  return [...FIXED_PATHS, `/documents/${id}`, vehicle, person, draft, editor, crop, ...tools];
}

async function visit(page: Page, path: string) {
  await page.goto(path);
  await page.getByRole('heading', { level: 1 }).first().waitFor();
  if (path === '/search') {
    await page.getByRole('searchbox').fill('car insurance');
    await page.getByText('1 result').waitFor();
  }
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Text and controls that stick out of the window, other than in a strip that scrolls sideways. */
const overflowing = (page: Page) =>
  page.getByRole('main').evaluate((main) => {
    const scrollsSideways = (node) =>
      node !== main &&
      (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
    return [...main.querySelectorAll('[dir=auto], button, input')]
      .filter(
        (node) =>
          node.getBoundingClientRect().right > innerWidth + 1 ||
          node.getBoundingClientRect().left < -1,
      )
      .filter((node) => !scrollsSideways(node))
      .map((node) => node.ariaLabel ?? node.textContent);
  });

/** As a phone's largest text setting does: the words grow, and the layout and icons do not. */
const doubleText = (page: Page) =>
  page.evaluate(() => {
    const sizes = [...document.querySelectorAll('[dir=auto], input')].map((node) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(node);
      return {
        node,
        fontFamily,
        fontSize: `calc(${fontSize} * 2)`,
        lineHeight: `calc(${lineHeight} * 2)`,
      };
    });
    for (const { node, fontFamily, ...size } of sizes)
      if (!/ionicons/i.test(fontFamily)) Object.assign(node.style, size);
  });

test('every screen passes axe in both themes, and holds at 320 wide and at 200% text', async ({
  page,
}) => {
  test.setTimeout(600_000);
  await page.goto('/');
  await button(page, 'Get started').waitFor();
  await expectAccessible(page);

  for (const path of await furnish(page)) {
    await test.step(path, async () => {
      await page.setViewportSize({ width: 1280, height: 800 });
      await page.emulateMedia({ colorScheme: 'light' });
      await visit(page, path);
      await expectAccessible(page);

      await page.setViewportSize({ width: 320, height: 700 });
      await page.emulateMedia({ colorScheme: 'dark' });
      await expect.poll(() => overflowing(page), 'at 320 wide').toEqual([]);
      await expectAccessible(page);
      await doubleText(page);
      expect.soft(await overflowing(page), `${path} at 200% text`).toEqual([]);
    });
  }
});

test('a document is filed, found and copied by keyboard alone', async ({ page, context }) => {
  async function tabTo(name: string | RegExp) {
    const target = button(page, name).first();
    await expect(target).toBeEnabled();
    for (let presses = 0; presses < 80; presses++) {
      if (await target.evaluate((node) => node === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press('Enter');
  }
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await tabTo('Get started');
  await tabTo('Add document');
  const chooser = page.waitForEvent('filechooser');
  await tabTo(/^Files/);
  await (await chooser).setFiles(await panCard());
  await tabTo('Save');
  await page.waitForURL(/documents/);
  await tabTo('Search');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('pan');
  await tabTo(/^Copy PAN/);

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('BQRPN4821K');
});
