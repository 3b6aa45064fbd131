import { useFeedback } from '../../hooks/useFeedback';
import { useFamily, useSyncActions, useSyncStatus } from '../../hooks/useSync';
import { useTask } from '../../hooks/useTask';
import type { SyncStatus } from '../../types/sync';
import { formatBytes } from '../../utils/format';
import { formatMoment } from '../../utils/calendar';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { describeBacklog, PHASE_LOOKS } from './syncWords';

function captionOf(status: SyncStatus): string {
  if (status.phase === 'paused') return 'Your changes wait until it is on again';
  const { checkedAt } = status;
  const checked = checkedAt ? formatMoment(checkedAt) : 'Not reached yet';
  return describeBacklog(status) || checked;
}

export function StatusCard() {
  const status = useSyncStatus();
  const family = useFamily();
  const { syncNow, setEnabled } = useSyncActions();
  const { attempt } = useFeedback();
  const task = useTask();
  const isOn = status.phase !== 'paused';
  const problem = task.error ?? status.problem;

  const syncButton = (
    <Button
      label="Sync now"
      variant="grey"
      size="small"
      busy={task.busy}
      onPress={() => task.run(syncNow)}
    />
  );

  return (
    <>
      <RowGroup label="This device">
        <ListRow
          {...PHASE_LOOKS[status.phase]}
          caption={captionOf(status)}
          trailing={isOn && syncButton}
        />
        <SwitchRow
          icon="cloud"
          tone="sky"
          title="Sync on this device"
          caption={
            family
              ? `${formatBytes(family.usedBytes)} of ${formatBytes(family.allowanceBytes)} used in the cloud`
              : undefined
          }
          value={isOn}
          onValueChange={(enabled) => attempt(() => setEnabled(enabled))}
        />
      </RowGroup>
      {problem !== null && <Banner tone="warning" message={problem} />}
    </>
  );
}
