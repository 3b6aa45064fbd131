import { View } from 'react-native';

import { useRelatedDocuments } from '../../hooks/useRelatedDocuments';
import type { LibraryDocument } from '../../types/library';
import { isCurrent } from '../../utils/deadlines';
import { RowGroup } from '../common/RowGroup';
import { RelatedRow } from './RelatedRow';

interface Props {
  document: LibraryDocument;
}

export function EditionsSection({ document }: Props) {
  const { newer, older, policies, receipts } = useRelatedDocuments(document);
  const groups = [
    { label: 'Renewed by', documents: newer },
    { label: 'Paid for', documents: policies },
    { label: 'Premium receipts', documents: receipts },
    { label: document.isPolicy ? 'Old policies' : 'Old copies', documents: older },
  ];

  return groups
    .filter(({ documents }) => documents.length > 0)
    .map(({ label, documents }) => (
      <View key={label} role="region" aria-label={label}>
        <RowGroup label={label}>
          {documents.map((each) => (
            <RelatedRow
              key={each.id}
              document={each}
              current={documents === newer && isCurrent(each)}
            />
          ))}
        </RowGroup>
      </View>
    ));
}
