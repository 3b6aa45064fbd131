import type { FamilyChanges } from '../../hooks/useFamilyChanges';
import type { FamilyView } from '../../hooks/useSync';
import { formatMoment } from '../../utils/calendar';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

interface Props {
  family: FamilyView;
  changes: FamilyChanges;
}

/** The keeper sees every device and open invite. Other members see their own. */
export function DeviceRows({ family, changes }: Props) {
  const { members, devices, invites, me, deviceId, isKeeper } = family;
  const isManaged = ({ memberId }: { memberId: string }) => isKeeper || memberId === me.id;

  function renderDevice({ id, memberId, name, joinedAt }: FamilyView['devices'][number]) {
    const holder = memberId === me.id ? null : members.find((each) => each.id === memberId)?.name;
    const title = (holder ? `${holder}’s ` : '') + (name ?? 'New device');
    const remove = (
      <IconButton
        icon="close-circle-outline"
        label={`Remove ${title}`}
        color="danger"
        onPress={() => changes.removeDevice(id, title)}
      />
    );
    return (
      <ListRow
        key={id}
        icon="phone-portrait"
        tone={id === deviceId ? 'green' : 'neutral'}
        title={title}
        caption={
          id === deviceId ? 'The one that you are using' : `Added: ${formatMoment(joinedAt)}`
        }
        trailing={id !== deviceId && remove}
      />
    );
  }

  function renderInvite({ id, kind, expiresAt }: FamilyView['invites'][number]) {
    if (expiresAt === null) return null;
    const title = kind === 'family' ? 'Invite for a family member' : 'Invite for a device';
    return (
      <ListRow
        key={id}
        icon="hourglass"
        tone="amber"
        title={title}
        caption={`Not used yet. Expires: ${formatMoment(expiresAt)}`}
        trailing={
          <IconButton
            icon="close-circle-outline"
            label={`Cancel ${title.toLowerCase()}`}
            color="danger"
            onPress={() => changes.cancelInvite(id)}
          />
        }
      />
    );
  }

  return (
    <RowGroup label="Devices">
      {devices.filter(isManaged).map(renderDevice)}
      {invites.filter(isManaged).map(renderInvite)}
    </RowGroup>
  );
}
