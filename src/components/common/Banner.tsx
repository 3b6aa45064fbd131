import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { MIN_TARGET, spacing } from '../../theme/spacing';
import type { Action } from '../../types/feedback';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface Props {
  message: string;
  tone?: Tone;
  title?: string;
  icon?: IconName;
  action?: Action;
  onDismiss?: () => void;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  danger: 'alert-circle',
  warning: 'warning',
  success: 'checkmark-circle',
};

export function Banner({ message, tone = 'accent', title, icon, action, onDismiss }: Props) {
  const { tones } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <View style={styles.body}>
        <View style={styles.notice}>
          <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} color={tone} />
          <View style={styles.words}>
            {title ? (
              <AppText variant="label" color={tone}>
                {title}
              </AppText>
            ) : null}
            <AppText>{message}</AppText>
          </View>
        </View>
        {action && (
          <Touchable borderRadius={radius.md} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={tone === 'neutral' ? 'accent' : tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" color="secondary" onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', padding: spacing.xs, borderRadius: radius.card },
  // The action drops under the words when the two do not fit side by side.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
  },
  notice: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  words: { flex: 1, gap: spacing.xxs },
  action: {
    minHeight: MIN_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
