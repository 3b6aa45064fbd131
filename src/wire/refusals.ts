import { z } from 'zod';

/** Why the server turned a call down. It travels in the error's details. */
export const refusalSchema = z.enum([
  'unauthenticated',
  'invalid',
  'not-member',
  'forbidden',
  'bad-code',
  'full',
  'too-often',
]);
export type Refusal = z.infer<typeof refusalSchema>;

/** A call that was turned down or got no answer. The message is written for the user. */
export class CloudError extends Error {
  override name = 'CloudError';

  constructor(
    readonly reason: Refusal | 'unreachable',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const failedAs = (error: unknown, reason: CloudError['reason']) =>
  error instanceof CloudError && error.reason === reason;
