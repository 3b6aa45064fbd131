export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  /** Where the Cloud Functions are deployed. */
  region: string;
}

/** `null` when the build has none, which leaves sync not set up. */
export function readFirebaseSettings(): FirebaseSettings | null {
  // Expo inlines these only where they are written out in full.
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const region = process.env.EXPO_PUBLIC_FIREBASE_REGION;
  return apiKey && projectId && region ? { apiKey, projectId, region } : null;
}

/** Every host that sync calls, for the content security policy. */
export const firebaseOrigins = ({ projectId, region }: FirebaseSettings) => [
  'https://identitytoolkit.googleapis.com',
  'https://securetoken.googleapis.com',
  `https://${region}-${projectId}.cloudfunctions.net`,
];
