import { formatPlate, plateKey } from '../../reading/plates';
import type { FilingForm } from '../../types/draft';
import type { NameHints, PrintedField } from '../../types/filing';
import type { Proposal } from '../../types/proposal';
import type { DocumentBody } from '../../types/records';
import { formatDate } from '../../utils/calendar';
import { fieldValue } from '../../utils/documents';

type FormText = Pick<FilingForm, PrintedField | 'kind'>;

export function textOfProposal(proposal: Proposal | null, hints: NameHints): FormText {
  const found = (field: PrintedField) => String(proposal?.[field]?.value ?? '');
  const named = (field: keyof NameHints) => found(field) || (hints[field] ?? '');
  return {
    kind: proposal?.kind ?? 'unknown',
    docType: named('docType'),
    detail: named('detail'),
    issuer: named('issuer'),
    owner: named('owner'),
    year: found('year'),
    expiry: found('expiry') && formatDate(found('expiry')),
    idNumber: found('idNumber'),
    policyNumber: found('policyNumber'),
    registrationNo: found('registrationNo') && formatPlate(plateKey(found('registrationNo'))),
  };
}

export const textOfDocument = (document: DocumentBody): FormText => ({
  kind: document.kind,
  docType: document.docType,
  detail: document.detail,
  issuer: document.issuer,
  owner: fieldValue(document, 'name') ?? '',
  year: String(document.year ?? ''),
  expiry: document.expiryDate ? formatDate(document.expiryDate) : '',
  idNumber: fieldValue(document, 'id_number') ?? '',
  policyNumber: fieldValue(document, 'policy_number') ?? '',
  registrationNo: fieldValue(document, 'registration_no') ?? '',
});
