import { z } from 'zod';

import type { Database } from '../Database';
import { openValueRepository, type ValueRepository } from './valueRepository';

const delivery = z.object({ expiryDate: z.iso.date(), date: z.iso.date() });

/** All by document id. */
const schema = z.object({
  muted: z.array(z.string()),
  /** What the system was asked to show later. */
  armed: z.record(z.string(), delivery.extend({ fireAt: z.number() })),
  /** The last day that a reminder was given, and for which expiry. */
  delivered: z.record(z.string(), delivery),
  /** Given with no proof that the system showed it, so the app has still to mention it. */
  unconfirmed: z.array(z.string()),
});

/** What this device remembers of its reminders. The schedule itself is never stored. */
export type ReminderLog = z.infer<typeof schema>;

export type ReminderRepository = ValueRepository<ReminderLog>;

const initial: ReminderLog = { muted: [], armed: {}, delivered: {}, unconfirmed: [] };

export const openReminderRepository = (database: Database): Promise<ReminderRepository> =>
  openValueRepository(database, { name: 'reminders', schema, initial });
