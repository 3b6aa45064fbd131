import { lazyCloud } from '../src/platform/shared/lazyCloud';
import type { SyncPlatform } from '../src/platform/SyncPlatform';
import { DEMO_PROJECT } from './demoProject';

/** The device's real sync platform, with its calls sent to the local emulators. */
export const createEmulatorSyncPlatform = (real: SyncPlatform): SyncPlatform => ({
  ...real,
  cloud: lazyCloud(async () => {
    const { openFirebase } = await import('../src/platform/shared/openFirebase');
    const { connectEmulators } = await import('./connectEmulators');
    const { auth, functions, cloud } = openFirebase(DEMO_PROJECT);
    connectEmulators(auth, functions);
    return cloud;
  }),
});
