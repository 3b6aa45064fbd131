import { useOpenTab } from '../../hooks/useOpenTab';
import { EmptyState } from '../common/EmptyState';

export function NothingToExport() {
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon="share-outline"
      title="Nothing to export"
      message="Choose documents in the Library, then tap Export."
      action={{
        label: 'Open the Library',
        onPress: () => openTab({ screen: 'Library' }),
      }}
    />
  );
}
