import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import type { AppConfig } from './src/config/readAppConfig';

const APP_ID = process.env.APP_ID ?? 'com.dishvane.app';
const CAMERA_PERMISSION = 'Dishvane uses the camera to photograph the menus that you scan.';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http(s) URL.' });
const settingsSchema = z.object({
  API_URL: httpUrlSchema,
  TERMS_URL: httpUrlSchema,
  PRIVACY_URL: httpUrlSchema,
});

/** Throws, which fails the export or native build, if a URL is missing or invalid. */
function parseSettings(): AppConfig {
  const { data: settings, error } = settingsSchema.safeParse(process.env);
  if (error) {
    throw new Error(`Invalid frontend/.env (see .env.example):\n${z.prettifyError(error)}`);
  }
  return {
    apiUrl: settings.API_URL.replace(/\/$/, ''),
    legalUrls: { terms: settings.TERMS_URL, privacy: settings.PRIVACY_URL },
  };
}

const config: ExpoConfig = {
  name: 'Dishvane',
  slug: 'dishvane',
  version: '1.1.0',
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
  experiments: { reactCompiler: true },
  extra: parseSettings(),
};

export default config;
