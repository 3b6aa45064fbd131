import { useGoBack } from '../../hooks/useGoBack';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

interface Props {
  title: string;
}

export function MissingDraft({ title }: Props) {
  const goBack = useGoBack();
  return (
    <Screen title={title}>
      <EmptyState
        icon="file-tray-outline"
        title="Nothing left to file here"
        message="This document has already been saved or discarded."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
