import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLibrary } from '../../hooks/useLibrary';
import { KINDS } from '../../reading/catalogue';
import { spacing } from '../../theme/spacing';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { FormScroll } from '../common/FormScroll';

interface Props {
  onSearch: (query: string) => void;
}

/** The papers whose numbers are asked for at a desk or on a form. */
const OFTEN_ASKED = KINDS.filter(({ paperSize, isPolicy }) => isPolicy || paperSize !== 'sheet');

export function SearchStart({ onSearch }: Props) {
  const { documents } = useLibrary();
  const filed = useMemo(() => {
    const kinds = new Set(documents.map(({ kind, status }) => status === 'active' && kind));
    return OFTEN_ASKED.filter(({ id }) => kinds.has(id));
  }, [documents]);

  return (
    <FormScroll padded={false}>
      <View style={styles.kinds}>
        {filed.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            accessibilityLabel={`Find ${label}`}
            onPress={() => onSearch(label)}
          />
        ))}
      </View>
      <EmptyState
        icon="search-outline"
        title="Find any printed word"
        message="Try a name, a number plate or a word from the small print. Type “Aadhaar” or “PAN” to copy a number."
      />
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingTop: spacing.xs },
});
