import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../common/EmptyState';

export function NothingToExport() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="share-outline"
      title="Nothing to export"
      message="Choose documents in the Library, then tap Export."
      action={{
        label: 'Open the Library',
        onPress: () => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true }),
      }}
    />
  );
}
