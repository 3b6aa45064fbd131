import { join } from 'node:path';

import { buildSync } from 'esbuild';
import { getManifest } from 'workbox-build';

export const SERVICE_WORKER = 'service-worker.js';

/** Adds to a finished build the worker that keeps it for use offline. Gives the bytes kept. */
export async function writeServiceWorker(folder: string): Promise<number> {
  const { manifestEntries, size } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['404.html', SERVICE_WORKER],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  });
  buildSync({
    entryPoints: [join(__dirname, '../src/platform/web/serviceWorker.ts')],
    outfile: join(folder, SERVICE_WORKER),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(manifestEntries) },
  });
  return size;
}
