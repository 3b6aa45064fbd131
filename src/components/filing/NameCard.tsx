import { StyleSheet, View } from 'react-native';

import type { Review } from '../../hooks/useReview';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';

interface Props {
  review: Review;
  fileName: string;
}

export function NameCard({ review: { filing, change }, fileName }: Props) {
  return (
    <RowGroup>
      <View style={styles.name}>
        <AppText variant="overline" color="accent">
          Saves as
        </AppText>
        <AppText variant="heading" heading={2}>
          {filing.name}
        </AppText>
      </View>
      <SwitchRow
        title="Keep original filename"
        caption={fileName}
        value={filing.form.useOriginalName}
        onValueChange={(useOriginalName) => change({ useOriginalName })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  name: { gap: spacing.xs, padding: spacing.md },
});
