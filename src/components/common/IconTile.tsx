import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

const ICON_SHARE = 0.52;
const CORNER_SHARE = 0.28;

export function IconTile({ icon, tone = 'accent', size = 36, round = false }: Props) {
  const { tones } = useTheme();
  const borderRadius = round ? radius.full : Math.round(size * CORNER_SHARE);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size * ICON_SHARE)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
