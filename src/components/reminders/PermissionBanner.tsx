import { Linking, Platform } from 'react-native';

import { useFeedback } from '../../hooks/useFeedback';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Banner } from '../common/Banner';

const CONSEQUENCE = 'Paperkin can remind you only when you open it.';

export function PermissionBanner() {
  const { status, request } = useNotificationPermission();
  const { attempt } = useFeedback();
  const look = {
    tone: 'warning',
    icon: 'notifications-off',
    title: 'Notifications are off',
  } as const;

  if (status === 'granted') return null;
  if (status === 'undetermined') {
    return (
      <Banner {...look} message={CONSEQUENCE} action={{ label: 'Turn on', onPress: request }} />
    );
  }
  // A page cannot open its browser's settings.
  if (Platform.OS === 'web') {
    return (
      <Banner
        {...look}
        message={`${CONSEQUENCE} Allow them in the site settings, beside the address bar.`}
      />
    );
  }
  const openSettings = () => attempt(() => Linking.openSettings());
  return (
    <Banner
      {...look}
      message={CONSEQUENCE}
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  );
}
