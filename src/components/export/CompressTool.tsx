import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import type { ExportSource } from '../../hooks/useExportSource';
import type { CopyFormat } from '../../types/copyJobs';
import { formatBytes } from '../../utils/format';
import { parseSizeTarget } from '../../utils/sizeTarget';
import { type ChipOption, ChipRow } from '../common/ChipRow';
import { TextField } from '../common/TextField';
import { PageChooser } from './PageChooser';
import { ToolFrame } from './ToolFrame';

const LIMITS: ChipOption<number | null>[] = [
  ...[100_000, 200_000, 1_000_000].map((value) => ({ value, label: formatBytes(value) })),
  { value: null, label: 'Other' },
];
const FORMATS: ChipOption<CopyFormat>[] = [
  { value: 'pdf', label: 'PDF' },
  { value: 'jpeg', label: 'JPEG' },
];
const TYPING_PAUSE_MS = 500;

export function CompressTool({ source }: { source: ExportSource }) {
  const [limit, setLimit] = useState<number | null>(200_000);
  const [typed, setTyped] = useState('500 KB');
  const [settled] = useDebounce(typed, TYPING_PAUSE_MS);
  const [format, setFormat] = useState<CopyFormat>('pdf');
  const [chosenIds, setChosenIds] = useState<Record<CopyFormat, string[] | null>>({
    pdf: null,
    jpeg: source.pages.slice(0, 1).map(({ id }) => id),
  });

  const target = limit === null ? parseSizeTarget(settled) : { maxBytes: limit };
  const pageIds = chosenIds[format];
  const isReady = 'maxBytes' in target && typed === settled && pageIds?.length !== 0;

  return (
    <ToolFrame
      tool="compress"
      source={source}
      choices={isReady ? { tool: 'compress', format, pageIds, ...target } : null}
    >
      <ChipRow
        label="Keep it under"
        showLabel
        wrap
        options={LIMITS}
        value={limit}
        onChange={setLimit}
      />
      {limit === null && (
        <TextField
          label="Size limit"
          hint="In KB or MB, as the portal states it."
          value={typed}
          onChangeText={setTyped}
          error={'error' in target ? target.error : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
        />
      )}
      <ChipRow label="File type" showLabel options={FORMATS} value={format} onChange={setFormat} />
      <PageChooser
        pages={source.pages}
        chosenIds={pageIds}
        onlyOne={format === 'jpeg'}
        onChange={(ids) => setChosenIds({ ...chosenIds, [format]: ids })}
      />
    </ToolFrame>
  );
}
