import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import type { CaptureTarget } from '../../types/navigation';
import { NewItemButton } from '../common/NewItemButton';

interface Props {
  target?: CaptureTarget;
}

/** Adds a document to the place that the screen shows. */
export function AddButton({ target }: Props) {
  const captureSheet = useCaptureSheet();
  return <NewItemButton label="Add" onPress={() => captureSheet.open(target)} />;
}
