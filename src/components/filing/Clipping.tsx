import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { stage } from '../../theme/colors';
import { radius } from '../../theme/radius';
import type { Box } from '../../types/geometry';
import type { Rendering } from '../../types/records';
import { MediaImage } from '../documents/MediaImage';

interface Props {
  rendering: Rendering;
  /** In fractions of the page. */
  box: Box;
  label: string;
}

const HEIGHT = 72;
// How much of the strip the marked words may fill, leaving room for the label beside them.
const WIDTH_SHARE = 0.85;
const HEIGHT_SHARE = 0.3;

/** A strip of a page, enlarged around one marked place. */
export function Clipping({ rendering, box, label }: Props) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const fitted = Math.min(
    (width * WIDTH_SHARE) / (box.width * rendering.width),
    (HEIGHT * HEIGHT_SHARE) / (box.height * rendering.height),
  );
  const scale = Math.max(fitted || 0, width / rendering.width);
  const page = { width: rendering.width * scale, height: rendering.height * scale };
  const mark = { width: box.width * page.width, height: box.height * page.height };
  const left = (width - mark.width) / 2;
  const top = (HEIGHT - mark.height) / 2;

  return (
    <View
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.strip, { borderColor: colors.border }]}
    >
      <MediaImage
        mediaId={rendering.imageId}
        style={[
          styles.placed,
          page,
          { left: left - box.x * page.width, top: top - box.y * page.height },
        ]}
      />
      <View style={[styles.placed, styles.mark, mark, { left, top }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    height: HEIGHT,
    borderWidth: 1,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: stage.paper,
  },
  placed: { position: 'absolute' },
  mark: { borderRadius: radius.xs, backgroundColor: stage.highlight },
});
