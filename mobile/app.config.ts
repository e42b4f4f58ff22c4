import type { ExpoConfig } from 'expo/config';
import english from './locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.engawa';
const ACCENT_COLOR = '#2B4FCB';
// Relative to a workspace's root, so that it also resolves from the config in dev/ that extends this one.
const MOBILE_DIRECTORY = '../mobile';
const ASSET_DIRECTORY = `${MOBILE_DIRECTORY}/assets`;

const config: ExpoConfig = {
  name: 'Engawa',
  slug: 'engawa',
  scheme: 'engawa',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${ASSET_DIRECTORY}/icon.png`,
  locales: { en: `${MOBILE_DIRECTORY}/locales/en.json`, ja: `${MOBILE_DIRECTORY}/locales/ja.json` },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: './GoogleService-Info.plist',
    config: { usesNonExemptEncryption: false },
    infoPlist: english.ios,
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: './google-services.json',
    // A backup would copy the login and the saved résumé off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ASSET_DIRECTORY}/adaptive-icon.png`,
      backgroundImage: `${ASSET_DIRECTORY}/adaptive-icon-background.png`,
      monochromeImage: `${ASSET_DIRECTORY}/adaptive-icon-monochrome.png`,
    },
    // The system's photo picker, camera app and calendar form need none of these.
    blockedPermissions: [
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: `${ASSET_DIRECTORY}/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0D1018' },
      },
    ],
    [
      'expo-notifications',
      { icon: `${ASSET_DIRECTORY}/notification-icon.png`, color: ACCENT_COLOR, defaultChannel: 'default' },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-calendar', { writeOnlyAccess: true, remindersPermission: false }],
    'expo-camera',
    'expo-image-picker',
    // React Native Firebase needs frameworks, and static ones only work with its CocoaPods dependencies.
    ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
  ],
};

export default config;
