import { useArrivals } from '../../hooks/useArrivals';
import { useCaptureRequest } from '../../hooks/useCaptureSheet';
import { useFileDrag } from '../../hooks/useFileDrag';
import { CaptureSheet } from './CaptureSheet';
import { DropOverlay } from './DropOverlay';
import { IntakeProgress } from './IntakeProgress';
import { PileSheet } from './PileSheet';
import { RefusalsSheet } from './RefusalsSheet';

/** Everything that shows between choosing a source and the draft's own screen. */
export function IntakeHost() {
  const arrivals = useArrivals();
  const request = useCaptureRequest();
  const isDragging = useFileDrag();

  return (
    <>
      {request && <CaptureSheet request={request} />}
      {isDragging && <DropOverlay />}
      {arrivals.progress && (
        <IntakeProgress progress={arrivals.progress} onCancel={arrivals.cancel} />
      )}
      {arrivals.refusals.length > 0 && (
        <RefusalsSheet
          refusals={arrivals.refusals}
          onRetry={arrivals.retryRefusals}
          onClose={arrivals.acknowledgeRefusals}
        />
      )}
      {arrivals.pileSize > 0 && (
        <PileSheet
          size={arrivals.pileSize}
          onKeepApart={arrivals.keepApart}
          onJoin={arrivals.joinAll}
        />
      )}
    </>
  );
}
