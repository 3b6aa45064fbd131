import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { authPersistence } from './authPersistence';
import { createFirebaseCloud } from './firebaseCloud';
import type { FirebaseSettings } from './firebaseSettings';

export function openFirebase({ apiKey, projectId, region }: FirebaseSettings) {
  const app = initializeApp({ apiKey, projectId }, { automaticDataCollectionEnabled: false });
  const auth = initializeAuth(app, { persistence: authPersistence });
  const functions = getFunctions(app, region);
  return { auth, functions, cloud: createFirebaseCloud(auth, functions) };
}
