import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { stage } from '../../theme/colors';
import type { Point, Size } from '../../types/geometry';
import { sum } from '../../utils/collections';
import { quadPath, UNCROPPED } from '../../utils/cropping';
import { CornerHandle } from './CornerHandle';
import { Magnifier } from './Magnifier';

interface Props {
  uri: string;
  size: Size;
  /** In fractions of the picture. */
  corners: Point[];
  onMove: (index: number, to: Point) => void;
}

function nameOf({ x, y }: Point, corners: Point[]): string {
  const middle = (axis: keyof Point) => sum(corners.map((corner) => corner[axis])) / corners.length;
  return `${y < middle('y') ? 'Top' : 'Bottom'} ${x < middle('x') ? 'left' : 'right'} corner`;
}

export function CropFrame({ uri, size, corners, onMove }: Props) {
  const [heldIndex, setHeldIndex] = useState<number>();
  const held = corners[heldIndex ?? -1];
  const kept = quadPath(corners, size);

  return (
    <>
      <Svg aria-hidden {...size} style={StyleSheet.absoluteFill}>
        <Path d={quadPath(UNCROPPED, size) + kept} fill={stage.dim} fillRule="evenodd" />
        <Path d={kept} fill="none" stroke={stage.text} strokeWidth={2} />
      </Svg>
      {corners.map((corner, index) => (
        <CornerHandle
          key={index}
          label={nameOf(corner, corners)}
          corner={corner}
          picture={size}
          onMove={(to) => onMove(index, to)}
          onHold={(isHeld) => setHeldIndex(isHeld ? index : undefined)}
        />
      ))}
      {held && <Magnifier uri={uri} picture={size} point={held} />}
    </>
  );
}
