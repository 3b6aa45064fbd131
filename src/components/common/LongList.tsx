import { FlashList } from '@shopify/flash-list';
import { Activity, type ComponentProps } from 'react';
import { Platform } from 'react-native';

import { useIsCovered } from '../../hooks/useIsCovered';

/**
 * A FlashList that rests while its screen is covered. In a browser its rows then measure nothing,
 * and it would mount every one of them in trying to fill the view.
 */
export function LongList<Item>(props: ComponentProps<typeof FlashList<Item>>) {
  const isHidden = useIsCovered() && Platform.OS === 'web';
  return (
    <Activity mode={isHidden ? 'hidden' : 'visible'}>
      <FlashList {...props} />
    </Activity>
  );
}
