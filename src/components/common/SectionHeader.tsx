import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/spacing';
import type { Action } from '../../types/feedback';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  title: string;
  caption?: string;
  action?: Action & { accessibilityLabel?: string };
}

export function SectionHeader({ title, caption, action }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <AppText variant="heading" heading={2}>
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="secondary">
            {caption}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} variant="text" size="small" style={styles.link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
  // The link's target reaches past the header, so that its words line up with the cards below.
  link: { marginVertical: -spacing.md, marginEnd: -spacing.md },
});
