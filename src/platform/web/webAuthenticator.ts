import { fromByteArray, toByteArray } from 'base64-js';

import type { Authenticator } from '../Authenticator';

const ES256 = -7;
const RS256 = -257;

const random = () => crypto.getRandomValues(new Uint8Array(32));

/** A closed prompt, and a site with no domain name, both mean "not this way", not a fault. */
function unlessDeclined(error: unknown): null {
  if (error instanceof DOMException && ['NotAllowedError', 'SecurityError'].includes(error.name))
    return null;
  throw error;
}

const hasPlatformAuthenticator = async () =>
  'PublicKeyCredential' in window &&
  PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();

/** WebAuthn with no server: all that matters is that the device verified its user. */
export const createWebAuthenticator = (): Authenticator => ({
  needsFallback: true,

  async enrol() {
    if (!(await hasPlatformAuthenticator())) return null;
    const credential = await navigator.credentials
      .create({
        publicKey: {
          challenge: random(),
          rp: { name: 'Paperkin' },
          user: { id: random(), name: 'Paperkin lock', displayName: 'Paperkin lock' },
          pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
          authenticatorSelection: {
            authenticatorAttachment: 'platform',
            residentKey: 'discouraged',
            userVerification: 'required',
          },
        },
      })
      .catch(unlessDeclined);
    return credential instanceof PublicKeyCredential
      ? fromByteArray(new Uint8Array(credential.rawId))
      : null;
  },

  async verify(_reason, enrolment) {
    const assertion = await navigator.credentials
      .get({
        publicKey: {
          challenge: random(),
          allowCredentials: [
            {
              type: 'public-key',
              id: Uint8Array.from(toByteArray(enrolment)),
              transports: ['internal'],
            },
          ],
          userVerification: 'required',
        },
      })
      .catch(unlessDeclined);
    return assertion !== null;
  },

  // A page has no say in its browser's tab previews.
  setShielded: () => Promise.resolve(),
});
