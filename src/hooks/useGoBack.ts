import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or Home when nothing lies beneath this screen. */
export function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Tabs'));
  }, [navigation]);
}
