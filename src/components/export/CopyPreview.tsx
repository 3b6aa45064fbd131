import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { darkColors, stage } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { FinishedCopy } from '../../types/export';
import { countOf } from '../../utils/format';
import { AppText } from '../common/AppText';
import { ZipContents } from './ZipContents';

interface Props {
  preview: FinishedCopy['preview'];
}

/** Of the window, so that a whole page shows between the header and the footer. */
const PAGE_HEIGHT_SHARE = 0.74;

export function CopyPreview({ preview }: Props) {
  const maxHeight = useLayout().height * PAGE_HEIGHT_SHARE;
  if ('paths' in preview) return <ZipContents paths={preview.paths} />;

  const unseen = preview.pageCount - preview.pages.length;
  return (
    <View role="group" aria-label="Preview" style={styles.stage}>
      {preview.pages.map(({ uri, width, height }, index) => (
        <Image
          key={index}
          source={{ uri }}
          accessibilityLabel={`Page ${index + 1} of the copy`}
          accessible
          cachePolicy="none"
          style={[
            styles.page,
            { aspectRatio: width / height, maxWidth: (maxHeight * width) / height },
          ]}
        />
      ))}
      {unseen > 0 && <AppText style={styles.remark}>and {countOf(unseen, 'more page')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: darkColors.inset,
  },
  page: { width: '100%', backgroundColor: stage.paper },
  remark: { color: stage.textSecondary },
});
