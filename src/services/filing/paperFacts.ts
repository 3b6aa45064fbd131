import { kindFacts } from '../../reading/catalogue';
import { parseTypedDate } from '../../reading/dates';
import { singleSpaced } from '../../reading/letters';
import type { FilingForm } from '../../types/draft';
import type { PrintedField } from '../../types/filing';
import type { Finding, Proposal } from '../../types/proposal';
import type { DocumentBody, ExtractedField, FieldKind } from '../../types/records';
import { fieldValue, numberKey } from '../../utils/documents';

const CONFIDENCE = { typed: 1, read: 0.95, doubtful: 0.5 };

/** What a paper says, in the shape that records keep it. */
export type PaperFacts = Pick<
  DocumentBody,
  'kind' | 'docType' | 'detail' | 'issuer' | 'year' | 'expiryDate' | 'expirySource' | 'fields'
>;

/** A paper with its place in the household. It has an id once it is filed. */
export type Paper = PaperFacts & Pick<DocumentBody, 'personId' | 'vehicleId'> & { id?: string };

export const ownNumberOf = (paper: PaperFacts) =>
  numberKey(fieldValue(paper, kindFacts(paper.kind).isPolicy ? 'policy_number' : 'id_number'));

/** `saved` is the document that is being edited, whose untouched fields stay as they are. */
export function factsOf(
  form: Pick<FilingForm, PrintedField | 'kind'>,
  proposal: Proposal | null,
  region: string,
  saved?: DocumentBody,
): PaperFacts {
  const expiryDate = parseTypedDate(form.expiry, region);
  const printedExpiry = [proposal?.expiry, ...(proposal?.otherExpiries ?? [])].find(
    (each) => each?.value === expiryDate,
  );

  function fieldOf(kind: FieldKind, text = '', finding?: Finding | null): ExtractedField[] {
    const value = singleSpaced(text);
    if (!value) return [];
    const kept = saved?.fields.find((each) => each.kind === kind && each.value === value);
    const wasRead = finding && numberKey(finding.value) === numberKey(value);
    const source = wasRead ? (finding.doubtful ? 'doubtful' : 'read') : 'typed';
    return [kept ?? { kind, value, confidence: CONFIDENCE[source] }];
  }

  function expirySource(): DocumentBody['expirySource'] {
    if (!expiryDate) return 'none';
    if (saved?.expiryDate === expiryDate) return saved.expirySource;
    return printedExpiry ? 'ocr' : 'user';
  }

  const issueDate = (saved && fieldValue(saved, 'issue_date')) ?? proposal?.issueDate?.value;
  return {
    kind: form.kind,
    docType: singleSpaced(form.docType),
    detail: singleSpaced(form.detail),
    issuer: singleSpaced(form.issuer),
    year: Number(form.year) || null,
    expiryDate,
    expirySource: expirySource(),
    fields: [
      ...fieldOf('id_number', form.idNumber, proposal?.idNumber),
      ...fieldOf('policy_number', form.policyNumber, proposal?.policyNumber),
      ...fieldOf('registration_no', form.registrationNo, proposal?.registrationNo),
      ...fieldOf('issue_date', issueDate, proposal?.issueDate),
      ...fieldOf('expiry_date', expiryDate ?? '', printedExpiry),
      ...fieldOf('name', form.owner, proposal?.owner),
    ],
  };
}
