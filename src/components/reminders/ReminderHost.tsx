import { useReminderNotices } from '../../hooks/useReminderNotices';

export function ReminderHost() {
  useReminderNotices();
  return null;
}
