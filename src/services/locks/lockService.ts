// SEED
export type LockService = Awaited<ReturnType<typeof createLockService>>;
export const createLockService = (..._: unknown[]) =>
  Promise.resolve({ confirmOwner: (_reason: string) => Promise.resolve(true) });
