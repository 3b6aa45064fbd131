import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import type { RowProps } from '../common/RowContent';

interface Props extends RowProps {
  status: 'granted' | 'denied' | 'undetermined';
  onRequest: () => void;
}

export function PermissionRow({ status, onRequest, ...row }: Props) {
  if (status === 'granted') {
    return <ListRow {...row} badge={<Pill label="Allowed" tone="success" icon="checkmark" />} />;
  }
  if (status === 'denied') return <ListRow {...row} badge={<Pill label="Off" tone="neutral" />} />;
  return (
    <ListRow
      {...row}
      trailing={
        <Button
          label="Allow"
          accessibilityLabel={`Allow ${row.title.toLowerCase()}`}
          variant="grey"
          size="small"
          onPress={onRequest}
        />
      }
    />
  );
}
