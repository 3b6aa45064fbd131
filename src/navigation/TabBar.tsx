import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { useCaptureSheet } from '../hooks/useCaptureSheet';
import { useTheme } from '../hooks/useTheme';
import { radius } from '../theme/radius';
import { CAMERA_BUTTON_RISE, TAB_BAR_HEIGHT, spacing } from '../theme/spacing';
import { TABS, type Destination } from './destinations';

const CAMERA_SIZE = 52;
const MAX_LABEL_SCALE = 1.3;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors, shadows } = useTheme();
  const captureSheet = useCaptureSheet();
  const [home, library, search, settings] = TABS;

  const renderTab = ({ name, label, icon, activeIcon }: Destination) => {
    const active = state.routes[state.index]?.name === name;
    const color = active ? 'accent' : 'secondary';
    return (
      <Touchable
        aria-current={active && 'page'}
        accessibilityState={{ selected: active }}
        borderRadius={radius.md}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={active ? activeIcon : icon} size={22} color={color} />
        <AppText variant="tab" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {label}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.card,
          borderColor: colors.border,
          boxShadow: shadows.bar,
        },
      ]}
    >
      {renderTab(home)}
      {renderTab(library)}
      <Touchable
        springy
        aria-label="Add document"
        borderRadius={radius.xl}
        onPress={() => captureSheet.open()}
        style={[styles.tab, styles.raised]}
      >
        <View
          style={[styles.camera, { backgroundColor: colors.accent, boxShadow: shadows.button }]}
        >
          <Icon name="camera" size={26} rawColor={colors.onAccent} />
        </View>
        <AppText variant="tab" color="secondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          Add
        </AppText>
      </Touchable>
      {renderTab(search)}
      {renderTab(settings)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    height: TAB_BAR_HEIGHT,
    paddingBottom: spacing.sm + spacing.xxs,
  },
  raised: { height: TAB_BAR_HEIGHT + CAMERA_BUTTON_RISE, marginTop: -CAMERA_BUTTON_RISE },
  camera: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CAMERA_SIZE,
    height: CAMERA_SIZE,
    borderRadius: radius.full,
  },
});
