import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from '../types/navigation';
import { followLinks } from './followLinks';
import { STACK_SCREENS } from './stackScreens';

export const linking: LinkingOptions<StackParams> = {
  ...followLinks(),
  prefixes: ['paperkin://'],
  // The iOS share extension hands its files over in a link, which names no screen.
  filter: (url) => !url.includes('://dataUrl='),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        initialRouteName: 'Home',
        screens: { Home: '', Library: 'library', Search: 'search', Settings: 'settings' },
      },
      ...Object.fromEntries(Object.entries(STACK_SCREENS).map(([name, { path }]) => [name, path])),
    },
  },
};
