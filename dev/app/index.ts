import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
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
