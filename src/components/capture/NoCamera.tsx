import type { CaptureRequest } from '../../hooks/useCaptureSheet';
import { useCaptureSources } from '../../hooks/useCaptureSources';
import { useGoBack } from '../../hooks/useGoBack';
import type { Action } from '../../types/feedback';
import { ButtonRow } from '../common/ButtonRow';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

interface Props {
  request: CaptureRequest;
  message: string;
  action: Action;
}

export function NoCamera({ request, message, action }: Props) {
  const { pickPhotos, pickFiles } = useCaptureSources(request);
  const goBack = useGoBack();
  const leaveFor = (pick: () => void) => () => {
    pick();
    goBack();
  };

  return (
    <Screen title="Scan">
      <EmptyState
        icon="camera-outline"
        title="The camera is not available"
        message={`${message} You can still add photos and files.`}
        action={action}
      />
      <ButtonRow
        buttons={[
          { label: 'Photos', icon: 'images-outline', size: 'large', onPress: leaveFor(pickPhotos) },
          {
            label: 'Files',
            icon: 'folder-open-outline',
            size: 'large',
            onPress: leaveFor(pickFiles),
          },
        ]}
      />
    </Screen>
  );
}
