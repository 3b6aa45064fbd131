import { useToday } from '../../hooks/useToday';
import type { CalendarDate } from '../../types/calendar';
import { describeExpiry } from '../../utils/expiry';
import { Pill } from '../common/Pill';

interface Props {
  expiryDate: CalendarDate;
}

export function ExpiryPill({ expiryDate }: Props) {
  const { label, tone } = describeExpiry(expiryDate, useToday());
  return <Pill label={label} tone={tone} />;
}
