import { useNavigation } from '@react-navigation/native';

import { useLibrary } from '../../hooks/useLibrary';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { awaitsChoice } from './syncWords';

export function ConflictRows() {
  const navigation = useNavigation();
  const copies = useLibrary().documents.filter(awaitsChoice);
  if (copies.length === 0) return null;

  return (
    <RowGroup label="Changed on two devices">
      {copies.map(({ id, displayName }) => (
        <ListRow
          key={id}
          icon="git-compare"
          tone="amber"
          title={displayName}
          caption="Compare, and choose which to keep"
          onPress={() => navigation.navigate('Conflict', { documentId: id })}
        />
      ))}
    </RowGroup>
  );
}
