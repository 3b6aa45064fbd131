import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Authenticator } from '../Authenticator';

const DECLINED = new Set(['user_cancel', 'system_cancel', 'app_cancel', 'authentication_failed']);
const FULL_BLUR = 1;

async function verify(reason: string): Promise<boolean> {
  // Not isEnrolledAsync, which is false on a phone that has only a passcode.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
    throw new Error('This phone has no screen lock. Set one in its settings, then try again.');
  }
  const result = await authenticateAsync({ promptMessage: reason });
  if (result.success || DECLINED.has(result.error)) return result.success;
  throw new Error(
    result.error === 'lockout'
      ? 'Too many tries. Wait a moment, then try again.'
      : `The phone could not check who you are (${result.error}).`,
  );
}

export const createPhoneAuthenticator = (): Authenticator => ({
  needsFallback: false,
  enrol: async (reason) => ((await verify(reason)) ? 'screen-lock' : null),
  verify,
  setShielded(isShielded) {
    if (Platform.OS === 'ios') {
      return isShielded
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync();
    }
    return isShielded ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
});
