import type { Cloud } from '../SyncPlatform';
import { readFirebaseSettings } from './firebaseSettings';

/** Connects at the first call, and again at the next one if that failed. */
export function lazyCloud(connect: () => Promise<Cloud>): Cloud {
  let connection: Promise<Cloud> | undefined;
  const connected = () =>
    (connection ??= connect().catch((error: unknown) => {
      connection = undefined;
      throw error;
    }));

  return {
    call: async (name, request) => (await connected()).call(name, request),
    refreshToken: async () => (await connected()).refreshToken(),
  };
}

/** The Firebase project that this build was given, if any. */
export function configuredCloud(): Cloud | null {
  const settings = readFirebaseSettings();
  if (!settings) return null;
  return lazyCloud(async () => (await import('./openFirebase')).openFirebase(settings).cloud);
}
