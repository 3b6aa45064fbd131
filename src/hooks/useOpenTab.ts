import {
  NavigationContainerRefContext,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { useContext } from 'react';

import type { TabParams } from '../types/navigation';

/** Closes the screens that cover the tabs, then opens a tab. */
export function useOpenTab() {
  const root = useContext(NavigationContainerRefContext);
  const areTabsInView = () => root?.getRootState()?.routes.at(-1)?.name === 'Tabs';

  return (tab: NavigatorScreenParams<TabParams>) => {
    const open = () => {
      if (areTabsInView()) root?.navigate('Tabs', tab);
    };
    if (areTabsInView()) return open();

    // Done in one step, this would overwrite the browser's entry for the tab beneath, and Back
    // could then leave the app.
    root?.dispatch(StackActions.popTo('Tabs'));
    setTimeout(open);
  };
}
