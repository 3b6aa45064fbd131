import { kindFacts } from '../../reading/catalogue';
import type { DocumentBody } from '../../types/records';
import { daysBetween } from '../../utils/calendar';
import { groupBy } from '../../utils/collections';
import { fieldValue, numberKey } from '../../utils/documents';
import { compareEditions, startOf } from './editions';

// A renewal is often paid for some weeks before its cover starts.
const EARLY_PAYMENT_DAYS = 45;

type Receipt = Pick<DocumentBody, 'fields' | 'year'>;

const policyKey = (document: Receipt) => numberKey(fieldValue(document, 'policy_number'));

/** Finds a receipt's policy by number and, where several years share the number, by period. */
export function createPolicyFinder<Policy extends DocumentBody>(documents: Policy[]) {
  const policies = documents.filter(({ kind }) => kindFacts(kind).isPolicy);
  const byNumber = groupBy(policies, policyKey);
  byNumber.delete('');

  return (receipt: Receipt): Policy | undefined => {
    const newestFirst = byNumber.get(policyKey(receipt))?.sort((a, b) => compareEditions(b, a));
    const paidOn = startOf(receipt, '12-31');
    const hadStarted = (policy: Policy) => {
      const start = startOf(policy, '01-01');
      return !paidOn || !start || daysBetween(paidOn, start) <= EARLY_PAYMENT_DAYS;
    };
    return newestFirst?.find(hadStarted) ?? newestFirst?.at(-1);
  };
}
