import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { type FunctionsErrorCode, HttpsError, onCall } from 'firebase-functions/v2/https';
import { randomUUID } from 'node:crypto';

import type { CallName } from '../../src/wire/calls';
import { CloudError } from '../../src/wire/refusals';
import { serve } from './serve';
import { createFirestoreStore } from './store/firestoreStore';

/** Must equal the app's EXPO_PUBLIC_FIREBASE_REGION. */
const REGION = 'asia-south1';

const STATUS: Record<CloudError['reason'], FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  invalid: 'invalid-argument',
  'not-member': 'permission-denied',
  forbidden: 'permission-denied',
  'bad-code': 'not-found',
  full: 'resource-exhausted',
  'too-often': 'resource-exhausted',
  unreachable: 'unavailable',
};

const store = createFirestoreStore(getFirestore(initializeApp()));

// `onCall` has verified the ID token with the Admin SDK by the time that it sets `auth`.
const callable = (name: CallName) =>
  onCall(
    { region: REGION, memory: '1GiB', concurrency: 20, timeoutSeconds: 240 },
    async ({ auth, data }) => {
      try {
        const call = { store, deviceId: auth?.uid, now: Date.now(), newId: randomUUID };
        return await serve(name, data, call);
      } catch (error) {
        if (!(error instanceof CloudError)) throw error;
        const { reason, message } = error;
        throw new HttpsError(STATUS[reason], message, { reason, message });
      }
    },
  );

export const createLibrary = callable('createLibrary');
export const pushChanges = callable('pushChanges');
export const pullChanges = callable('pullChanges');
export const uploadChunks = callable('uploadChunks');
export const downloadChunks = callable('downloadChunks');
export const createShareInvite = callable('createShareInvite');
export const acceptShareInvite = callable('acceptShareInvite');
export const revokeAccess = callable('revokeAccess');
export const deleteLibrary = callable('deleteLibrary');
