import type { CalendarDate } from './calendar';
import type { Box } from './geometry';

/** Where something is printed: a page's index, and a box in fractions of the page as shown. */
export interface Span {
  page: number;
  box: Box;
}

export interface Finding<Value = string> {
  value: Value;
  span: Span;
  /** Weak evidence, a repaired character or a failed check digit: Review asks for a look. */
  doubtful: boolean;
}

/** What a document says about itself. `null` means that it is not printed, or not clearly. */
export interface Proposal {
  /** A `KindFacts` id; `unknown` when no kind fits. */
  kind: string;
  /** The kind's label, or for an unknown kind the printed title. */
  docType: Finding | null;
  detail: Finding | null;
  issuer: Finding | null;
  year: Finding<number> | null;
  owner: Finding | null;
  expiry: Finding<CalendarDate> | null;
  /** Later ends of this document's own cover, such as the third-party part of a motor policy. */
  otherExpiries: Finding<CalendarDate>[];
  /** The start of cover on a policy, the day of payment on a receipt, else the day of issue. */
  issueDate: Finding<CalendarDate> | null;
  idNumber: Finding | null;
  policyNumber: Finding | null;
  previousPolicyNumber: Finding | null;
  registrationNo: Finding | null;
  /** Make and model: "Hyundai Creta". */
  vehicleModel: Finding | null;
}
