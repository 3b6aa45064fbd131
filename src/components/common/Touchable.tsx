import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../hooks/useTheme';

interface Props extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress?: () => void;
  borderRadius?: number;
  /** Shrinks a little while pressed, as buttons do. */
  springy?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children?: ReactNode;
}

interface Interaction {
  pressed: boolean;
  hovered?: boolean;
}

const TOGGLE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: one way to show hover, press, focus and being disabled. */
export function Touchable({
  role = 'button',
  onPress,
  borderRadius,
  springy = false,
  disabled,
  style,
  children,
  ...rest
}: Props) {
  const { colors } = useTheme();

  // react-native-web answers the space bar on buttons only.
  const handleKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
  };
  const keyboard: object =
    Platform.OS === 'web' && TOGGLE_ROLES.includes(role) ? { onKeyDown: handleKeyDown } : {};

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        { borderRadius, outlineColor: colors.accent },
        springy ? styles.ringOutside : styles.ringInside,
        style,
        pressed && springy && styles.shrunk,
        disabled && styles.disabled,
      ]}
      {...keyboard}
      {...rest}
    >
      {({ pressed, hovered }: Interaction) => (
        <>
          {children}
          {(pressed || hovered) && (
            <View
              style={[
                StyleSheet.absoluteFill,
                pressed ? styles.pressed : styles.hovered,
                { borderRadius, backgroundColor: colors.text },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ringInside: { outlineOffset: -2 },
  ringOutside: { outlineOffset: 2 },
  shrunk: { transform: [{ scale: 0.96 }] },
  disabled: { opacity: 0.45 },
  hovered: { opacity: 0.04, pointerEvents: 'none' },
  pressed: { opacity: 0.1, pointerEvents: 'none' },
});
