import type { Library } from '../../types/library';
import { groupBy } from '../../utils/collections';
import { fieldValue, numberKey } from '../../utils/documents';
import { memoize } from '../../utils/memoize';
import { createPolicyFinder } from '../library/receipts';

/** Look-ups that let a pile of drafts be matched without a pass over the library for each. */
export const indexOf = memoize(({ documents, binned }: Library) => {
  const all = [...documents, ...binned].filter(({ conflictOf }) => !conflictOf);
  const lookUp = <Item>(groups: Map<string, Item[]>) => {
    groups.delete('');
    return (key: string) => groups.get(key) ?? [];
  };
  const byFile = lookUp(
    groupBy(
      all.flatMap((document) => document.files.map(({ sha256 }) => ({ sha256, document }))),
      ({ sha256 }) => sha256,
    ),
  );

  return {
    withFile: (sha256: string) => byFile(sha256).map(({ document }) => document),
    withFirstPage: lookUp(groupBy(all, ({ pages }) => pages[0]?.rendering.fingerprint ?? '')),
    withIdNumber: lookUp(groupBy(all, (each) => numberKey(fieldValue(each, 'id_number')))),
    ofKind: lookUp(groupBy(all, ({ kind }) => kind)),
    policyOf: createPolicyFinder(all.filter(({ status }) => status !== 'binned')),
  };
});
