import { StyleSheet, View } from 'react-native';

import { PREVIEW_SIDE } from '../../constants/pages';
import { useCaptureSheet } from '../../hooks/useCaptureSheet';
import { useLayout } from '../../hooks/useLayout';
import { usePageEditor } from '../../hooks/usePageEditor';
import { stage } from '../../theme/colors';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import type { Draft, DraftPage } from '../../types/draft';
import { ButtonRow } from '../common/ButtonRow';
import { IconButton } from '../common/IconButton';
import { Pill } from '../common/Pill';
import { Screen } from '../common/Screen';
import { TwoPane } from '../common/TwoPane';
import { PagePicture } from './PagePicture';
import { PageStrip } from './PageStrip';
import { PageTools } from './PageTools';

interface Props {
  draft: Draft;
  page: DraftPage;
  isBeingFramed: boolean;
  onSelect: (pageId: string) => void;
}

const MIN_STAGE_HEIGHT = 260;
const ROOM_FOR_TOOLS = 450;

export function PageEditorView({ draft, page, isBeingFramed, onSelect }: Props) {
  const editor = usePageEditor(draft, page);
  const captureSheet = useCaptureSheet();
  const { height } = useLayout();
  const index = draft.pages.indexOf(page);
  const position = `Page ${index + 1} of ${draft.pages.length}`;

  const handleMove = (pageId: string, toIndex: number) => {
    onSelect(pageId);
    editor.move(pageId, toIndex);
  };

  return (
    <Screen
      title="Edit pages"
      caption={position}
      width="full"
      actions={
        <>
          <IconButton icon="camera-reverse-outline" label="Retake page" onPress={editor.retake} />
          <IconButton
            icon="trash-outline"
            label="Delete page"
            color="danger"
            onPress={editor.remove}
          />
        </>
      }
      footer={
        <View style={styles.onward}>
          <ButtonRow
            buttons={[
              {
                label: 'Add page',
                icon: 'add',
                size: 'large',
                onPress: () => captureSheet.openForDraft(draft.id),
              },
              { label: 'Continue', variant: 'filled', size: 'large', onPress: editor.finish },
            ]}
          />
        </View>
      }
    >
      <TwoPane
        secondaryWidth={400}
        primary={
          <View
            style={[
              styles.stage,
              { minHeight: Math.max(MIN_STAGE_HEIGHT, height - ROOM_FOR_TOOLS) },
            ]}
          >
            <PagePicture
              key={page.id}
              draft={draft}
              page={page}
              maxSide={PREVIEW_SIDE}
              label={position}
            />
            {isBeingFramed && (
              <View role="status" style={styles.status}>
                <Pill label="Straightening" icon="scan-outline" />
              </View>
            )}
          </View>
        }
        secondary={
          <>
            <PageTools
              editor={editor}
              filter={page.recipe.filter}
              hasOthers={draft.pages.length > 1}
            />
            <PageStrip
              draft={draft}
              selectedIndex={index}
              onSelect={onSelect}
              onMove={handleMove}
            />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: stage.bar,
  },
  status: { position: 'absolute', top: spacing.md, left: spacing.md },
  onward: { width: '100%', maxWidth: 400, alignSelf: 'flex-end' },
});
