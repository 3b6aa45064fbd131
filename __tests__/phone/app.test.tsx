import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { scheduleNotificationAsync } from 'expo-notifications';
import { create } from 'zustand';

import { systemClock } from '../../src/platform/Clock';
import { paper } from '../support/scriptedEngine';

const PATIENCE = { timeout: 20_000 };

const mockShareSheet = create((set) => ({
  shareIntent: {},
  resetShareIntent: () => set({ shareIntent: {} }),
}));

// Only what is native is replaced. The engine's page has its own tests, in a browser.
jest.mock('../../src/platform/phone/phonePageEngine', () => ({
  createPhonePageEngine: (media) => ({
    engine: jest.requireActual('../support/scriptedEngine').scriptedEngine(media),
    EngineHost: () => null,
  }),
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () =>
    new (jest.requireActual('../../dev/FakeKeyValueStore').FakeKeyValueStore)(),
}));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('@react-native-ai/apple', () => ({}));
jest.mock('expo-background-task', () => ({ unregisterTaskAsync: async () => undefined }));
jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ status: 'granted' }] }));
jest.mock('expo-crypto', () => {
  const { randomUUID, subtle } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: subtle.digest.bind(subtle),
  };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: 'Image' }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  getPresentedNotificationsAsync: async () => [],
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: async () => undefined,
  disableAppSwitcherProtectionAsync: async () => undefined,
}));
jest.mock('expo-share-intent', () => ({ useShareIntent: () => mockShareSheet() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: jest.fn() }) }));
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: jest.fn(),
}));
jest.mock('react-native-share', () => ({}));

async function inCache(content) {
  const file = new File(Paths.cache, `${content.kind}.pdf`);
  file.write(await paper(content).read());
  return file;
}

const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);

// The app's daily timers set themselves again, and would keep Jest from ever ending.
const timers = jest.spyOn(systemClock, 'after');
afterAll(() => timers.mock.results.forEach(({ value: stop }) => stop()));

it('files a picked and a shared document from the production entry', async () => {
  const errors = jest.spyOn(console, 'error');
  const press = async (name) => fireEvent.press(await find('button', name));
  await import('../../index');
  const [[App]] = jest.mocked(registerRootComponent).mock.calls;
  render(<App />);
  await press('Get started');

  const picked = await inCache({
    kind: 'passport',
    docType: 'Passport',
    owner: 'Asha Rao',
    expiry: '2090-05-01',
  });
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ uri: picked.uri, name: picked.name }] });
  await press('Add document');
  await press(/^Files/);
  await find('checkbox', /Add Asha Rao as new person/);
  await press('Save');
  await find('button', 'Renew');
  expect(screen.getByRole('heading', { name: 'Passport – Asha Rao' })).toBeVisible();
  expect(picked.exists).toBe(false);

  const shared = await inCache({ kind: 'pan', docType: 'PAN Card', owner: 'RAO ASHA' });
  act(() =>
    mockShareSheet.setState({
      shareIntent: { files: [{ path: shared.uri, fileName: shared.name }] },
    }),
  );
  await find('heading', 'PAN Card – Asha Rao');

  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled(), PATIENCE);
  expect(errors).not.toHaveBeenCalled();
}, 300_000);
