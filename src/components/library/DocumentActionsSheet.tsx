import { useNavigation } from '@react-navigation/native';

import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useEditDocument } from '../../hooks/useEditDocument';
import { useShare } from '../../hooks/useShare';
import type { LibraryDocument } from '../../types/library';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';
import { shareActions } from '../documents/shareActions';

interface Props {
  document: LibraryDocument;
  onMove: () => void;
  onClose: () => void;
}

export function DocumentActionsSheet({ document, onMove, onClose }: Props) {
  const navigation = useNavigation();
  const captureSheet = useCaptureSheet();
  const edit = useEditDocument();
  const { moveToBin } = useDocumentActions();
  const { id, editable } = document;

  const actions: (SheetAction | false)[] = [
    ...shareActions(document, useShare()),
    {
      icon: 'download-outline',
      tone: 'sky',
      label: 'Export',
      hint: 'A photocopy, or a smaller file for a portal',
      onPress: () => navigation.navigate('Export', { documentIds: id }),
    },
    document.status === 'active' && {
      icon: 'refresh',
      tone: 'green',
      label: 'Renew',
      hint: 'Add the new one and keep this as the old copy',
      onPress: () => captureSheet.open({ renewsId: id }),
    },
    editable && {
      icon: 'create-outline',
      tone: 'violet',
      label: 'Edit',
      hint: 'Its name, details and pages',
      onPress: () => edit(id),
    },
    editable && {
      icon: 'folder-open-outline',
      tone: 'amber',
      label: 'Move',
      hint: 'To another folder or drawer',
      onPress: onMove,
    },
    editable && {
      icon: 'trash-outline',
      label: 'Delete',
      hint: 'It goes to the Recycle Bin',
      destructive: true,
      onPress: () => moveToBin([document]),
    },
  ];

  return (
    <ActionSheet
      visible
      onClose={onClose}
      title={document.displayName}
      caption={editable ? undefined : 'Added by another family member'}
      leading={<DocumentThumbnail document={document} size={44} />}
      actions={actions.filter((action) => action !== false)}
    />
  );
}
