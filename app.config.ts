import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';
import { brand, darkColors, lightColors } from './src/theme/colors';

const APP_ID = 'app.paperkin';
const APP_GROUP = `group.${APP_ID}`;

const CAMERA_USE = 'Paperkin uses the camera to scan your documents. They are read on this device.';
const PHOTOS_USE = 'Paperkin opens the photos that you choose, to file them as documents.';
const SAVE_PHOTO_USE = 'Paperkin saves a copy to your photos when you ask it to.';
const FACE_ID_USE = 'Paperkin uses Face ID to open the app and any drawer that you have locked.';

const SHARED_TYPES = ['image/*', 'application/pdf'];
const MOST_SHARED_FILES = 50;

const WIDGET = { name: 'Expiring', description: 'The next three documents to expire.' };
const WIDGET_TITLE = 'Expiring soon';

const config: ExpoConfig = {
  name: 'Paperkin',
  slug: 'paperkin',
  scheme: 'paperkin',
  description,
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSPhotoLibraryAddUsageDescription: SAVE_PHOTO_USE },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: brand.ground },
    allowBackup: false,
    // Libraries ask for these. Photos come through the system's picker, which needs no permission.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/withTidyEntitlements.ts',
    './plugins/withoutIosBackup.ts',
    './plugins/withoutMlKitMetrics.ts',
    'expo-background-task',
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USE }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_USE }],
    // Shows the app's Documents folder, where backups can go, in Files. The library is kept elsewhere.
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brand.ground }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: lightColors.page,
        dark: { backgroundColor: darkColors.page },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_USE, cameraPermission: CAMERA_USE, microphonePermission: false },
    ],
    [
      'expo-share-intent',
      {
        iosAppGroupIdentifier: APP_GROUP,
        iosShareExtensionName: 'Add to Paperkin',
        iosActivationRules: {
          NSExtensionActivationSupportsImageWithMaxCount: MOST_SHARED_FILES,
          NSExtensionActivationSupportsFileWithMaxCount: MOST_SHARED_FILES,
        },
        androidIntentFilters: SHARED_TYPES,
        androidMultiIntentFilters: SHARED_TYPES,
      },
    ],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: APP_GROUP,
        widgets: [
          {
            ...WIDGET,
            displayName: WIDGET_TITLE,
            ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...WIDGET,
            label: WIDGET_TITLE,
            minWidth: '250dp',
            minHeight: '110dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 1_800_000,
          },
        ],
      },
    ],
  ],
};

export default config;
