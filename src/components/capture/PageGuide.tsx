import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { stage } from '../../theme/colors';

const CORNER_BRACKETS = 'M9 20V10H19 M81 10H91V20 M91 116V126H81 M19 126H9V116';

export function PageGuide() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 136"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={CORNER_BRACKETS}
        fill="none"
        stroke={stage.accent}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
