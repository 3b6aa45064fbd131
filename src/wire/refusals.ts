import { z } from 'zod';

/** Why the server turned a call down. It travels as the error's details, which the SDK leaves alone. */
export const refusalSchema = z.object({
  reason: z.enum([
    'unauthenticated',
    'invalid',
    'not-member',
    'forbidden',
    'bad-code',
    'full',
    'too-often',
  ]),
  message: z.string(),
});

/** A call that was turned down or got no answer. The message is written for the user. */
export class CloudError extends Error {
  override name = 'CloudError';

  constructor(
    readonly reason: z.infer<typeof refusalSchema>['reason'] | 'unreachable',
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const failedAs = (error: unknown, reason: CloudError['reason']) =>
  error instanceof CloudError && error.reason === reason;
