import { useHasShutDrawers, useLocks } from '../../hooks/useLocks';
import { Banner } from '../common/Banner';

/** The same whatever the drawers hold, so that it gives nothing away. */
export function ShutDrawersNotice() {
  const { openDrawers } = useLocks();
  if (!useHasShutDrawers()) return null;

  return (
    <Banner
      tone="neutral"
      icon="lock-closed"
      message="Locked drawers are left out."
      action={{ label: 'Unlock', onPress: () => openDrawers() }}
    />
  );
}
