import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import mobileConfig from '../mobile/app.config';

const APPLICATION_ID = 'app.engawa.dev';

function isFirebasePlugin(plugin: NonNullable<ExpoConfig['plugins']>[number]): boolean {
  const name = Array.isArray(plugin) ? plugin[0] : plugin;
  return name?.startsWith('@react-native-firebase/') ?? false;
}

/** The app without native Firebase, so that it needs no Firebase project. See `expo.autolinking` too. */
const config: ExpoConfig = {
  ...mobileConfig,
  ios: { ...mobileConfig.ios, bundleIdentifier: APPLICATION_ID, googleServicesFile: undefined },
  android: { ...mobileConfig.android, package: APPLICATION_ID, googleServicesFile: undefined },
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: mobileConfig.icon },
  plugins: mobileConfig.plugins?.filter((plugin) => !isFirebasePlugin(plugin)),
};

export default config;
