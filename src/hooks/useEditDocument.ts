import { useNavigation } from '@react-navigation/native';

import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Opens a saved document in Review, where its fields and pages can be changed. */
export function useEditDocument() {
  const { drafts } = useServices();
  const { attempt } = useFeedback();
  const navigation = useNavigation();

  return (documentId: string) =>
    attempt(async () => {
      navigation.navigate('Review', { draftId: await drafts.startEdit(documentId) });
    });
}
