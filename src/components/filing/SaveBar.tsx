import { StyleSheet, View } from 'react-native';

import type { Review } from '../../hooks/useReview';
import { spacing } from '../../theme/spacing';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ProgressCard } from '../common/ProgressCard';

interface Props {
  review: Review;
  disabled: boolean;
  /** A file still wants its password, which is then the thing to do first. */
  isUnread: boolean;
  /** The form is beside the pages, and Save stays under it. */
  isBeside: boolean;
}

export function SaveBar({ review: { saving, errors, save }, disabled, isUnread, isBeside }: Props) {
  const [mistake] = Object.values(errors);

  return (
    <View style={[styles.bar, isBeside && styles.underForm]}>
      {mistake && <Banner tone="danger" message={mistake} />}
      {saving.error !== null && (
        <Banner
          tone="danger"
          title="Not saved"
          message={saving.error}
          action={{ label: 'Retry', onPress: save }}
        />
      )}
      {saving.busy ? (
        <ProgressCard label="Saving" progress={saving.progress} onCancel={saving.cancel} />
      ) : (
        <Button
          label={isUnread ? 'Save unread' : 'Save'}
          variant={isUnread ? 'grey' : 'filled'}
          icon="checkmark"
          size="large"
          disabled={disabled}
          onPress={save}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  underForm: { alignSelf: 'flex-end', width: '100%', maxWidth: 480 },
});
