export const PIN_LENGTH = { min: 4, max: 12 };

/** What the lock needs from the user before it can go on. Only browsers ever ask. */
export type LockRequest =
  | { type: 'choosePin' }
  | { type: 'keepResetCode'; code: string }
  | { type: 'prove'; reason: string; by: 'pin' | 'device' };

export type LockAnswer = { pin: string } | { resetCode: string } | 'continue';
