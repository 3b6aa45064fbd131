import type { BrowserContext } from '@playwright/test';

import { firebaseOrigins } from '../src/platform/shared/firebaseSettings';
import { DEMO_PROJECT, EMULATORS, originOf } from './demoProject';

function emulatorUrlOf({ hostname, pathname, search }: URL): string {
  const { projectId, region } = DEMO_PROJECT;
  return hostname.endsWith('.cloudfunctions.net')
    ? `${originOf(EMULATORS.functions)}/${projectId}/${region}${pathname}`
    : `${originOf(EMULATORS.auth)}/${hostname}${pathname}${search}`;
}

/**
 * Answers a browser's requests to Firebase from the emulators, so that the production build runs
 * as it is and nothing leaves the machine. Gives the line: what was sent, and a switch to cut it.
 */
export async function routeFirebase(context: BrowserContext) {
  const line = { connected: true, sent: new Array<string>() };
  await context.route(
    ({ origin }) => firebaseOrigins(DEMO_PROJECT).includes(origin),
    async (route, request) => {
      if (!line.connected) return route.abort('internetdisconnected');
      const body = request.postData();
      line.sent.push(JSON.stringify([request.url(), request.headers(), body]));
      const response = await fetch(emulatorUrlOf(new URL(request.url())), {
        method: request.method(),
        headers: request.headers(),
        body,
      });
      const answer = await response.text();
      return route.fulfill({
        status: response.status,
        contentType: 'application/json',
        body: answer,
      });
    },
  );
  return line;
}
