import { useNavigation } from '@react-navigation/native';

import { useDrafts } from '../../hooks/useDrafts';
import { screenFor } from '../../utils/drafts';
import { countOf } from '../../utils/format';
import { Banner } from '../common/Banner';

export function UnfiledNotice() {
  const drafts = useDrafts();
  const navigation = useNavigation();
  const [first] = drafts;
  if (!first) return null;

  const handleResume = () =>
    drafts.length === 1
      ? navigation.navigate(screenFor(first), { draftId: first.id })
      : navigation.navigate('Inbox');

  const message = drafts.every(({ purpose }) => purpose.type === 'edit')
    ? `${countOf(drafts.length, 'edit is', 'edits are')} unfinished.`
    : `${countOf(drafts.length, 'document is', 'documents are')} waiting to be filed.`;

  return (
    <Banner
      icon="file-tray-outline"
      message={message}
      action={{ label: 'Resume', onPress: handleResume }}
    />
  );
}
