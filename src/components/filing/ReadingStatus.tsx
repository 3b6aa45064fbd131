import type { DraftReading } from '../../types/draft';
import { Banner } from '../common/Banner';
import { ProgressCard } from '../common/ProgressCard';

interface Props {
  reading: DraftReading;
  onStop: () => void;
  onRetry: () => void;
}

export function ReadingStatus({ reading, onStop, onRetry }: Props) {
  const { progress, settled, readProblem, storeProblem } = reading;

  if (storeProblem !== null) {
    return (
      <Banner tone="danger" message={storeProblem} action={{ label: 'Retry', onPress: onRetry }} />
    );
  }
  if (!settled || progress.done < progress.total) {
    const isLong = progress.total > 1;
    return (
      <ProgressCard
        label="Reading"
        caption={
          isLong ? `${progress.done} of ${progress.total} pages, on this device` : 'On this device'
        }
        progress={isLong ? progress : null}
        onCancel={onStop}
      />
    );
  }
  if (readProblem === null) return null;
  return (
    <Banner
      tone="warning"
      message={`${readProblem} You can type the details yourself.`}
      action={{ label: 'Read again', onPress: onRetry }}
    />
  );
}
