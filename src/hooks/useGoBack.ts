import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back. With nothing beneath this screen, goes to the first one: Home, or else onboarding. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    const first = navigation.getState()?.routeNames[0];
    if (navigation.canGoBack()) navigation.goBack();
    else if (first) navigation.dispatch(StackActions.replace(first));
  }, [navigation]);
}
