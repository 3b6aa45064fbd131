export interface Cryptography {
  /** A random UUID. */
  newId(): string;
  randomBytes(count: number): Uint8Array;
  /** In lower-case hex. */
  sha256(bytes: Uint8Array): Promise<string>;
}
