import { useServices } from './useServices';
import { useStoreValue } from './useStoreValue';

export const useSyncStatus = () => useStoreValue(useServices().sync.status);

export const useDownloadState = (documentId: string) =>
  useStoreValue(useServices().sync.downloads).get(documentId);

export const useLeftBehindCount = () => useStoreValue(useServices().sync.leftBehindCount);

/** `null` until the first sync. */
export function useFamily() {
  const family = useStoreValue(useServices().sync.family);
  const memberId = family?.devices.find(({ id }) => id === family.deviceId)?.memberId;
  const me = family?.members.find(({ id }) => id === memberId);
  if (!family || !me) return null;
  const recovery = family.invites.find(
    (each) => each.kind === 'recovery' && each.memberId === me.id,
  );
  return { ...family, me, isKeeper: me.role === 'keeper', recovery };
}

export type FamilyView = NonNullable<ReturnType<typeof useFamily>>;

export function useSyncActions() {
  const { status, family, downloads, arrivals, leftBehindCount, ...actions } = useServices().sync;
  return actions;
}
