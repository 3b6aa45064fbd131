import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import { useLayout } from '../../hooks/useLayout';
import type { CaptureTarget } from '../../types/navigation';
import { Button } from '../common/Button';

interface Props {
  target?: CaptureTarget;
}

/** Adds to the place that the screen shows. Beside the side rail's own button it is the quieter. */
export function AddButton({ target }: Props) {
  const captureSheet = useCaptureSheet();
  const { isWide } = useLayout();
  return (
    <Button
      variant={isWide ? 'outlined' : 'filled'}
      label="Add"
      icon="add"
      size="small"
      onPress={() => captureSheet.open(target)}
    />
  );
}
