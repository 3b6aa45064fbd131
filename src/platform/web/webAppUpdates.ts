import { messageSW, Workbox } from 'workbox-window';
import { createStore } from 'zustand/vanilla';

import type { AppUpdates } from '../AppUpdates';

/** Starts the service worker. Null in development, where the page names none. */
export function createWebAppUpdates(): AppUpdates | null {
  const script = document.querySelector<HTMLMetaElement>('meta[name="service-worker"]')?.content;
  if (!script || !('serviceWorker' in navigator)) return null;

  const ready = createStore(() => false);
  const worker = new Workbox(script);
  worker.addEventListener('waiting', () => ready.setState(true));

  // Both fail whenever the device is offline, and are simply tried again later.
  worker.register().catch(console.warn);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) worker.update().catch(console.warn);
  });

  return { ready, apply: restartIntoWaitingWorker };
}

async function restartIntoWaitingWorker(): Promise<void> {
  const { waiting } = await navigator.serviceWorker.ready;
  if (waiting) {
    const hasTakenOver = new Promise((resolve) => waiting.addEventListener('statechange', resolve));
    if (!(await messageSW(waiting, { type: 'TAKE_OVER_IF_ALONE' }))) {
      throw new Error('Paperkin is open in another tab. It will update once you close them all.');
    }
    await hasTakenOver;
  }
  location.reload();
}
