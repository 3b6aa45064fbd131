import { useNavigation } from '@react-navigation/native';

import { purposeOf } from '../utils/drafts';
import type { CaptureRequest } from './useCaptureSheet';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

export function useCaptureSources({ draftId, ...target }: CaptureRequest) {
  const { intake, drafts } = useServices();
  const { attempt } = useFeedback();
  const navigation = useNavigation();
  const destination = { draftId, purpose: purposeOf(target) };

  return {
    openCamera: () =>
      navigation.navigate('Camera', { ...target, draftId: draftId ?? drafts.newId() }),
    pickPhotos: () => attempt(() => intake.pick('photos', destination)),
    pickFiles: () => attempt(() => intake.pick('files', destination)),
  };
}
