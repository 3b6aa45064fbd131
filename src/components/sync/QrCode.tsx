import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { stage } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { qrPath } from '../../utils/qrPath';

interface Props {
  text: string;
}

const SIZE = 184;

/** Black on white in both themes, which every camera reads. */
export function QrCode({ text }: Props) {
  const { path, side } = useMemo(() => qrPath(text), [text]);
  return (
    <View
      accessible
      role="img"
      aria-label="The same code as a QR code"
      style={[styles.frame, { backgroundColor: stage.paper }]}
    >
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${side} ${side}`}>
        <Path d={path} fill={stage.background} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.md },
});
