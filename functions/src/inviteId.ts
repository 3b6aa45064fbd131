import { createHash } from 'node:crypto';

/** Members see invites' ids, so an id must not be enough to use one. */
export const inviteIdOf = (lookup: string) => createHash('sha256').update(lookup).digest('hex');
