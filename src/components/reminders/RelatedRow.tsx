import { StackActions, useNavigation } from '@react-navigation/native';

import type { LibraryDocument } from '../../types/library';
import { formatDate } from '../../utils/calendar';
import { fieldValue } from '../../utils/documents';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { deadlineIcon } from './deadlineIcon';
import { shortTitle } from './shortTitle';

interface Props {
  document: LibraryDocument;
  current?: boolean;
}

function periodOf(document: LibraryDocument) {
  if (document.expiryDate) return `Until ${formatDate(document.expiryDate)}`;
  const issued = fieldValue(document, 'issue_date');
  return issued && formatDate(issued);
}

/** A document beside its kin, where only its year, dates and issuer tell it apart. */
export function RelatedRow({ document, current = false }: Props) {
  const navigation = useNavigation();
  const { id, issuer } = document;

  return (
    <ListRow
      icon={deadlineIcon(document)}
      tone={current ? 'accent' : 'neutral'}
      title={shortTitle(document)}
      caption={[issuer, periodOf(document)].filter(Boolean).join(' · ')}
      badge={current && <Pill label="Current" />}
      chevron={!current}
      // Pushed, so that Back returns to the document that it was opened from.
      onPress={() => navigation.dispatch(StackActions.push('Document', { documentId: id }))}
    />
  );
}
