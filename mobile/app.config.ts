import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Engawa',
  slug: 'engawa',
  scheme: 'engawa',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../mobile/assets/icon.png',
};

export default config;
