import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { stage } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { Box } from '../../types/geometry';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MediaImage } from './MediaImage';

interface Props {
  frame: Box;
  number: number;
  /** None while the page is still being drawn. */
  imageId: string | undefined;
  /** In fractions of the page. */
  marks: Box[];
}

const renderMissing = (reason: string) => (
  <View style={styles.notice}>
    <Icon name="cloud-download-outline" size={32} rawColor={stage.textSecondary} />
    <AppText align="center" style={styles.reason}>
      {reason} With sync on, it appears here when it arrives.
    </AppText>
  </View>
);

export function PageSheet({ frame: { x, y, width, height }, number, imageId, marks }: Props) {
  return (
    <View style={[styles.sheet, { left: x, top: y, width, height }]}>
      {imageId ? (
        <MediaImage
          mediaId={imageId}
          label={`Page ${number}`}
          contentFit="fill"
          renderMissing={renderMissing}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={styles.notice}>
          <ActivityIndicator aria-label={`Drawing page ${number}`} color={stage.accent} />
        </View>
      )}
      {marks.map((mark, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            {
              left: mark.x * width - spacing.xxs,
              top: mark.y * height - spacing.xxs,
              width: mark.width * width + spacing.xs,
              height: mark.height * height + spacing.xs,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    borderRadius: radius.xs,
    overflow: 'hidden',
    backgroundColor: stage.control,
  },
  notice: { alignItems: 'center', gap: spacing.md, padding: spacing.xxxl },
  reason: { color: stage.textSecondary },
  mark: { position: 'absolute', borderRadius: radius.xs, backgroundColor: stage.highlight },
});
