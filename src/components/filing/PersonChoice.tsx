import { StyleSheet, View } from 'react-native';

import { useLibrary } from '../../hooks/useLibrary';
import type { Review } from '../../hooks/useReview';
import { spacing } from '../../theme/spacing';
import { choiceFromKey, choiceKey } from '../../utils/choices';
import { Banner } from '../common/Banner';
import { CheckRow } from '../common/CheckRow';
import { ChipRow } from '../common/ChipRow';
import { RowGroup } from '../common/RowGroup';
import { ChoiceField } from './ChoiceField';

interface Props {
  review: Review;
}

/** A larger family is chosen from a list, so that it does not bury the form. */
const MOST_CHIPS = 8;

export function PersonChoice({ review: { filing, change } }: Props) {
  const { people } = useLibrary();
  const { form, personQuestion, isOwnerKnown, errors } = filing;
  const owner = form.owner.trim();
  const candidates = personQuestion?.candidates.map(({ displayName }) => displayName).join(', ');
  const options = [
    ...people.map(({ id, displayName }) => ({ value: id, label: displayName })),
    { value: 'none', label: 'Nobody' },
  ];
  const choice = {
    label: 'Person',
    options,
    value: errors.person ? '' : choiceKey(form.person),
    onChange: (key: string) => change({ person: choiceFromKey(key) }),
  };
  const offersNew = (owner !== '' && !isOwnerKnown) || form.person === 'new';
  if (people.length === 0 && !offersNew) return null;

  return (
    <View style={styles.choice}>
      {personQuestion && (
        <Banner
          tone={errors.person ? 'warning' : 'accent'}
          icon="help-circle"
          title={`${candidates}, or someone new?`}
          message={`This document prints the name ${owner}.`}
        />
      )}
      {people.length > MOST_CHIPS ? (
        <ChoiceField {...choice} />
      ) : (
        people.length > 0 && <ChipRow {...choice} showLabel wrap />
      )}
      {offersNew && (
        <RowGroup>
          <CheckRow
            icon="person-add-outline"
            title={`Add ${owner || 'the owner'} as new person`}
            checked={form.person === 'new'}
            onChange={() => change({ person: form.person === 'new' ? 'none' : 'new' })}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.sm },
});
