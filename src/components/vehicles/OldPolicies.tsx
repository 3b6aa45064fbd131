import { useState } from 'react';
import { View } from 'react-native';

import { radius } from '../../theme/radius';
import type { VehiclePaper } from '../../types/vehicles';
import { countOf } from '../../utils/format';
import { Icon } from '../common/Icon';
import { RowContent } from '../common/RowContent';
import { RowGroup } from '../common/RowGroup';
import { Touchable } from '../common/Touchable';
import { PaperRows } from './PaperRows';

interface Props {
  papers: VehiclePaper[];
}

const TITLE = 'Old policies';

export function OldPolicies({ papers }: Props) {
  const [isOpen, setOpen] = useState(false);

  return (
    <View role="region" aria-label={TITLE}>
      <RowGroup label="History">
        <Touchable aria-expanded={isOpen} borderRadius={radius.md} onPress={() => setOpen(!isOpen)}>
          <RowContent
            icon="archive"
            tone="neutral"
            title={TITLE}
            caption={`${countOf(papers.length, 'renewed paper')}, kept for claims`}
          >
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
          </RowContent>
        </Touchable>
        {isOpen &&
          papers.map((paper) => (
            <PaperRows key={paper.document.id} paper={paper} watched={false} />
          ))}
      </RowGroup>
    </View>
  );
}
