import { EmptyState } from '../components/common/EmptyState';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { NewItemButton } from '../components/common/NewItemButton';
import { Screen } from '../components/common/Screen';
import { describeDrawer } from '../components/people/describeDrawer';
import { PersonAvatar } from '../components/people/PersonAvatar';
import { PersonMenu } from '../components/people/PersonMenu';
import { useDocumentCounts } from '../hooks/useDocumentCounts';
import { useLibrary } from '../hooks/useLibrary';
import { usePersonActions } from '../hooks/usePersonActions';
import type { ScreenProps } from '../types/navigation';

const HOW_DRAWERS_START = 'When a document names someone new, Paperkin offers to add them.';

export function PeopleScreen({ navigation }: ScreenProps<'People'>) {
  const { people } = useLibrary();
  const countIn = useDocumentCounts('personId');
  const { add } = usePersonActions();

  if (people.length === 0) {
    return (
      <Screen title="People">
        <EmptyState
          icon="people-outline"
          title="No drawers yet"
          message={`Everyone in the family gets a drawer. ${HOW_DRAWERS_START}`}
          action={{ label: 'Add person', icon: 'add', onPress: add }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="People"
      caption="One drawer each"
      actions={<NewItemButton label="Add person" onPress={add} />}
    >
      <RowGroup footnote={HOW_DRAWERS_START}>
        {people.map((person) => (
          <ListRow
            key={person.id}
            title={person.displayName}
            caption={describeDrawer(person, countIn(person.id))}
            leading={<PersonAvatar person={person} />}
            onPress={() => navigation.navigate('Person', { personId: person.id })}
            trailing={<PersonMenu person={person} />}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
