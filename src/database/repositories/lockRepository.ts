import { z } from 'zod';

import type { Database } from '../Database';
import { openValueRepository } from './valueRepository';

const secret = z.object({ salt: z.string(), hash: z.string() });
export type StoredSecret = z.infer<typeof secret>;

const schema = z.object({
  /** From the device's own authenticator. Where there is none, a PIN stands in. */
  enrolment: z.string().nullable(),
  pin: secret.nullable(),
  resetCode: secret.nullable(),
  wrongPins: z.int(),
  lastWrongAt: z.number(),
});

export const NO_LOCK = {
  enrolment: null,
  pin: null,
  resetCode: null,
  wrongPins: 0,
  lastWrongAt: 0,
};

export type LockRepository = Awaited<ReturnType<typeof openLockRepository>>;

export const openLockRepository = (database: Database) =>
  openValueRepository(database, { name: 'lock', schema, initial: NO_LOCK });
