import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import { useShare } from '../../hooks/useShare';
import type { LibraryDocument } from '../../types/library';
import { ActionSheet } from '../common/ActionSheet';
import { ButtonRow } from '../common/ButtonRow';
import { shareActions } from './shareActions';

interface Props {
  document: LibraryDocument;
}

/** What any member of the family may do with a document. */
export function DocumentButtons({ document }: Props) {
  const navigation = useNavigation();
  const captureSheet = useCaptureSheet();
  const shares = shareActions(document, useShare());
  const [choosing, setChoosing] = useState(false);

  const handleShare = shares.length > 1 ? () => setChoosing(true) : shares[0].onPress;
  const handleExport = () => navigation.navigate('Export', { documentIds: document.id });
  const handleRenew = () => captureSheet.open({ renewsId: document.id });

  return (
    <>
      <ButtonRow
        buttons={[
          { label: 'Share', icon: 'share-outline', variant: 'filled', onPress: handleShare },
          { label: 'Export', icon: 'download-outline', onPress: handleExport },
          document.status === 'active' && { label: 'Renew', icon: 'refresh', onPress: handleRenew },
        ]}
      />
      <ActionSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title="Which copy?"
        actions={shares}
      />
    </>
  );
}
