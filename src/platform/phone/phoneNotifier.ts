import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NoticePermission, TimedNotice } from '../../types/reminders';
import type { Notifier } from '../Notifier';

const CHANNEL_ID = 'reminders';

// iOS keeps 64 and silently drops the rest.
const CAPACITY = 60;

// iOS throws on a date that has passed by the time that it looks, and Android drops it.
const SHORTEST_WAIT_MS = 2000;

const noticeOf = ({ identifier, content }: Notifications.NotificationRequest): TimedNotice => ({
  id: identifier,
  // iOS gives a date trigger back as an interval, so the time travels in the data.
  fireAt: Number(content.data?.fireAt),
  title: content.title ?? '',
  body: content.body ?? '',
});

const triggerAt = (fireAt: number): Notifications.NotificationTriggerInput =>
  fireAt - Date.now() < SHORTEST_WAIT_MS
    ? { channelId: CHANNEL_ID }
    : {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      };

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Expiry reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function permission(): Promise<NoticePermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createPhoneNotifier(): Notifier {
  // Shown over the open app, or tapped: either may have left the tray since.
  const witnessed = new Map<string, TimedNotice>();
  const witness = ({ request }: Notifications.Notification) =>
    witnessed.set(request.identifier, noticeOf(request));

  Notifications.setNotificationHandler({
    handleNotification(notification) {
      witness(notification);
      return Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      });
    },
  });

  return {
    capacity: CAPACITY,
    permission,

    async schedule(id, fireAt, title, body) {
      if ((await permission()) !== 'granted') return 'denied';
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { fireAt } },
        trigger: triggerAt(fireAt),
      });
      return 'scheduled';
    },

    async cancel(id) {
      witnessed.delete(id);
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async cancelAll() {
      witnessed.clear();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(noticeOf),

    async shown() {
      const inTray = await Notifications.getPresentedNotificationsAsync();
      return [...witnessed.values(), ...inTray.map(({ request }) => noticeOf(request))];
    },

    async requestPermission() {
      // Android 13 asks only once the app has a channel.
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },

    onTap(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        witness(response.notification);
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
    },
  };
}
