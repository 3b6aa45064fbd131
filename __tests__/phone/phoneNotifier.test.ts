import { Platform } from 'react-native';

import { createPhoneNotifier } from '../../src/platform/phone/phoneNotifier';

// The library's own JavaScript runs. Only the native modules under it are stood in for.
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const system = Object.assign(new core.EventEmitter(), {
    __expo_module_name__: 'Notifications',
    getRegistrationInfoAsync: async () => null,
  });
  return {
    ...core,
    requireNativeModule: (name) =>
      /Notification|Badge|PushToken|Topic/.test(name) ? system : core.requireNativeModule(name),
  };
});
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const system = jest
  .requireMock('expo-modules-core')
  .requireNativeModule('ExpoNotificationScheduler');
const LATER = Date.now() + 86_400_000;

/** As each system hands a request back. */
const request = (identifier) => ({
  identifier,
  content: {
    title: 'Title',
    body: 'Body',
    ...Platform.select({
      ios: { data: { fireAt: LATER } },
      android: { dataString: JSON.stringify({ fireAt: LATER }) },
    }),
  },
});
const notice = (id) => ({ id, fireAt: LATER, title: 'Title', body: 'Body' });

beforeEach(() => {
  const answers = {
    getPermissionsAsync: { granted: true },
    requestPermissionsAsync: { granted: true },
    getAllScheduledNotificationsAsync: [request('waiting')],
    getPresentedNotificationsAsync: [{ request: request('in-tray') }],
    setNotificationChannelAsync: null,
    scheduleNotificationAsync: '',
    cancelScheduledNotificationAsync: null,
    cancelAllScheduledNotificationsAsync: null,
    dismissNotificationAsync: null,
    dismissAllNotificationsAsync: null,
    handleNotificationAsync: null,
  };
  for (const [name, answer] of Object.entries(answers)) system[name] = jest.fn(async () => answer);
  system.getLastNotificationResponse = jest.fn(() => null);
  system.clearLastNotificationResponse = jest.fn();
});

it('schedules under the document’s id, at the instant given', async () => {
  expect(await createPhoneNotifier().schedule('car', LATER, 'Title', 'Body')).toBe('scheduled');
  expect(system.scheduleNotificationAsync).toHaveBeenCalledWith(
    'car',
    { title: 'Title', body: 'Body', sound: true, data: { fireAt: LATER } },
    { type: 'date', timestamp: LATER, channelId: 'reminders' },
  );
});

it('never hands the system a date that has passed', async () => {
  await createPhoneNotifier().schedule('car', Date.now(), 'Title', 'Body');
  expect(system.scheduleNotificationAsync.mock.calls[0][2]).toEqual(
    Platform.OS === 'ios' ? null : { type: 'channel', channelId: 'reminders' },
  );
});

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reports denied without permission (may ask again: %s)', async (canAskAgain, status) => {
  system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
  const notifier = createPhoneNotifier();
  expect(await notifier.permission()).toBe(status);
  expect(await notifier.schedule('car', LATER, 'Title', 'Body')).toBe('denied');
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('has Android’s channel ready when it asks for permission', async () => {
  let channelCount;
  system.requestPermissionsAsync = async () => {
    channelCount = system.setNotificationChannelAsync.mock.calls.length;
  };
  await createPhoneNotifier().requestPermission();
  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

it('reads back what is waiting, what is in the tray and what showed over the app', async () => {
  const notifier = createPhoneNotifier();
  system.emit('onHandleNotification', {
    id: 'over-app',
    notification: { request: request('over-app') },
  });
  expect(await notifier.pending()).toEqual([notice('waiting')]);
  expect(await notifier.shown()).toEqual([notice('over-app'), notice('in-tray')]);
  expect(system.handleNotificationAsync.mock.calls).toMatchObject([
    ['over-app', { shouldShowBanner: true }],
  ]);
});

it('cancels from both the queue and the tray', async () => {
  const notifier = createPhoneNotifier();
  await notifier.cancel('car');
  expect(system.cancelScheduledNotificationAsync).toHaveBeenCalledWith('car');
  expect(system.dismissNotificationAsync).toHaveBeenCalledWith('car');

  await notifier.cancelAll();
  expect(system.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('hears the tap that started the app, and later ones', () => {
  const tapOn = (id) => ({ notification: { request: request(id) } });
  system.getLastNotificationResponse.mockReturnValue(tapOn('cold'));
  const listener = jest.fn();
  createPhoneNotifier().onTap(listener);
  system.emit('onDidReceiveNotificationResponse', tapOn('warm'));

  expect(listener.mock.calls).toEqual([['cold'], ['warm']]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
});
