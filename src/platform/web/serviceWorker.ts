// Its own bundle, built by scripts/serviceWorker.ts.
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { keepShare } from './waitingShares';

/** Every file of the build, the reading engine's too. */
declare const APP_FILES: PrecacheEntry[];

// TypeScript's worker library cannot share a program with its DOM library.
declare const self: Pick<Window, 'addEventListener'> & {
  clients: { matchAll(options: { includeUncontrolled: boolean }): Promise<unknown[]> };
  skipWaiting(): Promise<void>;
};

async function receiveShare({ request }: { request: Request }): Promise<Response> {
  const form = await request.formData();
  const files = form.getAll('files').filter((part) => part instanceof File);
  if (files.length > 0) await keepShare(files);
  return Response.redirect('/', 303);
}

/** In place of the browser's own page, which would blame the network. */
function explainLostShare(): Promise<Response> {
  const message =
    'Paperkin could not take what you shared. This device may be out of storage space. Free some up, then share it again.';
  return Promise.resolve(new Response(message, { status: 507 }));
}

/** Taking over deletes the old version's files, which any other open tab still needs. */
async function takeOverIfAlone(reply: MessagePort): Promise<void> {
  const isAlone = (await self.clients.matchAll({ includeUncontrolled: true })).length <= 1;
  if (isAlone) void self.skipWaiting();
  reply.postMessage(isAlone);
}

clientsClaim();
precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
registerRoute('/share', receiveShare, 'POST').setCatchHandler(explainLostShare);

self.addEventListener('message', ({ data, ports: [reply] }: MessageEvent<{ type: string }>) => {
  if (data.type === 'TAKE_OVER_IF_ALONE' && reply) void takeOverIfAlone(reply);
});
