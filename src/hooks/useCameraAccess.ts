import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Linking, Platform } from 'react-native';

import { useFeedback } from './useFeedback';

const BROWSER_STEPS = 'Open the site settings beside the address bar, and allow the camera.';

export function useCameraAccess() {
  const [permission, request, refresh] = useCameraPermissions();
  const { attempt, notify } = useFeedback();

  // The user may be coming back from the system's settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => attempt(refresh));
    return () => subscription.remove();
  }, [attempt, refresh]);

  return {
    /** `undefined` until the system has answered. */
    status: permission ? (`${permission.status}` as const) : undefined,
    request: () => attempt(request),
    // A page cannot open its browser's settings.
    openSettings: () =>
      Platform.OS === 'web' ? notify(BROWSER_STEPS) : attempt(() => Linking.openSettings()),
  };
}
