import type { ReminderLog } from '../../database/repositories/reminderRepository';
import type { DatedDocument, Reminder } from '../../types/reminders';
import type { Settings } from '../../types/settings';
import { isCurrent, shiftDate } from '../../utils/deadlines';

/** The rule for any document's reminder, under these settings and after what has been given. */
export function deriveReminders(settings: Settings, log: ReminderLog) {
  const muted = new Set(log.muted);

  return (document: DatedDocument): Reminder => {
    const { id, expiryDate, isPolicy } = document;
    const date = shiftDate(
      expiryDate,
      -(isPolicy ? settings.policyLeadDays : settings.otherLeadDays),
    );
    if (!isCurrent(document) || muted.has(id)) {
      return { document, date, state: 'cancelled', deliveredOn: null };
    }
    // Compared as days, so that neither a longer lead nor a flight west brings it round again.
    const last = log.delivered[id];
    return last?.expiryDate === expiryDate && last.date >= date
      ? { document, date, state: 'delivered', deliveredOn: last.date }
      : { document, date, state: 'scheduled', deliveredOn: null };
  };
}
