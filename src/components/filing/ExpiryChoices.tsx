import type { Review } from '../../hooks/useReview';
import { formatDate } from '../../utils/calendar';
import { isPresent } from '../../utils/collections';
import { ChipRow } from '../common/ChipRow';

interface Props {
  review: Review;
}

/** For a paper with more than one end of cover, as a motor policy often is. */
export function ExpiryChoices({ review: { filing, change } }: Props) {
  const { proposal, form } = filing;
  if (!proposal?.otherExpiries.length) return null;

  const options = [proposal.expiry, ...proposal.otherExpiries]
    .filter(isPresent)
    .map(({ value }) => ({ value: formatDate(value), label: formatDate(value) }));

  return (
    <ChipRow
      label="End dates that it prints"
      showLabel
      wrap
      options={options}
      value={form.expiry}
      onChange={(expiry) => change({ expiry })}
    />
  );
}
