import { useEffect, useEffectEvent, useState } from 'react';

import { NoCamera } from '../components/capture/NoCamera';
import { Scanner } from '../components/capture/Scanner';
import { useCameraAccess } from '../hooks/useCameraAccess';
import type { ScreenProps } from '../types/navigation';

export function CameraScreen({ route: { params } }: ScreenProps<'Camera'>) {
  const { status, request, openSettings } = useCameraAccess();
  const [failure, setFailure] = useState<string>();

  const ask = useEffectEvent(request);
  useEffect(() => {
    if (status === 'undetermined') ask();
  }, [status]);

  if (failure !== undefined) {
    return (
      <NoCamera
        request={params}
        message={failure}
        action={{ label: 'Try again', onPress: () => setFailure(undefined) }}
      />
    );
  }
  if (status === 'denied') {
    return (
      <NoCamera
        request={params}
        message="Paperkin is not allowed to use a camera on this device."
        action={{ label: 'Camera settings', onPress: openSettings }}
      />
    );
  }
  return <Scanner params={params} isAllowed={status === 'granted'} onFail={setFailure} />;
}
