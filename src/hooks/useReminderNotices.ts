import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { DIGEST_ID } from '../types/reminders';
import type { ReadonlyStore } from '../utils/store';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { useStoreValue } from './useStoreValue';

const MENTION_MS = 10_000;

const inForeground: ReadonlyStore<boolean> = {
  getState: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

/** Opens a tapped notice, and mentions any reminder that the system may not have shown. */
export function useReminderNotices(): void {
  const { reminders, library, locks } = useServices();
  const { attempt, notify } = useFeedback();
  const navigation = useNavigation();
  const { onboarded } = useSettings();
  const tappedId = useStoreValue(reminders.tappedId);
  const hasUnconfirmed = useStoreValue(reminders.hasUnconfirmed);
  // A tap arrives just before the return that may lock the app and discard its screens.
  const isReady = useStoreValue(inForeground) && onboarded;

  const open = (id: string) =>
    attempt(async () => {
      if (id === DIGEST_ID) return navigation.navigate('Expiring');
      navigation.dispatch(StackActions.push('Document', { documentId: id }));
      const mayBeLocked = !library.getState().document(id) && locks.hasShutDrawers.getState();
      if (mayBeLocked) await locks.openDrawers();
    });

  const followTap = useEffectEvent((id: string) => {
    reminders.tappedId.setState(null);
    open(id);
  });
  useEffect(() => {
    if (isReady && tappedId) followTap(tappedId);
  }, [isReady, tappedId]);

  const mention = useEffectEvent(() =>
    attempt(async () => {
      const notice = await reminders.takeUnconfirmed();
      if (!notice) return;
      const action = { label: 'View', onPress: () => open(notice.id) };
      notify(notice.title, { action, durationMs: MENTION_MS });
    }),
  );
  useEffect(() => {
    if (isReady && hasUnconfirmed) mention();
  }, [isReady, hasUnconfirmed]);
}
