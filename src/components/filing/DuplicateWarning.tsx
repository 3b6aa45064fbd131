import { StyleSheet, View } from 'react-native';

import { useRestoreInstead } from '../../hooks/useRestoreInstead';
import { spacing } from '../../theme/spacing';
import type { Draft } from '../../types/draft';
import type { Duplicate } from '../../types/filing';
import { Banner } from '../common/Banner';
import { DocumentCard } from '../documents/DocumentCard';

interface Props {
  draft: Draft;
  duplicate: Duplicate;
}

const LIKENESS: Record<Duplicate['sameBy'], string> = {
  file: 'The same file',
  pages: 'A document with the same pages',
  number: 'A document with the same number',
  details: 'A document with the same details',
};

export function DuplicateWarning({ draft, duplicate: { document, sameBy } }: Props) {
  const restoreInstead = useRestoreInstead(draft);
  const isBinned = document.status === 'binned';
  const where = isBinned ? 'is in the Recycle Bin' : 'is already filed';

  return (
    <View role="group" aria-label="Possible duplicate" style={styles.warning}>
      <Banner
        tone="warning"
        icon="copy-outline"
        title="Possible duplicate"
        message={`${LIKENESS[sameBy]} ${where}. You can still save this one.`}
        action={
          isBinned && document.editable
            ? { label: 'Restore it instead', onPress: () => restoreInstead(document.id) }
            : undefined
        }
      />
      <DocumentCard document={document} />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { gap: spacing.sm },
});
