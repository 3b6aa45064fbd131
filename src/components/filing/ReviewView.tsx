import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDrafts } from '../../hooks/useDrafts';
import { useJustAppeared } from '../../hooks/useJustAppeared';
import { useLayout } from '../../hooks/useLayout';
import { useLeaveDraft } from '../../hooks/useLeaveDraft';
import { useReview } from '../../hooks/useReview';
import { spacing } from '../../theme/spacing';
import type { Draft, DraftReading } from '../../types/draft';
import type { PrintedField } from '../../types/filing';
import { needsPassword } from '../../utils/documents';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormScroll } from '../common/FormScroll';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { PageViewer } from '../documents/PageViewer';
import { DuplicateWarning } from './DuplicateWarning';
import { FilingFields } from './FilingFields';
import { NameCard } from './NameCard';
import { PasswordCard } from './PasswordCard';
import { ReadingStatus } from './ReadingStatus';
import { SaveBar } from './SaveBar';

interface Props {
  draft: Draft;
  reading: DraftReading;
  onStopReading: () => void;
  onReadAgain: () => void;
}

const TITLES = { new: 'Review', renew: 'Review the renewal', edit: 'Edit document' };

export function ReviewView({ draft, reading, onStopReading, onReadAgain }: Props) {
  const review = useReview(draft, reading);
  const { discard } = useLeaveDraft(draft);
  const { isWide } = useLayout();
  const navigation = useNavigation();
  const isFromPile = draft.stage === 'inbox';
  const isUnseen = useJustAppeared(draft.id) && isFromPile;
  const othersWaiting = useDrafts().length - 1;
  const [focused, setFocused] = useState<PrintedField>();

  const { filing, helperError } = review;
  const span = focused && filing.proposal?.[focused]?.span;
  const lockedFiles = draft.files.filter(needsPassword);
  const hasPages = draft.pages.length > 0;
  const isBeside = isWide && hasPages;
  const isNamed = reading.settled || reading.proposal !== null || draft.purpose.type === 'edit';
  const handleEditPages = () =>
    navigation.navigate('PageEditor', { draftId: draft.id }, { pop: true });

  const viewer = hasPages && (
    <PageViewer
      pages={draft.pages}
      pageIndex={span?.page}
      highlights={span && [span]}
      style={isBeside ? styles.viewerBeside : styles.viewerAbove}
    />
  );

  const form = (
    <>
      {lockedFiles.map((file) => (
        <PasswordCard key={file.mediaId} draftId={draft.id} file={file} />
      ))}
      <ReadingStatus reading={reading} onStop={onStopReading} onRetry={onReadAgain} />
      {helperError !== null && <Banner tone="neutral" message={helperError} />}
      {filing.duplicate && <DuplicateWarning draft={draft} duplicate={filing.duplicate} />}
      <NameCard review={review} fileName={draft.files[0]?.name ?? ''} />
      <FilingFields review={review} pages={draft.pages} focused={focused} onFocus={setFocused} />
    </>
  );

  return (
    <Screen
      title={TITLES[draft.purpose.type]}
      caption={isFromPile && othersWaiting > 0 ? `${othersWaiting} more in the inbox` : undefined}
      width={isBeside ? 'full' : 'narrow'}
      scroll={!isBeside}
      actions={
        <>
          {hasPages && (
            <IconButton icon="crop-outline" label="Edit pages" onPress={handleEditPages} />
          )}
          {draft.purpose.type === 'edit' ? (
            <Button label="Discard" variant="text" size="small" onPress={discard} />
          ) : (
            <IconButton icon="trash-outline" label="Discard" color="danger" onPress={discard} />
          )}
        </>
      }
      footer={
        <SaveBar
          review={review}
          disabled={!isNamed || isUnseen}
          isUnread={lockedFiles.length > 0}
          isBeside={isBeside}
        />
      }
    >
      {isBeside ? (
        <View style={styles.panes}>
          {viewer}
          <View style={styles.formPane}>
            <FormScroll padded={false} contentContainerStyle={styles.form}>
              {form}
            </FormScroll>
          </View>
        </View>
      ) : (
        <>
          {viewer}
          {form}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg },
  viewerBeside: { flex: 1, marginVertical: spacing.lg },
  viewerAbove: { flexGrow: 0, height: 200 },
  formPane: { flex: 1, maxWidth: 480 },
  form: { gap: spacing.lg, paddingVertical: spacing.lg, paddingHorizontal: spacing.xs },
});
