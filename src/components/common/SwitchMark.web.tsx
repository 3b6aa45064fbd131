import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { SwitchMarkProps } from './SwitchMark';

const THUMB = 20;

/** Drawn here, because the web's Switch holds an input that would nest inside the row's control. */
export function SwitchMark({ on }: SwitchMarkProps) {
  const { colors } = useTheme();
  const track = on
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.inset, borderColor: colors.borderStrong };

  return (
    <View style={[styles.track, on && styles.on, track]}>
      <View
        style={[styles.thumb, { backgroundColor: on ? colors.onAccent : colors.textSecondary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: spacing.xxs, borderWidth: 1, borderRadius: radius.full },
  on: { alignItems: 'flex-end' },
  thumb: { width: THUMB, height: THUMB, borderRadius: radius.full },
});
