import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { InteractionManager, Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { createApp } from '@/createApp';
import { createDevicePhotoService } from '@/services/capture/devicePhotoService';
import { createPlatformDependencies } from '@/services/platform/createPlatformDependencies';
import { secureTokenStorage } from '@/services/platform/secureTokenStorage';

import { createFakeBilling } from '../billing.fake';
import { browserPhotoService } from './browserPhotoService';
import { browserKeyValueStorage, browserTokenStorage } from './browserStorage';
import { getApiUrl, getLegalUrls } from './devUrls';

// The default on phones. Without it, a browser keeps the inactive tabs focusable.
enableScreens();

// A deadline makes react-native-web's lists render further rows on a timer, as on phones. Without
// one they wait for an idle callback, which Chromium can withhold, and stop scrolling.
const LIST_RENDER_DEADLINE_MS = 16;
if (Platform.OS === 'web') InteractionManager.setDeadline(LIST_RENDER_DEADLINE_MS);

const platformDependencies = createPlatformDependencies(getApiUrl());
const deviceDependencies =
  Platform.OS === 'web'
    ? {
        tokenStorage: browserTokenStorage,
        keyValueStorage: browserKeyValueStorage,
        photoService: browserPhotoService,
      }
    : { tokenStorage: secureTokenStorage, photoService: createDevicePhotoService() };

registerRootComponent(
  createApp({
    ...platformDependencies,
    ...deviceDependencies,
    billing: createFakeBilling(platformDependencies),
    legalUrls: getLegalUrls(),
  })
);
