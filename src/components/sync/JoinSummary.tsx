import type { JoinPreview } from '../../types/sync';
import { countOf } from '../../utils/format';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

interface Props {
  preview: JoinPreview;
}

/** Members may have come or gone since the code was made, and only their number is current. */
function describeMembers({ memberNames, memberCount }: JoinPreview): string {
  const unnamed = memberCount - memberNames.length;
  if (memberNames.length === 0 || unnamed < 0) return countOf(memberCount, 'member');
  return [memberNames.join(', '), unnamed > 0 && countOf(unnamed, 'other')]
    .filter(Boolean)
    .join(' and ');
}

export function JoinSummary({ preview }: Props) {
  const { kind, memberCount, documentCount, leavesLibrary } = preview;
  const isAlone = kind !== 'family' && memberCount === 1;
  const members = describeMembers(preview);

  return (
    <RowGroup label="Before you go on">
      <ListRow
        icon="people"
        tone="violet"
        title={isAlone ? 'Your own library' : `The library of ${members}`}
        caption={
          kind === 'family'
            ? 'You can view, search, export and add. Only you can change what you add.'
            : 'This device will act as the person who made the code. Go on only if that was you.'
        }
      />
      {documentCount > 0 && (
        <ListRow
          icon="documents"
          tone="amber"
          title={`${countOf(documentCount, 'document')} from this device will be added`}
          caption={`${isAlone ? 'Your other devices' : members} will see all that you have added, in locked drawers and the Recycle Bin too.`}
        />
      )}
      {leavesLibrary && (
        <ListRow
          icon="exit"
          tone="red"
          title="This device leaves the library that it syncs now"
          caption="Your other devices stay there until you add them to the new one."
        />
      )}
    </RowGroup>
  );
}
