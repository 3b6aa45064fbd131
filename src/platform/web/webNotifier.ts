import type { NoticePermission, TimedNotice } from '../../types/reminders';
import type { Notifier } from '../Notifier';

const ICON = '/icons/icon-192.png';

function permission(): NoticePermission {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** `null` where a page may not show one. */
function openNotification({ id, title, body }: TimedNotice): Notification | null {
  if (permission() !== 'granted') return null;
  try {
    return new Notification(title, { body, tag: id, icon: ICON, requireInteraction: true });
  } catch (error) {
    // Chrome on Android grants the permission, then refuses the constructor.
    if (error instanceof TypeError) return null;
    throw error;
  }
}

/** A browser cannot keep a notice for later, so each one is handed over when its time has come. */
export function createWebNotifier(): Notifier {
  const onShow = new Map<string, { notice: TimedNotice; notification: Notification }>();
  let handleTap: ((id: string) => void) | undefined;

  function close(ids: string[]) {
    for (const id of ids) {
      onShow.get(id)?.notification.close();
      onShow.delete(id);
    }
    return Promise.resolve();
  }

  return {
    capacity: 0,
    schedule(id, fireAt, title, body) {
      const notice = { id, fireAt, title, body };
      const notification = openNotification(notice);
      if (!notification) return Promise.resolve('denied');
      notification.addEventListener('click', () => {
        window.focus();
        notification.close();
        handleTap?.(id);
      });
      onShow.set(id, { notice, notification });
      return Promise.resolve('scheduled');
    },
    cancel: (id) => close([id]),
    cancelAll: () => close([...onShow.keys()]),
    pending: () => Promise.resolve([]),
    shown: () => Promise.resolve([...onShow.values()].map(({ notice }) => notice)),
    permission: () => Promise.resolve(permission()),
    async requestPermission() {
      await Notification.requestPermission();
    },
    onTap(listener) {
      handleTap = listener;
    },
  };
}
