import { useEditDocument } from '../../hooks/useEditDocument';
import { useToday } from '../../hooks/useToday';
import type { LibraryDocument } from '../../types/library';
import { daysLeftInBin, describeTimeInBin } from '../../utils/bin';
import { needsPassword } from '../../utils/documents';
import { Banner } from '../common/Banner';
import { ExpiryCard } from '../reminders/ExpiryCard';
import { SharedDocumentNotice } from '../sync/SharedDocumentNotice';

interface Props {
  document: LibraryDocument;
}

export function DocumentNotices({ document }: Props) {
  const today = useToday();
  const edit = useEditDocument();
  const { status, editable } = document;

  if (status === 'binned') {
    const timeLeft = describeTimeInBin(daysLeftInBin(document, today));
    return (
      <Banner
        tone="warning"
        icon="trash"
        title="In the Recycle Bin"
        message={
          editable ? `${timeLeft} to restore it.` : 'The family member who added it can restore it.'
        }
      />
    );
  }

  return (
    <>
      <SharedDocumentNotice document={document} />
      {document.files.some(needsPassword) && (
        <Banner
          icon="key"
          title="This PDF has a password"
          message="It is kept as it came. Without the password it cannot be shown or searched."
          action={
            editable ? { label: 'Enter password', onPress: () => edit(document.id) } : undefined
          }
        />
      )}
      <ExpiryCard document={document} />
    </>
  );
}
