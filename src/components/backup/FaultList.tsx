import { useLibrary } from '../../hooks/useLibrary';
import type { LibraryReport } from '../../types/backup';
import { countOf } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Pill } from '../common/Pill';
import { DocumentCard } from '../documents/DocumentCard';
import { ShutDrawersNotice } from '../locks/ShutDrawersNotice';

const SHOWN_FAULTS = 50;

export function FaultList({ faults }: Pick<LibraryReport, 'faults'>) {
  const library = useLibrary();
  const visible = faults.flatMap(({ documentId, fault }) => {
    const document = library.document(documentId);
    return document ? { document, fault } : [];
  });

  return (
    <>
      {visible.slice(0, SHOWN_FAULTS).map(({ document, fault }) => (
        <DocumentCard key={document.id} document={document}>
          <Pill tone="danger" label={fault === 'missing' ? 'File missing' : 'File damaged'} />
        </DocumentCard>
      ))}
      {visible.length > SHOWN_FAULTS && (
        <AppText color="secondary">
          and {countOf(visible.length - SHOWN_FAULTS, 'more document')}
        </AppText>
      )}
      {faults.length > 0 && <ShutDrawersNotice />}
    </>
  );
}
