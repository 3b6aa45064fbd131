import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { IconTile } from '../components/common/IconTile';
import { Screen } from '../components/common/Screen';
import { Disclaimer } from '../components/settings/Disclaimer';
import { PRIVACY_STATEMENT } from '../constants/privacy';
import { spacing } from '../theme/spacing';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy" caption="We never see your documents">
      {/* Nothing here takes the focus, which the arrow keys need in order to scroll. */}
      <View tabIndex={0} style={styles.statement}>
        {PRIVACY_STATEMENT.map(({ icon, tone, title, text }) => (
          <Card key={title} contentStyle={styles.point}>
            <View style={styles.head}>
              <IconTile icon={icon} tone={tone} />
              <AppText variant="subtitle" heading={2} style={styles.title}>
                {title}
              </AppText>
            </View>
            <AppText color="secondary">{text}</AppText>
          </Card>
        ))}
      </View>
      <Disclaimer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statement: { gap: spacing.md },
  point: { gap: spacing.md, padding: spacing.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
