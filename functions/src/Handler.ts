import type { CallName, Replies, Requests } from '../../src/wire/calls';
import type { Store } from './store/Store';

export interface Call {
  store: Store;
  /** The caller's verified sign-in. */
  deviceId: string;
  now: number;
  newId: () => string;
}

export type Handler<Name extends CallName> = (
  request: Requests[Name],
  call: Call,
) => Promise<Replies[Name]>;
