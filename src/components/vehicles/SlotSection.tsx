import { View } from 'react-native';

import type { VehiclePaper } from '../../types/vehicles';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { PaperRows } from './PaperRows';
import type { Slot } from './slots';

interface Props {
  slot: Slot;
  papers: VehiclePaper[];
  onAdd: () => void;
}

export function SlotSection({ slot, papers, onAdd }: Props) {
  return (
    <View role="region" aria-label={slot.title}>
      <RowGroup label={slot.title}>
        {papers.map((paper) => (
          <PaperRows watched key={paper.document.id} paper={paper} />
        ))}
        {papers.length === 0 && (
          <ListRow
            icon={slot.icon}
            tone="neutral"
            title={slot.prompt}
            caption="Scan it, or choose a photo or PDF"
            badge={<Icon name="add-circle" size={24} color="accent" />}
            chevron={false}
            onPress={onAdd}
          />
        )}
      </RowGroup>
    </View>
  );
}
