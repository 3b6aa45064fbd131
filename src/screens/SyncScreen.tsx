import { Banner } from '../components/common/Banner';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { TwoPane } from '../components/common/TwoPane';
import { ConflictRows } from '../components/sync/ConflictRows';
import { DeviceRows } from '../components/sync/DeviceRows';
import { FamilyRows } from '../components/sync/FamilyRows';
import { LeavingRows } from '../components/sync/LeavingRows';
import { LeftBehindCard } from '../components/sync/LeftBehindCard';
import { SharingRows } from '../components/sync/SharingRows';
import { StatusCard } from '../components/sync/StatusCard';
import { SyncChoices } from '../components/sync/SyncChoices';
import { TaskNotice } from '../components/sync/TaskNotice';
import { useFamilyChanges } from '../hooks/useFamilyChanges';
import { useFamily, useSyncStatus } from '../hooks/useSync';
import type { ScreenProps } from '../types/navigation';

const TITLE = 'Sync and family';

export function SyncScreen({ navigation }: ScreenProps<'Sync'>) {
  const { phase } = useSyncStatus();
  const family = useFamily();
  const changes = useFamilyChanges();
  const { task } = changes;

  if (phase === 'unavailable') {
    return (
      <Screen title={TITLE}>
        <LeftBehindCard />
        <EmptyState
          icon="cloud-offline-outline"
          title="Sync is not set up"
          message="This copy of Paperkin has no sync service. Everything else works, and a backup keeps your papers safe."
          action={{ label: 'Set up a backup', onPress: () => navigation.navigate('Backup') }}
        />
      </Screen>
    );
  }

  if (phase === 'off' || phase === 'shut-out') {
    return (
      <Screen title={TITLE}>
        {phase === 'shut-out' && (
          <Banner
            tone="warning"
            title="This device is no longer in the library"
            message="It was removed or lost its sign-in, or the cloud copy was deleted. Every paper on it is safe. To come back, join or recover with a code."
            action={{ label: 'Stay without sync', onPress: changes.stayOut }}
          />
        )}
        <TaskNotice task={task} label="Turning sync off" />
        <LeftBehindCard />
        <SyncChoices />
      </Screen>
    );
  }

  const shown = phase === 'paused' ? null : family;
  return (
    <Screen
      title={TITLE}
      width="wide"
      footer={
        (task.busy || task.error !== null) && (
          <TaskNotice task={task} label="Updating the library" />
        )
      }
    >
      <TwoPane
        primary={
          <>
            <StatusCard />
            <LeftBehindCard />
            <ConflictRows />
            {shown && <SharingRows family={shown} />}
          </>
        }
        secondary={
          <>
            {shown && <FamilyRows family={shown} changes={changes} />}
            {shown && <DeviceRows family={shown} changes={changes} />}
            <LeavingRows isKeeper={family?.isKeeper} changes={changes} />
          </>
        }
      />
    </Screen>
  );
}
