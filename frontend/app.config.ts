import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.dishvane';
const CAMERA_PERMISSION = 'Dishvane uses the camera to photograph the menus that you scan.';

const config: ExpoConfig = {
  name: 'Dishvane',
  slug: 'dishvane',
  version: '1.0.0',
  scheme: 'dishvane',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // The local store holds health data, and the server restores it on a new phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#2563EB',
    },
    // The system photo picker needs no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#FAFAFA',
        dark: { backgroundColor: '#121212' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Dishvane reads the menu photos that you choose.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-share-intent',
      {
        iosShareExtensionName: 'Analyze in Dishvane',
        iosActivationRules: {
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsText: true,
        },
        androidIntentFilters: ['text/*'],
      },
    ],
    './plugins/withAsyncStorageLimit',
  ],
  // src/config/readAppConfig.ts validates these.
  extra: {
    API_URL: process.env.API_URL,
    TERMS_URL: process.env.TERMS_URL,
    PRIVACY_URL: process.env.PRIVACY_URL,
  },
};

export default config;
