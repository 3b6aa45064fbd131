import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  caption?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

/** Past this many letters a title is set smaller, so that a document's whole name fits. */
const LONG_TITLE = 28;

export function ScreenHeader({ title, caption, actions, onBack }: Props) {
  return (
    <View style={styles.header}>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        </View>
      )}
      <View style={styles.words}>
        <AppText
          variant={title.length > LONG_TITLE ? 'subtitle' : 'title'}
          heading={1}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.xs,
    minHeight: 64,
    paddingVertical: spacing.sm,
  },
  back: { marginStart: -spacing.md },
  // Under large text the actions drop to a second line, and leave the title its room.
  words: { flexGrow: 1, flexBasis: 120 },
});
