import type { ExpoConfig } from 'expo/config';

/** The development preview, for a browser and Expo Go. frontend/app.config.ts is the release. */
const config: ExpoConfig = {
  name: 'Dishvane',
  slug: 'dishvane-dev',
  scheme: 'dishvane',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  web: { output: 'single', favicon: '../frontend/assets/splash-icon.png' },
};

export default config;
