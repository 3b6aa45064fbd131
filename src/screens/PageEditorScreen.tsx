import { useState } from 'react';

import { PageEditorView } from '../components/capture/PageEditorView';
import { MissingDraft } from '../components/filing/MissingDraft';
import { useDraftReading } from '../hooks/useDraftReading';
import { useDraft } from '../hooks/useDrafts';
import type { ScreenProps } from '../types/navigation';

export function PageEditorScreen({ route: { params } }: ScreenProps<'PageEditor'>) {
  const draft = useDraft(params.draftId);
  const { reading } = useDraftReading(params.draftId);
  const [selectedId, setSelectedId] = useState<string>();

  const page = draft?.pages.find(({ id }) => id === selectedId) ?? draft?.pages[0];
  if (!draft || !page) return <MissingDraft title="Edit pages" />;

  const isBeingFramed =
    !page.framedByUser &&
    !page.wordsId &&
    reading?.readProblem === null &&
    reading.storeProblem === null;
  return (
    <PageEditorView
      draft={draft}
      page={page}
      isBeingFramed={isBeingFramed}
      onSelect={setSelectedId}
    />
  );
}
