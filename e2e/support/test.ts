import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import { watchContext } from './watchdog';

interface Options {
  /** Console errors that the test causes on purpose, such as Chromium's own for a cut network. */
  expectedErrors: RegExp | null;
}

interface Fixtures {
  /** Fails the test on a console error, an uncaught error or an outside request in the context. */
  watch: (context: BrowserContext) => Promise<void>;
  /** A blank page in a browser profile of its own, watched like the first. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Options & Fixtures>({
  expectedErrors: [null, { option: true }],

  async watch({ baseURL, expectedErrors }, provide) {
    const faults: string[] = [];
    const rules = { appUrl: baseURL!, expectedErrors };
    await provide((context) => watchContext(context, rules, (fault) => faults.push(fault)));
    expect(faults, 'errors and outside requests').toEqual([]);
  },

  async context({ context, watch }, provide) {
    await watch(context);
    await provide(context);
  },

  async newDevice({ browser, watch }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

export { expect };
