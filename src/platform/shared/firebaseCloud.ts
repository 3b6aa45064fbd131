import { Mutex } from 'async-mutex';
import {
  type Auth,
  getIdToken,
  onAuthStateChanged,
  signInAnonymously,
  type User,
} from 'firebase/auth';
import { type Functions, FunctionsError, httpsCallable } from 'firebase/functions';

import type { CallName, Replies, Requests } from '../../wire/calls';
import { CloudError, refusalSchema } from '../../wire/refusals';
import type { Cloud } from '../SyncPlatform';

// Long enough for the largest upload on a slow mobile connection.
const CALL_TIMEOUT_MS = 240_000;

/** Only our own functions give a reason, so a proxy's or Google's refusal is never taken for one. */
function explain(error: unknown): never {
  if (error instanceof FunctionsError) {
    const refusal = refusalSchema.safeParse(error.details).data;
    if (refusal) throw new CloudError(refusal.reason, refusal.message);
  }
  throw new CloudError(
    'unreachable',
    'The sync service cannot be reached. Check your connection.',
    {
      cause: error,
    },
  );
}

/** Waits until the sign-in of an earlier launch has been read back. */
const storedUser = (auth: Auth) =>
  new Promise<User | null>((resolve) => {
    const stop = onAuthStateChanged(auth, (user) => {
      stop();
      resolve(user);
    });
  });

export function createFirebaseCloud(auth: Auth, functions: Functions): Cloud {
  // Two sign-ins at once would make two anonymous users.
  const signingIn = new Mutex();
  const signedInUser = () =>
    signingIn.runExclusive(
      async () => (await storedUser(auth)) ?? (await signInAnonymously(auth)).user,
    );

  async function send<Name extends CallName>(name: Name, request: Requests[Name]) {
    await signedInUser();
    const callable = httpsCallable<Requests[Name], Replies[Name]>(functions, name, {
      timeout: CALL_TIMEOUT_MS,
    });
    return (await callable(request)).data;
  }

  async function refreshToken() {
    await getIdToken(await signedInUser(), true);
  }

  return {
    call: (name, request) => send(name, request).catch(explain),
    refreshToken: () => refreshToken().catch(explain),
  };
}
