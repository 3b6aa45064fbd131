import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

import { createFirebaseCloud } from '../src/platform/shared/firebaseCloud';
import { connectEmulators } from './connectEmulators';
import { DEMO_PROJECT } from './demoProject';

/** The app's own Firebase client in Node, with a sign-in of its own at the emulators. */
export function createEmulatorClient() {
  const app = initializeApp(DEMO_PROJECT, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  const functions = getFunctions(app, DEMO_PROJECT.region);
  connectEmulators(auth, functions);
  return { ...createFirebaseCloud(auth, functions), auth, functions, close: () => deleteApp(app) };
}
