import { emulators } from '../firebase.json';
import type { FirebaseSettings } from '../src/platform/shared/firebaseSettings';

/** A project whose id starts with `demo-` exists only in the emulators. */
export const DEMO_PROJECT: FirebaseSettings = {
  apiKey: 'demo-key',
  projectId: 'demo-paperkin',
  region: 'asia-south1',
};

/** Gives a build of the production entry the demo project. */
export const DEMO_BUILD_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: DEMO_PROJECT.apiKey,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: DEMO_PROJECT.projectId,
  EXPO_PUBLIC_FIREBASE_REGION: DEMO_PROJECT.region,
};

export const EMULATORS = emulators;

export const originOf = ({ host, port }: { host: string; port: number }) =>
  `http://${host}:${port}`;
