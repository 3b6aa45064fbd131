import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import sirv from 'sirv';
import { chromiumPath } from '../../scripts/chromium';

const POLICY = "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'";
const PAGE = '<!doctype html><title>Page engine</title><script src="/harness.js"></script>';

export function harnessScript(): string {
  const entryPoints = [join(__dirname, 'harness.ts')];
  return buildSync({ entryPoints, bundle: true, write: false }).outputFiles[0]!.text;
}

/** Opens, in `page`, the built engine and its production client with no app around them. */
export async function openHarness(page: Page) {
  const served = new Map<string | undefined, string | Uint8Array>([
    ['/', PAGE],
    ['/harness.js', harnessScript()],
    ['/favicon.ico', ''],
  ]);
  const serveEngine = sirv(join(__dirname, '../../public'), { dev: true });
  const server = createServer((request, response) => {
    response.setHeader('Content-Security-Policy', POLICY);
    if (served.has(request.url)) response.end(served.get(request.url));
    else serveEngine(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  page.once('close', () => server.close().closeAllConnections());
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);

  /** Hands a file to the page's store, and gives its media id. */
  async function addFile(bytes: Uint8Array): Promise<string> {
    const mediaId = randomUUID();
    served.set(`/${mediaId}`, bytes);
    await page.evaluate((id) => harness.download(id), mediaId);
    served.delete(`/${mediaId}`);
    return mediaId;
  }
  return { page, addFile };
}

export async function openEngineBrowser() {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const page = await browser.newPage();
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(message.text());
  });
  return { ...(await openHarness(page)), close: () => browser.close() };
}
