import { useState } from 'react';

import { useLibrary } from '../../hooks/useLibrary';
import { usePersonActions } from '../../hooks/usePersonActions';
import type { Person } from '../../types/library';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';
import { PickerSheet } from '../common/PickerSheet';
import { PersonAvatar } from './PersonAvatar';

interface Props {
  person: Person;
  onRemoved?: () => void;
}

/** The button that renames, merges or removes a person. A shut drawer has none. */
export function PersonMenu({ person, onRemoved }: Props) {
  const { rename, merge, remove } = usePersonActions();
  const others = useLibrary().people.filter(({ id, concealed }) => id !== person.id && !concealed);
  const [sheet, setSheet] = useState<'actions' | 'merge' | null>(null);
  const handleClose = () => setSheet(null);

  if (person.concealed) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${person.displayName}`}
        color="secondary"
        onPress={() => setSheet('actions')}
      />
      <ActionSheet
        visible={sheet === 'actions'}
        onClose={handleClose}
        title={person.displayName}
        leading={<PersonAvatar person={person} />}
        actions={[
          { icon: 'pencil-outline', label: 'Rename', onPress: () => rename(person) },
          {
            icon: 'git-merge-outline',
            label: 'Merge into another drawer',
            hint: 'For one person filed under two names',
            disabled: others.length === 0,
            onPress: () => setSheet('merge'),
          },
          {
            icon: 'person-remove-outline',
            label: 'Remove',
            hint: person.locked ? 'Turn off the lock on this drawer first' : 'Their documents stay',
            destructive: true,
            disabled: person.locked,
            onPress: () => remove(person, onRemoved),
          },
        ]}
      />
      <PickerSheet
        visible={sheet === 'merge'}
        onClose={handleClose}
        title={`Merge ${person.displayName} into`}
        options={others.map((other) => ({
          value: other,
          label: other.displayName,
          leading: <PersonAvatar person={other} />,
        }))}
        onChange={(into) => merge(person, into)}
      />
    </>
  );
}
