import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { needsPassword, type Paged } from '../../utils/documents';
import { Icon } from '../common/Icon';
import { MediaImage } from './MediaImage';

interface Props {
  /** A saved document or a draft. */
  document: Paged;
  size?: number;
}

const ICON_SHARE = 0.42;

export function DocumentThumbnail({ document, size = 56 }: Props) {
  const { colors } = useTheme();
  const mediaId = document.pages[0]?.rendering?.thumbnailId;
  const renderIcon = () => (
    <Icon
      name={document.files.some(needsPassword) ? 'key-outline' : 'document-text-outline'}
      size={Math.round(size * ICON_SHARE)}
      color="secondary"
    />
  );

  return (
    <View
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: colors.inset, borderColor: colors.border },
      ]}
    >
      {mediaId ? (
        <MediaImage
          mediaId={mediaId}
          contentFit="cover"
          contentPosition="top"
          renderMissing={renderIcon}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        renderIcon()
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
});
