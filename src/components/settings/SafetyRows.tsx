import { useSettings } from '../../hooks/useSettings';
import { dateOf, formatDate } from '../../utils/calendar';
import { RowGroup } from '../common/RowGroup';
import { LinkRow } from './LinkRow';
import { LIBRARY_CHECK_LINK, RESTORE_LINK } from './repairLinks';

const onOrOff = (on: boolean) => (on ? 'On' : 'Off');

export function SafetyRows() {
  const { appLock, lockedPersonIds, syncEnabled, lastBackupAt } = useSettings();

  return (
    <RowGroup label="Keeping it safe">
      <LinkRow
        to="Locks"
        title="Locks"
        caption="For the whole app, or one person’s drawer"
        value={onOrOff(appLock || lockedPersonIds.length > 0)}
        icon="lock-closed"
        tone="violet"
      />
      <LinkRow
        to="Sync"
        title="Sync and family sharing"
        caption="Encrypted, across your devices"
        value={onOrOff(syncEnabled)}
        icon="cloud"
        tone="sky"
      />
      <LinkRow
        to="Backup"
        title="Backup"
        caption={
          lastBackupAt === null
            ? 'None made yet'
            : `Last made on ${formatDate(dateOf(lastBackupAt))}`
        }
        icon="save"
        tone="green"
      />
      <LinkRow {...RESTORE_LINK} />
      <LinkRow {...LIBRARY_CHECK_LINK} />
    </RowGroup>
  );
}
