import type { BrowserContext } from '@playwright/test';

export interface WatchdogRules {
  appUrl: string;
  expectedErrors: RegExp | null;
}

/** Notes each console error, uncaught error and outside request. Such requests are never sent. */
export async function watchContext(
  context: BrowserContext,
  { appUrl, expectedErrors }: WatchdogRules,
  report: (fault: string) => void,
) {
  const { origin } = new URL(appUrl);
  const isOutside = (url: URL) => url.origin !== origin;

  context.on('weberror', (event) => report(`Uncaught: ${event.error().stack ?? event.error()}`));
  context.on('console', (message) => {
    if (message.type() !== 'error' || expectedErrors?.test(message.text())) return;
    report(`Console error: ${message.text()} (${message.location().url})`);
  });
  await context.route(isOutside, (route) => {
    report(`Outside request: ${route.request().url()}`);
    return route.abort();
  });
}
