import type { Arrival } from '../../types/draft';
import { countOf } from '../../utils/format';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

interface RefusalsSheetProps {
  refusals: Arrival['refusals'];
  onRetry: () => void;
  onClose: () => void;
}

export function RefusalsSheet({ refusals, onRetry, onClose }: RefusalsSheetProps) {
  return (
    <Sheet
      visible
      title={`${countOf(refusals.length, 'file')} could not be added`}
      onClose={onClose}
      footer={
        <>
          <Button label="Retry" variant="grey" onPress={onRetry} />
          <Button label="OK" onPress={onClose} />
        </>
      }
    >
      {refusals.map(({ name, reason }, index) => (
        <Banner key={index} tone="danger" title={name} message={reason} />
      ))}
    </Sheet>
  );
}
