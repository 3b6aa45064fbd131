import type { Unsubscribe } from '../types/work';
import type { CallName, Replies, Requests } from '../wire/calls';

/** The Cloud Functions. Nothing loads, and nobody is signed in, before the first call. */
export interface Cloud {
  /** Rejects with a `CloudError`. */
  call<Name extends CallName>(name: Name, request: Requests[Name]): Promise<Replies[Name]>;
  refreshToken(): Promise<void>;
}

/** AES-256-GCM under one key. `binding` is authenticated with the bytes, but not stored. */
export interface Cipher {
  /** Gives the nonce, the ciphertext and the tag, joined and in base64. */
  seal(plain: Uint8Array, binding: Uint8Array): Promise<string>;
  open(sealed: string, binding: Uint8Array): Promise<Uint8Array>;
}

/** Kept apart from the library, and out of every backup. */
export interface Secrets {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  delete(name: string): Promise<void>;
}

export interface SyncPlatform {
  /** `null` in a build without Firebase settings. */
  cloud: Cloud | null;
  createCipher(key: Uint8Array): Promise<Cipher>;
  secrets: Secrets;
  /** What the family's list of devices calls this one. */
  deviceName: string;
  /** Browsers only: phones try again by backoff and on coming to the front. */
  onOnline?(listener: () => void): Unsubscribe;
}
