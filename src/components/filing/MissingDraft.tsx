import { useGoBack } from '../../hooks/useGoBack';
import { useHasShutDrawers } from '../../hooks/useLocks';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { ShutDrawersNotice } from '../locks/ShutDrawersNotice';

interface Props {
  title: string;
}

export function MissingDraft({ title }: Props) {
  const goBack = useGoBack();
  const orLocked = useHasShutDrawers() ? ', or it is in a locked drawer' : '';
  return (
    <Screen title={title}>
      <ShutDrawersNotice />
      <EmptyState
        icon="file-tray-outline"
        title="Nothing left to file here"
        message={`This document has already been saved or discarded${orLocked}.`}
        action={{ label: 'Go back', onPress: goBack }}
      />
    </Screen>
  );
}
