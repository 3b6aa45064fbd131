import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { stage } from '../../theme/colors';
import type { Quad, Size } from '../../types/geometry';
import { quadPath } from '../../utils/cropping';

interface Props {
  label: string;
  quad: Quad;
  picture: Size;
}

/** A page's found edges, over a picture that is fitted whole into the same parent. */
export function Outline({ label, quad, picture }: Props) {
  return (
    <Svg
      role="img"
      aria-label={label}
      width="100%"
      height="100%"
      viewBox={`0 0 ${picture.width} ${picture.height}`}
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={quadPath(quad, picture)}
        fill={stage.handle}
        fillOpacity={0.18}
        stroke={stage.handle}
        strokeWidth={3}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}
