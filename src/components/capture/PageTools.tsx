import { StyleSheet, View } from 'react-native';

import type { PageEditor } from '../../hooks/usePageEditor';
import { spacing } from '../../theme/spacing';
import type { PageFilter } from '../../types/page';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { type ChipOption, ChipRow } from '../common/ChipRow';
import { Icon, type IconName } from '../common/Icon';
import { ProgressCard } from '../common/ProgressCard';

interface Props {
  editor: PageEditor;
  filter: PageFilter;
  hasOthers: boolean;
}

const FILTERS: ChipOption<PageFilter>[] = [
  { value: 'original', label: 'Original' },
  { value: 'grey', label: 'Greyscale' },
  { value: 'bw', label: 'Clean B/W' },
];

export function PageTools({ editor, filter, hasOthers }: Props) {
  const { trimming } = editor;
  const tools: [string, IconName, () => void][] = [
    ['Crop', 'crop-outline', editor.crop],
    ['Rotate', 'refresh-outline', editor.turn],
    ['Auto-trim', 'scan-outline', editor.trim],
    ['Reset', 'arrow-undo-outline', editor.reset],
  ];

  return (
    <View style={styles.all}>
      <View style={styles.row}>
        {tools.map(([label, icon, onPress]) => (
          <Card
            key={label}
            padded={false}
            onPress={onPress}
            style={styles.tool}
            contentStyle={styles.toolContent}
          >
            <Icon name={icon} color="accent" />
            <AppText variant="captionStrong">{label}</AppText>
          </Card>
        ))}
      </View>
      {trimming.busy && editor.appliesToAll && (
        <ProgressCard
          label="Finding edges"
          progress={trimming.progress}
          onCancel={trimming.cancel}
        />
      )}
      {trimming.error !== null && <Banner tone="danger" message={trimming.error} />}
      <View style={styles.row}>
        <ChipRow label="Filter" wrap options={FILTERS} value={filter} onChange={editor.setFilter} />
        {hasOthers && (
          <Chip
            label="Apply to all"
            icon="copy-outline"
            selected={editor.appliesToAll}
            onPress={editor.toggleAll}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  all: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  tool: { flexGrow: 1, flexBasis: 64 },
  toolContent: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
});
