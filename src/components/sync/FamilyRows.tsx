import type { FamilyChanges } from '../../hooks/useFamilyChanges';
import { useFeedback } from '../../hooks/useFeedback';
import { type FamilyView, useSyncActions } from '../../hooks/useSync';
import { countOf } from '../../utils/format';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { memberName, NAME_PROMPT } from './syncWords';

interface Props {
  family: FamilyView;
  changes: FamilyChanges;
}

export function FamilyRows({ family: { members, devices, me, isKeeper }, changes }: Props) {
  const { setName } = useSyncActions();
  const { attempt, promptText } = useFeedback();

  const handleRename = () =>
    attempt(async () => {
      const name = await promptText({ ...NAME_PROMPT, initial: me.name ?? '' });
      if (name) await setName(name);
    });

  function renderMember(member: FamilyView['me']) {
    const { id, name, role } = member;
    const isMe = id === me.id;
    const title = isMe ? (name ? `${name} (you)` : 'You') : memberName(member);
    const deviceCount = devices.filter(({ memberId }) => memberId === id).length;
    const rename = (
      <IconButton icon="create-outline" label="Change your name" onPress={handleRename} />
    );
    const remove = (
      <IconButton
        icon="person-remove-outline"
        label={`Remove ${title}`}
        color="danger"
        onPress={() => changes.removeMember(id, title)}
      />
    );
    return (
      <ListRow
        key={id}
        leading={name ? <Avatar name={name} id={id} size={36} /> : <IconTile round icon="person" />}
        title={title}
        caption={`${role === 'keeper' ? 'Keeper' : 'Member'} · ${countOf(deviceCount, 'device')}`}
        trailing={isMe ? rename : isKeeper && remove}
      />
    );
  }

  return <RowGroup label="Family">{members.map(renderMember)}</RowGroup>;
}
