import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { needsPassword, type Paged } from '../../utils/documents';
import { Icon } from '../common/Icon';
import { folderLook } from './folderLook';
import { MediaImage } from './MediaImage';

interface Props {
  /** A saved document or a draft. */
  document: Paged & { folderId?: string };
  size?: number;
}

const ICON_SHARE = 0.42;

export function DocumentThumbnail({ document, size = 56 }: Props) {
  const { colors, tones } = useTheme();
  const tone = document.folderId ? folderLook(document.folderId).tone : 'neutral';
  const mediaId = document.pages[0]?.rendering?.thumbnailId;
  const renderIcon = () => (
    <Icon
      name={document.files.some(needsPassword) ? 'key-outline' : 'document-text-outline'}
      size={Math.round(size * ICON_SHARE)}
      color={tone}
    />
  );

  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      {mediaId ? (
        <MediaImage
          mediaId={mediaId}
          contentFit="cover"
          contentPosition="top"
          renderMissing={renderIcon}
          style={[styles.page, { borderColor: colors.borderStrong }]}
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
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  // The head of the page, standing out of a sleeve in its folder's colour.
  page: {
    position: 'absolute',
    top: '14%',
    left: '14%',
    width: '72%',
    height: '96%',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.xs,
  },
});
