import { useNavigation } from '@react-navigation/native';

import { useFeedback } from '../../hooks/useFeedback';
import { useSyncActions } from '../../hooks/useSync';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** The three ways into sync, for a device that is in no library. */
export function SyncChoices() {
  const navigation = useNavigation();
  const { start } = useSyncActions();
  const { attempt } = useFeedback();

  return (
    <>
      <RowGroup label="Turn on sync">
        <ListRow
          icon="cloud-upload"
          tone="indigo"
          title="Start syncing"
          caption="Makes a new library from the papers on this device"
          onPress={() => attempt(start)}
        />
        <ListRow
          icon="enter"
          tone="sky"
          title="Join with a code"
          caption="From your other device, or from someone in your family"
          onPress={() => navigation.navigate('Join', { mode: 'join' })}
        />
        <ListRow
          icon="key"
          tone="amber"
          title="Recover my library"
          caption="With your recovery code, after losing a phone"
          onPress={() => navigation.navigate('Join', { mode: 'recover' })}
        />
      </RowGroup>
      <RowGroup label="How it works">
        <ListRow
          icon="shield-checkmark"
          tone="green"
          title="We cannot read your papers"
          caption="Everything is encrypted on this device, with a key that we never have."
        />
        <ListRow
          icon="people"
          tone="violet"
          title="Family can view and add"
          caption="Only the person who added a document can change or delete it."
        />
        <ListRow
          icon="person-circle"
          tone="cyan"
          title="No account"
          caption="There is no password, phone number or email address. A code lets a device in."
        />
      </RowGroup>
    </>
  );
}
