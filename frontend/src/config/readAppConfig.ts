import Constants from 'expo-constants';

import type { AppDependencies } from '@/services/dependencies';

export type AppConfig = Pick<AppDependencies, 'apiUrl' | 'legalUrls'>;

/** Returns the settings that app.config.ts embedded in the native build. */
export function readAppConfig(): AppConfig {
  // app.config.ts fails the build unless `extra` is a valid AppConfig.
  const { apiUrl, legalUrls } = Constants.expoConfig?.extra as AppConfig;
  return { apiUrl, legalUrls };
}
