import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import type { Review } from '../../hooks/useReview';
import { spacing } from '../../theme/spacing';
import type { DraftPage } from '../../types/draft';
import type { PrintedField } from '../../types/filing';
import { TextField } from '../common/TextField';
import { Clipping } from './Clipping';

interface Props extends Omit<
  ComponentProps<typeof TextField>,
  'onFocus' | 'value' | 'onChangeText'
> {
  field: PrintedField;
  review: Review;
  pages: DraftPage[];
  focused: PrintedField | undefined;
  onFocus: (field: PrintedField) => void;
}

const MAX_LENGTH = 120;

/** A field of the form, with the piece of the page that it was read from when that helps. */
export function PrintedTextField({ field, review, pages, focused, onFocus, ...input }: Props) {
  const { form, proposal, doubtful } = review.filing;
  const { isWide } = useLayout();
  const isDoubtful = doubtful.includes(field);
  const span = proposal?.[field]?.span;
  const rendering = span && pages[span.page]?.rendering;
  // A wide window has the whole page beside the form, with the place marked on it.
  const showsClipping = proposal?.[field]?.doubtful || (focused === field && !isWide);

  return (
    <View style={styles.field}>
      <TextField
        maxLength={MAX_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="words"
        {...input}
        value={form[field]}
        error={review.errors[field]}
        warning={isDoubtful ? 'Not sure of this. Check it against the page.' : null}
        onChangeText={(text) => review.change({ [field]: text })}
        onFocus={() => onFocus(field)}
      />
      {showsClipping && span && rendering && (
        <Clipping
          rendering={rendering}
          box={span.box}
          label={`As printed on page ${span.page + 1}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
