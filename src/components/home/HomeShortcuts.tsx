import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { AddButton } from '../documents/AddButton';

export function HomeShortcuts() {
  const navigation = useNavigation();
  const { isWide } = useLayout();

  return (
    <View style={styles.shortcuts}>
      <Card
        style={styles.rest}
        onPress={() => navigation.navigate('Tabs', { screen: 'Search' })}
        contentStyle={styles.field}
      >
        <Icon name="search-outline" color="secondary" />
        <AppText variant="bodyLarge" color="secondary" numberOfLines={1} style={styles.rest}>
          Find any word or number
        </AppText>
      </Card>
      {!isWide && <AddButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rest: { flex: 1 },
});
