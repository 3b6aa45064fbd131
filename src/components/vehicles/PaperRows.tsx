import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/spacing';
import type { VehiclePaper } from '../../types/vehicles';
import { DeadlineRow } from '../reminders/DeadlineRow';
import { RelatedRow } from '../reminders/RelatedRow';

interface Props {
  paper: VehiclePaper;
  /** Shows its days left, and Renew. */
  watched: boolean;
}

/** One of a vehicle's papers, with its receipts hung under it. */
export function PaperRows({ paper: { document, receipts }, watched }: Props) {
  const { colors } = useTheme();
  return (
    <View>
      {watched ? (
        <DeadlineRow document={document} note={document.issuer} />
      ) : (
        <RelatedRow document={document} />
      )}
      {receipts.length > 0 && (
        <View style={[styles.receipts, { borderColor: colors.border }]}>
          {receipts.map((receipt) => (
            <RelatedRow key={receipt.id} document={receipt} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The line runs down from the middle of the policy's tile.
  receipts: {
    marginStart: spacing.xxl - spacing.xxs,
    marginBottom: spacing.sm,
    paddingStart: spacing.lg,
    borderStartWidth: 2,
  },
});
