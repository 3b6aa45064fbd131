import { type Auth, connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator, type Functions } from 'firebase/functions';

import { EMULATORS, originOf } from './demoProject';

export function connectEmulators(auth: Auth, functions: Functions): void {
  connectAuthEmulator(auth, originOf(EMULATORS.auth), { disableWarnings: true });
  connectFunctionsEmulator(functions, EMULATORS.functions.host, EMULATORS.functions.port);
}
