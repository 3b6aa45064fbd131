import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

export function SearchShortcut() {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
      contentStyle={styles.field}
    >
      <Icon name="search-outline" color="secondary" />
      <AppText variant="bodyLarge" color="secondary" numberOfLines={1} style={styles.prompt}>
        Find a name, number or any word
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  prompt: { flex: 1 },
});
