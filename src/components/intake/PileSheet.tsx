import { countOf } from '../../utils/format';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';

interface PileSheetProps {
  size: number;
  onKeepApart: () => void;
  onJoin: () => void;
}

export function PileSheet({ size, onKeepApart, onJoin }: PileSheetProps) {
  return (
    <Sheet
      visible
      title="One document or many?"
      caption={`${countOf(size, 'file')} added`}
      onClose={onKeepApart}
    >
      <RowGroup>
        <ListRow
          icon="file-tray-full-outline"
          title="Separate documents"
          caption="Each is read and named in your inbox"
          onPress={onKeepApart}
        />
        <ListRow
          icon="document-outline"
          tone="sky"
          title="One document"
          caption="They are its pages, or its front and back"
          onPress={onJoin}
        />
      </RowGroup>
    </Sheet>
  );
}
