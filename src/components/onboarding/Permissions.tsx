import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { RowGroup } from '../common/RowGroup';
import { PermissionRow } from './PermissionRow';

export function Permissions() {
  const camera = useCameraAccess();
  const notifications = useNotificationPermission();

  return (
    <RowGroup label="Allow now, or skip">
      <PermissionRow
        icon="camera"
        tone="sky"
        title="Camera"
        caption="To scan papers and cards"
        status={camera.status ?? 'undetermined'}
        onRequest={camera.request}
      />
      <PermissionRow
        icon="notifications"
        tone="amber"
        title="Notifications"
        caption="To remind you before something expires"
        status={notifications.status}
        onRequest={notifications.request}
      />
    </RowGroup>
  );
}
