import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useCopy } from '../../hooks/useCopy';
import type { ExportSource } from '../../hooks/useExportSource';
import { useLayout } from '../../hooks/useLayout';
import { useShare } from '../../hooks/useShare';
import { spacing } from '../../theme/spacing';
import type { CopyChoices, ExportTool } from '../../types/export';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ProgressCard } from '../common/ProgressCard';
import { Screen } from '../common/Screen';
import { TwoPane } from '../common/TwoPane';
import { CopyPreview } from './CopyPreview';
import { CopyResult } from './CopyResult';
import { SourceCard } from './SourceCard';
import { TOOLS } from './tools';

interface Props {
  tool: ExportTool;
  source: ExportSource;
  /** `null` while they are incomplete. */
  choices: CopyChoices | null;
  /** The controls for those choices. */
  children?: ReactNode;
}

const CONTROLS_WIDTH = 360;

/** What every tool shows: its source, its choices, the result, and the way out. */
export function ToolFrame({ tool, source, choices, children }: Props) {
  const { isWide } = useLayout();
  const { shareStaged, saveStaged } = useShare();
  const { outcome, busy, progress, error, make, cancel } = useCopy(source, choices);
  const copy = outcome && 'file' in outcome ? outcome : undefined;
  const button = { size: 'large', style: styles.button } as const;

  const actions = copy ? (
    <>
      <Button
        {...button}
        label={Platform.OS === 'web' ? 'Download' : 'Save'}
        icon="download-outline"
        variant={copy.file.shareable ? 'grey' : 'filled'}
        onPress={() => saveStaged(copy.file)}
      />
      {copy.file.shareable && (
        <Button
          {...button}
          label="Share"
          icon="share-outline"
          onPress={() => shareStaged(copy.file)}
        />
      )}
    </>
  ) : (
    <Button {...button} label="Make the copy" busy={busy} disabled={!choices} onPress={make} />
  );

  const { title, purpose, icon, tone } = TOOLS[tool];
  const outlook = (isWide || !children) && (
    <Card dashed>
      <EmptyState icon={icon} tone={tone} title="The preview will appear here" message={purpose} />
    </Card>
  );

  return (
    <Screen
      title={title}
      width="wide"
      footer={<View style={[styles.actions, isWide && styles.underControls]}>{actions}</View>}
    >
      <TwoPane
        primaryWidth={CONTROLS_WIDTH}
        primary={
          <>
            <SourceCard source={source} />
            {children}
            {error !== null && <Banner tone="danger" message={error} />}
            {busy && <ProgressCard label="Making the copy" progress={progress} onCancel={cancel} />}
            {outcome && <CopyResult outcome={outcome} />}
          </>
        }
        secondary={copy ? <CopyPreview preview={copy.preview} /> : outlook}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  underControls: { width: CONTROLS_WIDTH },
  button: { flexGrow: 1 },
});
