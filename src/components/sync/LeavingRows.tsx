import { useNavigation } from '@react-navigation/native';

import type { FamilyChanges } from '../../hooks/useFamilyChanges';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

interface Props {
  /** Unknown until the first sync. */
  isKeeper: boolean | undefined;
  changes: FamilyChanges;
}

export function LeavingRows({ isKeeper, changes }: Props) {
  const navigation = useNavigation();
  return (
    <RowGroup label="Library" footnote="The papers on this device always stay.">
      <ListRow
        icon="enter"
        tone="sky"
        title="Join another library"
        caption="With an invite or a recovery code"
        onPress={() => navigation.navigate('Join')}
      />
      {isKeeper === false && (
        <ListRow destructive icon="exit" title="Leave this library" onPress={changes.leave} />
      )}
      {isKeeper && (
        <ListRow
          destructive
          icon="trash"
          title="Delete the cloud copy"
          onPress={changes.deleteCloudCopy}
        />
      )}
    </RowGroup>
  );
}
