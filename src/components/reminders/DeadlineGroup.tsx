import { useState } from 'react';
import { View } from 'react-native';

import { useLibrary } from '../../hooks/useLibrary';
import type { DatedDocument } from '../../types/reminders';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { DeadlineRow } from './DeadlineRow';
import { subjectOf } from './reminderWords';

interface Props {
  title: string;
  documents: DatedDocument[];
  footnote?: string;
}

// A long Overdue group must not bury the groups under it.
const PAGE_SIZE = 20;

export function DeadlineGroup({ title, documents, footnote }: Props) {
  const library = useLibrary();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const isEmpty = documents.length === 0;

  return (
    <View role="region" aria-label={title}>
      <RowGroup label={isEmpty ? title : `${title} · ${documents.length}`} footnote={footnote}>
        {documents.slice(0, limit).map((document) => (
          <DeadlineRow key={document.id} document={document} note={subjectOf(document, library)} />
        ))}
        {isEmpty && <ListRow icon="checkmark-circle" tone="success" title="Nothing falls due" />}
        {documents.length > limit && (
          <Button variant="text" label="Show more" onPress={() => setLimit(limit + PAGE_SIZE)} />
        )}
      </RowGroup>
    </View>
  );
}
