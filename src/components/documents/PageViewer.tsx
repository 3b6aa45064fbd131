import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { darkColors } from '../../theme/colors';
import { radius } from '../../theme/radius';
import type { Size } from '../../types/geometry';
import { PageStack, type PageStackProps } from './PageStack';

interface Props extends PageStackProps {
  /** It fills its parent unless this gives it a height. */
  style?: StyleProp<ViewStyle>;
}

/** A document's pages on a dark ground, to scroll and zoom. */
export function PageViewer({ style, ...stack }: Props) {
  const [viewport, setViewport] = useState<Size>();

  return (
    <View
      role="group"
      aria-label="Pages"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers measures nothing in a browser.
        if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
      }}
      style={[styles.stage, style]}
    >
      {viewport && <PageStack {...stack} viewport={viewport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: darkColors.inset,
  },
});
