import { useEffect, useState } from 'react';

import { useDraftReading } from './useDraftReading';
import { useDraft } from './useDrafts';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** A draft and its reading, for Review. They stay once it is filed, while the screen slides away. */
export function useOpenDraft(draftId: string) {
  const { drafts } = useServices();
  const { attempt } = useFeedback();
  const draft = useDraft(draftId);
  const { reading, stop, retry } = useDraftReading(draftId);
  const [last, setLast] = useState({ draft, reading });
  // A reading with no draft means that its drawer was shut, and then nothing may stay.
  if (reading && (draft !== last.draft || reading !== last.reading)) setLast({ draft, reading });

  useEffect(() => () => attempt(() => drafts.dropIfUnchanged(draftId)), [attempt, drafts, draftId]);

  return { ...last, stop, retry };
}
