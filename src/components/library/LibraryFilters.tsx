import { ScrollView, StyleSheet } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useLibrary } from '../../hooks/useLibrary';
import { formatPlate } from '../../reading/plates';
import { spacing } from '../../theme/spacing';
import type { LibraryFilter } from '../../utils/documentLists';
import { Chip } from '../common/Chip';
import { folderLook } from '../documents/folderLook';
import { PersonAvatar } from '../people/PersonAvatar';
import { FilterChip } from './FilterChip';

interface Props {
  filter: LibraryFilter;
  onChange: (changes: LibraryFilter) => void;
}

export function LibraryFilters({ filter, onChange }: Props) {
  const { gutter } = useLayout();
  const { people, folders, vehicles } = useLibrary();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -gutter }}
      contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
    >
      <FilterChip
        label="Person"
        anyLabel="Everyone"
        options={people.map((person) => ({
          value: person.id,
          label: person.displayName,
          leading: <PersonAvatar person={person} />,
        }))}
        value={filter.personId}
        onChange={(personId) => onChange({ personId })}
      />
      <FilterChip
        label="Folder"
        anyLabel="All folders"
        options={folders.map(({ id, name }) => ({ value: id, label: name, ...folderLook(id) }))}
        value={filter.folderId}
        onChange={(folderId) => onChange({ folderId })}
      />
      <FilterChip
        label="Vehicle"
        anyLabel="Any or none"
        options={vehicles.map(({ id, label, registrationNo }) => ({
          value: id,
          label: label || formatPlate(registrationNo),
          caption: label && formatPlate(registrationNo),
          icon: 'car',
          tone: 'cyan',
        }))}
        value={filter.vehicleId}
        onChange={(vehicleId) => onChange({ vehicleId })}
      />
      <Chip
        role="checkbox"
        label="Old policies"
        selected={filter.shelf === 'old'}
        onPress={() => onChange({ shelf: filter.shelf ? undefined : 'old' })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.xs + spacing.xxs },
});
