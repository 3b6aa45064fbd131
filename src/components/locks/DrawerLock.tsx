import { useLocks } from '../../hooks/useLocks';
import type { Person } from '../../types/library';
import { EmptyState } from '../common/EmptyState';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';

interface Props {
  person: Person;
}

export function DrawerLock({ person }: Props) {
  const { openDrawers, setPersonLock } = useLocks();

  if (person.concealed) {
    return (
      <EmptyState
        icon="lock-closed-outline"
        title="This drawer is locked"
        message="Its documents stay out of every list and search until you unlock it."
        action={{ label: 'Unlock', onPress: () => openDrawers(person) }}
      />
    );
  }
  return (
    <RowGroup>
      <SwitchRow
        icon="lock-closed-outline"
        title="Lock this drawer"
        caption="On this device only"
        value={person.locked}
        onValueChange={(isOn) => setPersonLock(person, isOn)}
      />
    </RowGroup>
  );
}
