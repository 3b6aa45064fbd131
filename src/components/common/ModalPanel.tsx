import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { useTheme as usePaperTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCovered } from '../../hooks/useIsCovered';
import { useJustAppeared } from '../../hooks/useJustAppeared';
import { useTheme } from '../../hooks/useTheme';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { Backdrop } from './Backdrop';
import { ModalLayer } from './ModalLayer';

interface Props {
  label: string;
  /** Rises from the bottom edge, in place of floating in the centre. */
  docked?: boolean;
  maxWidth: number;
  onClose: () => void;
  /** A dialog leaves this out, so that a stray tap loses nothing that was typed. */
  onPressOutside?: () => void;
  children: ReactNode;
}

const ENTRANCE_MS = 180;

/** The scrim and the raised card that Sheet and Dialog share. */
export function ModalPanel({
  label,
  docked = false,
  maxWidth,
  onClose,
  onPressOutside,
  children,
}: Props) {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const isUnseen = useJustAppeared(label);
  // Paper sets the scale to 0 when the system asks for reduced motion.
  const duration = ENTRANCE_MS * usePaperTheme().animation.scale;
  const [rise] = useState(() => new Animated.Value(docked ? spacing.xxxl : spacing.md));

  useEffect(() => {
    Animated.timing(rise, {
      toValue: 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [rise, duration]);

  if (isCovered) return null;
  return (
    <ModalLayer label={label} onClose={onClose}>
      <View
        style={[
          docked ? styles.dock : styles.centre,
          { paddingTop: insets.top + spacing.lg, backgroundColor: colors.scrim },
        ]}
      >
        <Backdrop onPress={isUnseen ? undefined : onPressOutside} />
        <Animated.View
          style={[
            styles.panel,
            docked ? [styles.docked, { paddingBottom: insets.bottom }] : styles.floating,
            {
              maxWidth,
              backgroundColor: colors.card,
              borderColor: colors.border,
              boxShadow: shadows.dialog,
              transform: [{ translateY: rise }],
            },
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  panel: { width: '100%', maxHeight: '90%' },
  docked: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  floating: { borderWidth: 1, borderRadius: radius.lg },
});
