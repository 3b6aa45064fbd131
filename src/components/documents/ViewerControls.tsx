import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_ZOOM } from '../../hooks/usePageScroll';
import { stage } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface Props {
  page: number;
  pageCount: number;
  zoom: number;
  onZoom: (zoom: number) => void;
  children?: ReactNode;
}

const ZOOM_STEP = 1.5;

export function ViewerControls({ page, pageCount, zoom, onZoom, children }: Props) {
  return (
    <View style={styles.controls}>
      {pageCount > 1 && (
        <AppText variant="captionStrong" style={styles.counter}>
          Page {page} of {pageCount}
        </AppText>
      )}
      <IconButton
        variant="stage"
        icon="remove"
        label="Zoom out"
        disabled={zoom <= 1}
        onPress={() => onZoom(zoom / ZOOM_STEP)}
      />
      <IconButton
        variant="stage"
        icon="add"
        label="Zoom in"
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(zoom * ZOOM_STEP)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'flex-end',
    marginHorizontal: spacing.lg + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: stage.background,
  },
  counter: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    color: stage.text,
    fontVariant: ['tabular-nums'],
  },
});
