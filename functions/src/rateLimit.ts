import type { CallName } from '../../src/wire/calls';
import { RATE_LIMITS } from '../../src/wire/limits';
import { CloudError } from '../../src/wire/refusals';
import type { Call } from './Handler';
import { RATES } from './store/layout';
import { getOne } from './store/Store';

const TRANSFERS: CallName[] = ['pushChanges', 'pullChanges', 'uploadChunks', 'downloadChunks'];

/** The count is stored, since any number of instances may be serving one caller. */
export function countCall(name: CallName, { store, deviceId, now }: Call): Promise<void> {
  const kind = TRANSFERS.includes(name) ? 'transfer' : 'membership';
  const limit = RATE_LIMITS[kind];
  const ref = RATES.ref(`${deviceId}.${kind}`);

  return store.transact(async (transaction) => {
    const stored = await getOne(transaction, ref);
    const { since, calls } =
      stored && now - stored.since < limit.windowMs ? stored : { since: now, calls: 0 };
    if (calls >= limit.calls) {
      throw new CloudError('too-often', 'Too many requests just now. Try again in a few minutes.');
    }
    transaction.set(ref, { since, calls: calls + 1 });
  });
}
