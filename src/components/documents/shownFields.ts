import { kindFacts } from '../../reading/catalogue';
import type { DocumentBody, FieldKind } from '../../types/records';
import { formatDate } from '../../utils/calendar';

const POLICY_NUMBER = 'Policy number';
const DOUBTFUL_CONFIDENCE = 0.5;

/** What was read from a document or typed for it, as it is shown and copied. Numbers first. */
export function shownFields({ kind, fields, expiryDate }: DocumentBody) {
  const { numberLabel, isPolicy } = kindFacts(kind);
  const rows: [FieldKind, label: string, form: 'number' | 'text' | 'date'][] = [
    ['id_number', numberLabel === POLICY_NUMBER ? 'ID number' : numberLabel, 'number'],
    ['policy_number', POLICY_NUMBER, 'number'],
    ['registration_no', 'Vehicle number', 'number'],
    ['name', 'Printed name', 'text'],
    ['issue_date', isPolicy ? 'Start of cover' : 'Issue date', 'date'],
    ['expiry_date', 'Expiry date', 'date'],
  ];

  return rows.flatMap(([fieldKind, label, form]) => {
    const field = fields.find((each) => each.kind === fieldKind);
    const value = fieldKind === 'expiry_date' ? expiryDate : field?.value;
    if (!value) return [];
    return {
      label,
      value: form === 'date' ? formatDate(value) : value,
      isNumber: form === 'number',
      doubtful: field !== undefined && field.confidence <= DOUBTFUL_CONFIDENCE,
    };
  });
}
