import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tafaddal',
  slug: 'tafaddal',
  version: '1.0.0',
  scheme: 'tafaddal',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.tafaddal.inbox', supportsTablet: true },
  android: { package: 'app.tafaddal.inbox' },
  web: { output: 'single', lang: 'ar' },
};

export default config;
