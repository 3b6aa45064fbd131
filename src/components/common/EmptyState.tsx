import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import type { Action } from '../../types/feedback';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action & { icon?: IconName };
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, action, children }: Props) {
  return (
    <View style={styles.state}>
      <IconTile round icon={icon} tone={tone} size={88} />
      <View style={styles.words}>
        <AppText variant="heading" heading={2} align="center">
          {title}
        </AppText>
        <AppText role={tone === 'danger' ? 'alert' : undefined} color="secondary" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  words: { width: '100%', maxWidth: 340, gap: spacing.sm },
});
