import { MissingDraft } from '../components/filing/MissingDraft';
import { ReviewView } from '../components/filing/ReviewView';
import { useOpenDraft } from '../hooks/useOpenDraft';
import type { ScreenProps } from '../types/navigation';

export function ReviewScreen({ route }: ScreenProps<'Review'>) {
  const { draft, reading, stop, retry } = useOpenDraft(route.params.draftId);
  if (!draft || !reading) return <MissingDraft title="Review" />;
  return (
    <ReviewView
      key={draft.id}
      draft={draft}
      reading={reading}
      onStopReading={stop}
      onReadAgain={retry}
    />
  );
}
