import { useCameraAccess } from '../../hooks/useCameraAccess';
import { type CaptureRequest, useCaptureSheet } from '../../hooks/useCaptureSheet';
import { useCaptureSources } from '../../hooks/useCaptureSources';
import { useLayout } from '../../hooks/useLayout';
import { ActionSheet } from '../common/ActionSheet';

interface CaptureSheetProps {
  request: CaptureRequest;
}

function titleFor({ draftId, renewsId }: CaptureRequest): string {
  if (draftId) return 'Add pages';
  return renewsId ? 'Add the renewed copy' : 'Add a document';
}

export function CaptureSheet({ request }: CaptureSheetProps) {
  const { close } = useCaptureSheet();
  const { isWide } = useLayout();
  const { openCamera, pickPhotos, pickFiles } = useCaptureSources(request);
  const camera = useCameraAccess();

  return (
    <ActionSheet
      visible
      title={titleFor(request)}
      caption={isWide ? 'Or drop files anywhere on this window' : 'It is read on this device'}
      onClose={close}
      actions={[
        camera.status === 'denied'
          ? {
              icon: 'settings-outline',
              tone: 'neutral',
              label: 'Camera settings',
              hint: 'Paperkin is not allowed to use the camera',
              onPress: camera.openSettings,
            }
          : {
              icon: 'camera-outline',
              label: 'Camera',
              hint: 'Scan one page or many',
              onPress: openCamera,
            },
        {
          icon: 'images-outline',
          tone: 'sky',
          label: 'Photos',
          hint: 'Pictures that you already have',
          onPress: pickPhotos,
        },
        {
          icon: 'folder-open-outline',
          tone: 'amber',
          label: 'Files',
          hint: 'PDFs and scans, one or a whole pile',
          onPress: pickFiles,
        },
      ]}
    />
  );
}
