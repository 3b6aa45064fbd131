import { StyleSheet, View } from 'react-native';

import { DISCLAIMER } from '../../constants/privacy';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Logo } from '../common/Logo';
import { RowContent, type RowProps } from '../common/RowContent';

const PROMISES: RowProps[] = [
  {
    icon: 'scan',
    tone: 'indigo',
    title: 'Read and named on this device',
    caption: 'No page is sent anywhere to be read.',
  },
  {
    icon: 'search',
    tone: 'violet',
    title: 'Found in a moment',
    caption: 'A drawer for each person, and every word searchable.',
  },
  {
    icon: 'shield-checkmark',
    tone: 'green',
    title: 'No account, ads or tracking',
    caption: 'We never see your documents.',
  },
  DISCLAIMER,
];

export function Welcome() {
  return (
    <View style={styles.welcome}>
      <Logo size={56} />
      <View style={styles.words}>
        <AppText variant="display" heading={1}>
          Welcome to Paperkin
        </AppText>
        <AppText variant="bodyLarge" color="secondary">
          Your family’s papers, in order.
        </AppText>
      </View>
      <View style={styles.promises}>
        {PROMISES.map((promise) => (
          <RowContent key={promise.title} {...promise} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.md },
  words: { gap: spacing.xs },
  promises: { marginHorizontal: -spacing.md },
});
