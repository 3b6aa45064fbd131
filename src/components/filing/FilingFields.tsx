import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Review } from '../../hooks/useReview';
import { kindFacts } from '../../reading/catalogue';
import { spacing } from '../../theme/spacing';
import type { DraftPage } from '../../types/draft';
import type { PrintedField } from '../../types/filing';
import { Button } from '../common/Button';
import { ExpiryChoices } from './ExpiryChoices';
import { KindPicker } from './KindPicker';
import { PersonChoice } from './PersonChoice';
import { PlaceFields } from './PlaceFields';
import { PrintedTextField } from './PrintedTextField';

interface Props {
  review: Review;
  pages: DraftPage[];
  focused: PrintedField | undefined;
  onFocus: (field: PrintedField) => void;
}

const NUMBER_FIELDS = ['idNumber', 'policyNumber', 'registrationNo'] as const;

export function FilingFields(shared: Props) {
  const { review } = shared;
  const { form, proposal } = review.filing;
  const kind = kindFacts(form.kind);
  const [showsAll, setShowsAll] = useState(false);

  const numbers = {
    idNumber: { label: kind.isPolicy ? 'Other number' : kind.numberLabel, isUsual: !kind.isPolicy },
    policyNumber: { label: 'Policy number', isUsual: kind.folder === 'insurance' },
    registrationNo: { label: 'Vehicle number', isUsual: kind.vehicleSlot !== null },
  };
  const shownNumbers = NUMBER_FIELDS.filter(
    (field) =>
      showsAll ||
      numbers[field].isUsual ||
      form[field] ||
      proposal?.[field] ||
      shared.focused === field,
  );
  const isReworded = kind.id !== 'unknown' && form.docType !== kind.label;

  return (
    <>
      <PersonChoice review={review} />
      <PrintedTextField
        {...shared}
        field="docType"
        label="Type"
        hint={isReworded ? `Treated as: ${kind.label}` : null}
        right={<KindPicker review={review} />}
      />
      <PrintedTextField {...shared} field="detail" label="Detail" />
      <View style={styles.pair}>
        <View style={styles.long}>
          <PrintedTextField {...shared} field="issuer" label="Issuer" />
        </View>
        <View style={styles.short}>
          <PrintedTextField
            {...shared}
            field="year"
            label="Year"
            inputMode="numeric"
            maxLength={4}
          />
        </View>
      </View>
      <PrintedTextField {...shared} field="owner" label="Owner" />
      <PrintedTextField
        {...shared}
        field="expiry"
        label="Expiry date"
        hint={
          form.expiry
            ? 'Check it against the original.'
            : 'Blank means no reminder. To set one, type a date such as 31 Mar 2027.'
        }
      />
      <ExpiryChoices review={review} />
      {shownNumbers.map((field) => (
        <PrintedTextField
          key={field}
          {...shared}
          field={field}
          label={numbers[field].label}
          autoCapitalize="characters"
        />
      ))}
      <PlaceFields review={review} showsAll={showsAll} />
      {!showsAll && (
        <Button label="More fields" icon="add" variant="text" onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.md },
  long: { flex: 5 },
  short: { flex: 2 },
});
