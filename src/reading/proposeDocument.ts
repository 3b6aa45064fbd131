import type { PageText } from '../types/page';
import type { Proposal } from '../types/proposal';

export function proposeDocument(_pages: PageText[], _region: string): Proposal {
  return {
    kind: 'unknown',
    docType: null,
    detail: null,
    issuer: null,
    year: null,
    owner: null,
    expiry: null,
    otherExpiries: [],
    issueDate: null,
    idNumber: null,
    policyNumber: null,
    previousPolicyNumber: null,
    registrationNo: null,
    vehicleModel: null,
  };
}
