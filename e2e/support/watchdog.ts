import type { BrowserContext } from '@playwright/test';

import { DEMO_PROJECT } from '../../dev/demoProject';
import { firebaseOrigins } from '../../src/platform/shared/firebaseSettings';

export interface WatchdogRules {
  appUrl: string;
  allowEmulators: boolean;
  expectedErrors: RegExp | null;
}

/** Notes each console error, uncaught error and outside request. Such requests are never sent. */
export async function watchContext(
  context: BrowserContext,
  { appUrl, allowEmulators, expectedErrors }: WatchdogRules,
  report: (fault: string) => void,
) {
  const { origin } = new URL(appUrl);
  const isOutside = (url: URL) => url.origin !== origin;
  const excused = allowEmulators ? firebaseOrigins(DEMO_PROJECT) : [];

  context.on('weberror', (event) => report(`Uncaught: ${event.error().stack ?? event.error()}`));
  context.on('console', (message) => {
    if (message.type() !== 'error' || expectedErrors?.test(message.text())) return;
    report(`Console error: ${message.text()} (${message.location().url})`);
  });
  await context.route(isOutside, (route) => {
    const url = new URL(route.request().url());
    if (!excused.includes(url.origin)) report(`Outside request: ${url}`);
    return route.abort();
  });
}
