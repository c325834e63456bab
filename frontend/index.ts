import { storePlatformSchema } from '@dishvane/core';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { readAppConfig } from '@/config/readAppConfig';
import { createApp } from '@/createApp';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { createDevicePhotoService } from '@/services/capture/devicePhotoService';
import { createPlatformDependencies } from '@/services/platform/createPlatformDependencies';
import { secureTokenStorage } from '@/services/platform/secureTokenStorage';

import { requireStoreBillingModule } from './modules/store-billing';

const { apiUrl, legalUrls } = readAppConfig();

registerRootComponent(
  createApp({
    ...createPlatformDependencies(apiUrl),
    tokenStorage: secureTokenStorage,
    photoService: createDevicePhotoService(),
    billing: createStoreBilling(
      requireStoreBillingModule(),
      storePlatformSchema.parse(Platform.OS)
    ),
    legalUrls,
  })
);
