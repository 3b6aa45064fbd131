import type { FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { LongList } from '../common/LongList';

const keyOf = ({ id }: LibraryDocument) => id;

const Gap = () => <View style={styles.gap} />;

// A new order, or a new document, should show from the top and not hold an old row in place.
const FREE_SCROLL = { disabled: true };

/** Any number of documents. Rows are recycled, so a row keeps no state of its own. */
export function DocumentList(props: FlashListProps<LibraryDocument>) {
  return (
    <LongList
      keyExtractor={keyOf}
      ItemSeparatorComponent={Gap}
      maintainVisibleContentPosition={FREE_SCROLL}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  gap: { height: spacing.sm },
});
