import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { stage } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { MIN_TARGET } from '../../theme/spacing';
import { inkOf, type Ink } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: Ink;
  /** `stage` is for the always-dark camera, crop and viewer grounds. */
  variant?: 'plain' | 'tinted' | 'stage';
  selected?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  variant = 'plain',
  selected,
  disabled,
}: Props) {
  const theme = useTheme();
  const { ink, tint } = {
    plain: { ink: inkOf(theme, color), tint: undefined },
    tinted: theme.tones[color === 'secondary' ? 'neutral' : (color ?? 'accent')],
    stage: { ink: stage.text, tint: stage.control },
    selected: { ink: theme.colors.onAccent, tint: theme.colors.accent },
  }[selected ? 'selected' : variant];

  // react-native-web has no prop for the browser's own tooltip.
  const addTooltip = (node: unknown) => {
    if (Platform.OS === 'web' && node instanceof HTMLElement) node.title = label;
  };

  return (
    <Touchable
      ref={addTooltip}
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      borderRadius={radius.full}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: tint }]}
    >
      <Icon name={icon} size={22} rawColor={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
});
