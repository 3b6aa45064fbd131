import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { brand } from '../../theme/colors';

interface Props {
  size?: number;
}

/** A page with a parent and a child on it. assets/logo.svg is the same drawing. */
export function Logo({ size = 40 }: Props) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={brand.ground} />
        <Path
          d="M31 17h24l17 17v38a7 7 0 0 1-7 7H31a7 7 0 0 1-7-7V24a7 7 0 0 1 7-7z"
          fill={brand.paper}
        />
        <Path d="M55 17l17 17H61a6 6 0 0 1-6-6z" fill={brand.fold} />
        <Circle cx={41.5} cy={46} r={6} fill={brand.ground} />
        <Path d="M31 68v-3a10.5 10.5 0 0 1 21 0v5H33a2 2 0 0 1-2-2z" fill={brand.ground} />
        <Circle cx={57.5} cy={53} r={4.5} fill={brand.child} />
        <Path d="M50 70v-3a7.5 7.5 0 0 1 15 0v1a2 2 0 0 1-2 2z" fill={brand.child} />
      </Svg>
    </View>
  );
}
