import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '../../theme/spacing';
import { AppText } from './AppText';
import { Card } from './Card';

interface Props {
  label?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({ label, footnote, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {label ? (
        <AppText variant="overline" color="secondary" heading={2} style={styles.aside}>
          {label}
        </AppText>
      ) : null}
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="caption" color="secondary" style={styles.aside}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  aside: { paddingHorizontal: spacing.xs },
});
