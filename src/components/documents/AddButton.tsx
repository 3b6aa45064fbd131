import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import type { CaptureTarget } from '../../types/navigation';
import { Button } from '../common/Button';

interface Props {
  target?: CaptureTarget;
}

/** For a screen's header. What it captures goes to the place that the screen shows. */
export function AddButton({ target }: Props) {
  const captureSheet = useCaptureSheet();
  return <Button label="Add" icon="add" size="small" onPress={() => captureSheet.open(target)} />;
}
