import { fileDocument, mainNavigation, openApp } from '../support/app';
import { paperFile } from '../support/files';
import { panCard } from '../support/papers';
import { expect } from '../support/test';
import { serve, test, untilKeptOffline } from './host';

test('opens, reads and files papers with the server gone', async ({ page, context, host }) => {
  await openApp(page);
  await untilKeptOffline(page);
  host.shutDown();
  await context.setOffline(true);

  await page.goto('/library');
  await expect(mainNavigation(page)).toBeVisible();
  await fileDocument(page, panCard({ name: 'Tara Menon' }));
  await expect(page.getByRole('heading', { name: /PAN.*Tara Menon/ })).toBeVisible();

  await fileDocument(page, paperFile('t061.jpg'));
  await page.reload();
  await expect(page.getByRole('heading', { name: /Degree.*Ranade/ })).toBeVisible();
});

test.describe('on a first visit', () => {
  test.use({ serviceWorkers: 'block' });

  test('Home loads no engine file and no script beyond the budgeted ones', async ({ page }) => {
    const loaded: string[] = [];
    page.on('request', (request) => loaded.push(new URL(request.url()).pathname));
    await openApp(page);
    await page.waitForLoadState('networkidle');

    const html = await (await page.request.get('/')).text();
    const code = loaded.filter((path) => /^\/engine\/|\.js$/.test(path));
    expect(code).not.toEqual([]);
    expect(code.filter((path) => !html.includes(path))).toEqual([]);
  });
});

test.describe('on a host with no rewrite rule', () => {
  test.use({ serviceWorkers: 'block', expectedErrors: /status of 404/ });

  test('a link to an inner screen opens it', async ({ page }) => {
    await openApp(page);
    await page.goto('/settings');
    await expect(page.getByRole('heading', { name: 'Settings', exact: true })).toBeVisible();
  });
});

test.describe('the content security policy', () => {
  test.use({ serviceWorkers: 'block', expectedErrors: /Security Policy/ });

  test('keeps the page from calling another server', async ({ page }) => {
    const other = await serve((_, response) => response.end());
    await page.goto('/');
    const call = page.evaluate((url) => fetch(url, { mode: 'no-cors' }), other.url);
    await expect(call.finally(other.shutDown)).rejects.toThrow('Failed to fetch');
  });
});
