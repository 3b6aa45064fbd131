import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface RowProps {
  title: string;
  caption?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Stands where the icon tile would, such as an avatar. */
  leading?: ReactNode;
  destructive?: boolean;
}

interface Props extends RowProps {
  children?: ReactNode;
}

/** What every kind of row shows: a tile, a title over a caption, then its children. */
export function RowContent({
  title,
  caption,
  icon,
  tone,
  leading,
  destructive = false,
  children,
}: Props) {
  return (
    <View style={styles.row}>
      {leading ?? (icon && <IconTile icon={icon} tone={destructive ? 'danger' : tone} />)}
      <View style={styles.words}>
        <AppText variant="rowTitle" color={destructive ? 'danger' : undefined}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.xxs },
});
