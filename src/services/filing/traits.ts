import { fieldValue, numberKey } from '../../utils/documents';
import type { Paper } from './paperFacts';

/** Something that two papers are compared by. A blank is neither shared nor different. */
type Trait = (paper: Paper) => string | number | null | undefined;

export const expiry: Trait = (paper) => paper.expiryDate;
export const issuer: Trait = (paper) => numberKey(paper.issuer);
export const detail: Trait = (paper) => numberKey(paper.detail);
export const year: Trait = (paper) => paper.year;
export const issueDate: Trait = (paper) => fieldValue(paper, 'issue_date');
export const quotedPolicy: Trait = (paper) => numberKey(fieldValue(paper, 'policy_number'));
export const person: Trait = (paper) => paper.personId;
export const vehicle: Trait = (paper) => paper.vehicleId;

export const share = (one: Paper, other: Paper, traits: Trait[]) =>
  traits.every((of) => of(one) && of(one) === of(other));

export const differ = (one: Paper, other: Paper, traits: Trait[]) =>
  traits.some((of) => of(one) && of(other) && of(one) !== of(other));
