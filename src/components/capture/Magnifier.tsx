import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { stage } from '../../theme/colors';
import { radius } from '../../theme/radius';
import type { Point, Size } from '../../types/geometry';
import { Icon } from '../common/Icon';

interface Props {
  uri: string;
  picture: Size;
  /** In fractions of the picture. */
  point: Point;
}

const SIZE = 112;
const ZOOM = 2.5;

/** Shows what a finger covers, on the side of the picture away from it. */
export function Magnifier({ uri, picture, point }: Props) {
  const width = picture.width * ZOOM;
  const height = picture.height * ZOOM;
  const enlarged = {
    width,
    height,
    left: SIZE / 2 - point.x * width,
    top: SIZE / 2 - point.y * height,
  };

  return (
    <View
      role="img"
      aria-label="Magnifier"
      style={[styles.glass, point.x < 0.5 ? styles.right : styles.left]}
    >
      <Image
        source={{ uri }}
        accessibilityLabel=""
        cachePolicy="none"
        style={[styles.enlarged, enlarged]}
      />
      <View style={styles.rim}>
        <Icon name="add" size={32} rawColor={stage.handle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glass: {
    position: 'absolute',
    top: 0,
    width: SIZE,
    height: SIZE,
    borderRadius: radius.full,
    overflow: 'hidden',
    backgroundColor: stage.background,
    pointerEvents: 'none',
  },
  left: { left: 0 },
  right: { right: 0 },
  enlarged: { position: 'absolute' },
  rim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: stage.text,
  },
});
