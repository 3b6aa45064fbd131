import { once } from 'node:events';
import { appendFile, cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import sirv from 'sirv';

import { writeServiceWorker } from '../../scripts/serviceWorker';
import { test as base } from '../support/test';

const DIST = join(__dirname, '../../dist');

interface Host {
  url: string;
  shutDown: () => void;
  /** Puts a build in place whose page has an element with the given id. */
  release: (marker: string) => Promise<void>;
}

export async function serve(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    shutDown: () => server.close().closeAllConnections(),
  };
}

/** Runs on a copy of dist/ outside the checkout, behind a server with no rewrite rule. */
export const test = base.extend<{ host: Host }>({
  serviceWorkers: 'allow',

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async host({}, provide) {
    const folder = await mkdtemp(join(tmpdir(), 'paperkin-site-'));
    await cp(DIST, folder, { recursive: true });
    const notFound = await readFile(join(folder, '404.html'));
    const files = sirv(folder, { dev: true });
    const server = await serve((request, response) =>
      files(request, response, () => {
        response.writeHead(404, { 'Content-Type': 'text/html' }).end(notFound);
      }),
    );

    async function release(marker: string) {
      await appendFile(join(folder, 'index.html'), `<template id="${marker}"></template>`);
      await writeServiceWorker(folder);
    }

    await provide({ ...server, release });
    server.shutDown();
    await rm(folder, { recursive: true });
  },

  baseURL: ({ host }, provide) => provide(host.url),
});

/** Settles once the service worker has fetched every file and serves the page. */
export const untilKeptOffline = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated', null, {
    timeout: 60_000,
  });
