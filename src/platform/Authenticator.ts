/** The device's own check of its owner: biometrics, then its passcode. */
export interface Authenticator {
  /** A browser may have no such check, or lose it, so it needs an app PIN and a reset code. */
  needsFallback: boolean;
  /** Checks the owner for the first time. Gives what `verify` needs, or `null` if it did not pass. */
  enrol(reason: string): Promise<string | null>;
  verify(reason: string, enrolment: string): Promise<boolean>;
  /** Blanks the app in the system's app switcher. */
  setShielded(isShielded: boolean): Promise<void>;
}
