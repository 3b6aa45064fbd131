import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/spacing';
import type { LibraryDocument } from '../../types/library';
import { IconButton } from '../common/IconButton';
import { EditionsSection } from '../reminders/EditionsSection';
import { DocumentNotices } from './DocumentNotices';
import { FieldRows } from './FieldRows';
import { PageViewer } from './PageViewer';
import { PlaceRows } from './PlaceRows';

interface Props {
  document: LibraryDocument;
  pageIndex?: number;
  /** Puts the details beside the pages, and not under them. */
  sideBySide: boolean;
  /** Shown first among the details. */
  heading?: ReactNode;
}

const DETAILS_WIDTH = 340;

/** Of the window's height: enough to know the paper by, with its number still in view. */
const VIEWER_SHARE = 0.38;

export function DocumentView({ document, pageIndex, sideBySide, heading }: Props) {
  const { height } = useLayout();
  const [expanded, setExpanded] = useState(false);
  const hasPages = document.pages.length > 0;

  const viewer = hasPages && (
    <PageViewer
      pages={document.pages}
      pageIndex={pageIndex}
      style={!sideBySide && { height: height * VIEWER_SHARE }}
      controls={
        <IconButton
          variant="stage"
          icon={expanded ? 'contract' : 'expand'}
          label={expanded ? 'Show details' : 'Show pages only'}
          onPress={() => setExpanded(!expanded)}
        />
      }
    />
  );

  const details = !(expanded && hasPages) && (
    <>
      {heading}
      <DocumentNotices document={document} />
      <FieldRows document={document} />
      {document.status !== 'binned' && <EditionsSection document={document} />}
      <PlaceRows document={document} />
    </>
  );

  if (!sideBySide || !hasPages) {
    return (
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.column}>
        {viewer}
        {details}
      </ScrollView>
    );
  }
  return (
    <View style={styles.panes}>
      <View style={styles.pages}>{viewer}</View>
      {details && (
        <ScrollView style={styles.details} contentContainerStyle={styles.column}>
          {details}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.lg },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  pages: { flex: 1, paddingVertical: spacing.lg },
  details: { flexGrow: 0, width: DETAILS_WIDTH },
});
