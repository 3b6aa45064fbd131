import { kindFacts } from '../../reading/catalogue';
import type { DocumentBody } from '../../types/records';
import { formatDate } from '../../utils/calendar';
import { fieldValue } from '../../utils/documents';

const POLICY_NUMBER = 'Policy number';

/** What was read from a document or typed for it, as it is shown and copied. Numbers first. */
export function shownFields(document: DocumentBody) {
  const { numberLabel, isPolicy } = kindFacts(document.kind);
  const issueDate = fieldValue(document, 'issue_date');
  const field = (label: string, value: string | null | undefined, isNumber = false) =>
    value ? [{ label, value, isNumber }] : [];

  return [
    field(
      numberLabel === POLICY_NUMBER ? 'ID number' : numberLabel,
      fieldValue(document, 'id_number'),
      true,
    ),
    field(POLICY_NUMBER, fieldValue(document, 'policy_number'), true),
    field('Vehicle number', fieldValue(document, 'registration_no'), true),
    field('Printed name', fieldValue(document, 'name')),
    field(isPolicy ? 'Start of cover' : 'Issue date', issueDate && formatDate(issueDate)),
    field('Expiry date', document.expiryDate && formatDate(document.expiryDate)),
  ].flat();
}
