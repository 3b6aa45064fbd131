import { useNavigation } from '@react-navigation/native';

import { useLibrary } from '../../hooks/useLibrary';
import { useHasShutDrawers } from '../../hooks/useLocks';
import { useDeadlines } from '../../hooks/useReminders';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/calendar';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { HomeSection } from '../home/HomeSection';
import { DeadlineRow } from './DeadlineRow';
import { subjectOf } from './reminderWords';

const SHOWN = 3;

export function ExpiringSoon() {
  const navigation = useNavigation();
  const library = useLibrary();
  const hasShutDrawers = useHasShutDrawers();
  const today = useToday();
  const {
    groups,
    upcoming: [next],
  } = useDeadlines();
  const due = groups.flatMap(({ documents }) => documents);
  const overdueCount = due.filter(({ expiryDate }) => expiryDate < today).length;
  const soonCount = due.length - overdueCount;
  // Starts among the latest to lapse, but always leaves a row for the next to come.
  const end = Math.max(SHOWN, overdueCount + Math.min(soonCount, 1));

  if (library.documents.length === 0) return null;
  return (
    <HomeSection
      title="Expiring soon"
      caption={[
        overdueCount > 0 && `${overdueCount} overdue`,
        soonCount > 0 && `${soonCount} within 90 days`,
      ]
        .filter(Boolean)
        .join(' · ')}
      action={{
        label: 'See all',
        accessibilityLabel: 'See all expiry dates',
        onPress: () => navigation.navigate('Expiring'),
      }}
    >
      <RowGroup footnote={hasShutDrawers ? 'Not counting locked drawers.' : undefined}>
        {due.slice(end - SHOWN, end).map((document) => (
          <DeadlineRow
            compact
            key={document.id}
            document={document}
            note={subjectOf(document, library)}
          />
        ))}
        {due.length === 0 && (
          <ListRow
            icon="checkmark-circle"
            tone="success"
            title="Nothing due in the next 90 days"
            caption={next && `The next date is ${formatDate(next.expiryDate)}`}
          />
        )}
      </RowGroup>
    </HomeSection>
  );
}
