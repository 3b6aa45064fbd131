import { parseTypedDate } from '../../reading/dates';
import { plateKey } from '../../reading/plates';
import type { FilingForm } from '../../types/draft';
import type { FormErrors } from '../../types/filing';

const YEAR = /^(1[89]|2[01])\d\d$/;

export function checkForm(form: FilingForm, region: string): FormErrors {
  const errors: FormErrors = {};
  if (form.year.trim() && !YEAR.test(form.year.trim())) {
    errors.year = 'Type a year such as 2026, or leave it blank.';
  }
  if (form.expiry.trim() && !parseTypedDate(form.expiry, region)) {
    errors.expiry = 'Type a date such as 31 Mar 2027, or leave it blank.';
  }
  if (form.person === 'new' && !form.owner.trim()) {
    errors.owner = 'A new person needs a name.';
  }
  if (form.vehicle === 'new' && !plateKey(form.registrationNo)) {
    errors.registrationNo = 'A new vehicle needs its registration number.';
  }
  return errors;
}
