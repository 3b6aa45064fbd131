import { useState } from 'react';
import { View } from 'react-native';

import type { ExportSource } from '../../hooks/useExportSource';
import { kindFacts } from '../../reading/catalogue';
import type { PaperSize } from '../../types/copyJobs';
import { unique } from '../../utils/collections';
import { AppText } from '../common/AppText';
import { ChipRow } from '../common/ChipRow';
import { PageChooser } from './PageChooser';
import { ToolFrame } from './ToolFrame';

const PRINT_ADVICE = 'Print at 100% or “Actual size”.';

const SIZES: { value: PaperSize | null; label: string; hint: string }[] = [
  {
    value: null,
    label: 'Each its own',
    hint: `Cards and passports keep their real size. ${PRINT_ADVICE}`,
  },
  { value: 'card', label: 'ID card', hint: `85.6 × 54 mm. ${PRINT_ADVICE}` },
  { value: 'passport', label: 'Passport', hint: `125 × 88 mm. ${PRINT_ADVICE}` },
  { value: 'sheet', label: 'Full page', hint: 'Each page fills an A4 sheet.' },
];

export function PhotocopyTool({ source }: { source: ExportSource }) {
  const [ownSize = null, otherSize] = unique(
    source.documents.map(({ kind }) => kindFacts(kind).paperSize),
  );
  const [paperSize, setPaperSize] = useState(otherSize ? null : ownSize);
  const [pageIds, setPageIds] = useState<string[] | null>(null);

  return (
    <ToolFrame
      tool="photocopy"
      source={source}
      choices={pageIds?.length === 0 ? null : { tool: 'photocopy', paperSize, pageIds }}
    >
      <View>
        <ChipRow
          label="Size on the page"
          showLabel
          wrap
          options={otherSize ? SIZES : SIZES.slice(1)}
          value={paperSize}
          onChange={setPaperSize}
        />
        <AppText variant="caption" color="secondary">
          {SIZES.find(({ value }) => value === paperSize)?.hint}
        </AppText>
      </View>
      <PageChooser pages={source.pages} chosenIds={pageIds} onChange={setPageIds} />
    </ToolFrame>
  );
}
