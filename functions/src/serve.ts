import type { z } from 'zod';

import { type CallName, type Replies, REQUESTS, type Requests } from '../../src/wire/calls';
import { CloudError } from '../../src/wire/refusals';
import { acceptShareInvite } from './calls/acceptShareInvite';
import { createLibrary } from './calls/createLibrary';
import { createShareInvite } from './calls/createShareInvite';
import { deleteLibrary } from './calls/deleteLibrary';
import { downloadChunks } from './calls/downloadChunks';
import { pullChanges } from './calls/pullChanges';
import { pushChanges } from './calls/pushChanges';
import { revokeAccess } from './calls/revokeAccess';
import { uploadChunks } from './calls/uploadChunks';
import type { Call, Handler } from './Handler';
import { countCall } from './rateLimit';

const SCHEMAS: { [Name in CallName]: z.ZodType<Requests[Name]> } = REQUESTS;

const HANDLERS: { [Name in CallName]: Handler<Name> } = {
  createLibrary,
  pushChanges,
  pullChanges,
  uploadChunks,
  downloadChunks,
  createShareInvite,
  acceptShareInvite,
  revokeAccess,
  deleteLibrary,
};

/** The one way in: checks the sign-in, the rate and the shape, and then does the work. */
export async function serve<Name extends CallName>(
  name: Name,
  data: unknown,
  { deviceId, ...rest }: Omit<Call, 'deviceId'> & { deviceId: string | undefined },
): Promise<Replies[Name]> {
  if (!deviceId) throw new CloudError('unauthenticated', 'This device could not sign in to sync.');
  const call = { ...rest, deviceId };
  await countCall(name, call);

  const request = SCHEMAS[name].safeParse(data);
  if (!request.success) {
    const [issue] = request.error.issues;
    const where = [name, ...(issue?.path ?? [])].join('.');
    throw new CloudError('invalid', `The sync service refused ${where}. ${issue?.message}.`);
  }
  return HANDLERS[name](request.data, call);
}
