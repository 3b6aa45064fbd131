import { toByteArray } from 'base64-js';

import { type Link, REVISIONS, type Revisions } from '../../database/repositories/syncRepository';
import type { Rows } from '../../database/table';
import type { Transaction } from '../../database/Transaction';
import { Cancelled } from '../../utils/errors';
import type { ReadonlyStore } from '../../utils/store';
import type { CallName, Replies, Requests } from '../../wire/calls';
import { CloudError, failedAs } from '../../wire/refusals';
import { callCloud, keyNameOf, type SyncContext } from './SyncContext';
import { Vault } from './Vault';

/**
 * A spell of work with one library. Its calls and writes are cancelled once the device has moved
 * on, so that turning sync off or joining another library never waits for a long upload.
 */
export interface Session {
  context: SyncContext;
  vault: Vault;
  /** In base64. */
  key: string;
  revisions: ReadonlyStore<Rows<Revisions>>;
  link: () => Link;
  call: <Name extends CallName>(name: Name, request: Requests[Name]) => Promise<Replies[Name]>;
  write: (change: (transaction: Transaction) => void) => Promise<void>;
  patchLink: (changes: Partial<Link>) => Promise<void>;
}

export async function withSession<Result>(
  context: SyncContext,
  isWanted: () => boolean,
  work: (session: Session) => Promise<Result>,
): Promise<Result> {
  const { database, platform } = context;
  const writerId = context.link.getState()?.writerId;

  function link(): Link {
    const current = context.link.getState();
    if (!current || current.writerId !== writerId || !isWanted()) throw new Cancelled();
    return current;
  }
  const call: Session['call'] = (name, request) => {
    link();
    return callCloud(context, name, request);
  };
  const write: Session['write'] = (change) =>
    database.write((transaction) => {
      link();
      change(transaction);
    });
  const patchLink: Session['patchLink'] = (changes) =>
    write((transaction) => context.patchLink(transaction, changes));

  try {
    const { libraryId, memberId, stage } = link();
    const key = await platform.secrets.get(keyNameOf(libraryId));
    if (!key) throw new CloudError('not-member', 'This device has lost the key to the library.');
    if (stage === 'new') {
      await call('createLibrary', { libraryId, memberId });
      await patchLink({ stage: 'joined' });
    }
    const vault = new Vault(await platform.createCipher(toByteArray(key)), libraryId);
    const revisions = await database.load(REVISIONS);
    return await work({ context, vault, key, revisions, link, call, write, patchLink });
  } catch (error) {
    if (failedAs(error, 'not-member')) await patchLink({ stage: 'shut-out' });
    throw error;
  }
}
