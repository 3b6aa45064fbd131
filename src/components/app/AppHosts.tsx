import { useProblemNotices } from '../../hooks/useProblemNotices';
import { IntakeHost } from '../intake/IntakeHost';
import { ReminderHost } from '../reminders/ReminderHost';
import { UpdateHost } from './UpdateHost';

/** What can turn up on any screen: an arriving file, a tapped reminder, an update, a failure. */
export function AppHosts() {
  useProblemNotices();
  return (
    <>
      <IntakeHost />
      <ReminderHost />
      <UpdateHost />
    </>
  );
}
