import { CropView } from '../components/capture/CropView';
import { MissingDraft } from '../components/filing/MissingDraft';
import { useDraft } from '../hooks/useDrafts';
import type { ScreenProps } from '../types/navigation';

export function CropScreen({ route: { params } }: ScreenProps<'Crop'>) {
  const draft = useDraft(params.draftId);
  const page = draft?.pages.find(({ id }) => id === params.pageId);
  return draft && page ? <CropView draft={draft} page={page} /> : <MissingDraft title="Crop" />;
}
