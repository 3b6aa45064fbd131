import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import type { Review } from '../../hooks/useReview';
import { spacing } from '../../theme/spacing';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ProgressCard } from '../common/ProgressCard';

interface Props {
  review: Review;
  disabled: boolean;
}

export function SaveBar({ review: { saving, errors, save }, disabled }: Props) {
  const { isWide } = useLayout();
  const [mistake] = Object.values(errors);

  return (
    <View style={[styles.bar, isWide && styles.underForm]}>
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
        <Button label="Save" icon="checkmark" size="large" disabled={disabled} onPress={save} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm },
  underForm: { alignSelf: 'flex-end', width: '100%', maxWidth: 480 },
});
