import type { useShare } from '../../hooks/useShare';
import type { LibraryDocument } from '../../types/library';
import type { SheetAction } from '../common/ActionSheet';

/** One way to share a document, or two when its PDF came with a password. */
export function shareActions(
  document: LibraryDocument,
  { shareDocument, shareOriginal }: ReturnType<typeof useShare>,
): [SheetAction, ...SheetAction[]] {
  const share = { icon: 'share-outline', onPress: () => shareDocument(document) } as const;
  const hasTwoCopies = document.files.some(({ lock, unlockedId }) => lock === 'user' && unlockedId);

  if (!hasTwoCopies) return [{ ...share, label: 'Share', hint: 'Send it as a PDF' }];
  return [
    { ...share, label: 'Share without the password', hint: 'Anyone who gets it can open it' },
    {
      icon: 'key-outline',
      label: 'Share the original',
      hint: 'Exactly as it came, with its password',
      onPress: () => shareOriginal(document),
    },
  ];
}
