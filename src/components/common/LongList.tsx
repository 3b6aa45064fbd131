import { FlashList } from '@shopify/flash-list';
import { Activity, type ComponentProps, useState } from 'react';
import { Platform } from 'react-native';

import { useIsCovered } from '../../hooks/useIsCovered';
import { useTheme } from '../../hooks/useTheme';

/**
 * A FlashList that rests while its screen is covered. In a browser its rows then measure nothing,
 * and it would mount every one of them in trying to fill the view.
 */
export function LongList<Item>(props: ComponentProps<typeof FlashList<Item>>) {
  const isHidden = useIsCovered() && Platform.OS === 'web';
  // React does not tell memoised rows at rest that the theme has changed.
  const { dark } = useTheme();

  // A resting list keeps its row indexes, so one that has lost rows meanwhile starts afresh.
  const count = props.data?.length ?? 0;
  const [seen, setSeen] = useState({ count, isHidden, life: 0 });
  if (seen.count !== count || seen.isHidden !== isHidden) {
    const hasShrunkAtRest = count < seen.count && (isHidden || seen.isHidden);
    setSeen({ count, isHidden, life: seen.life + Number(hasShrunkAtRest) });
  }

  return (
    <Activity mode={isHidden ? 'hidden' : 'visible'}>
      <FlashList key={`${seen.life} ${dark}`} {...props} />
    </Activity>
  );
}
