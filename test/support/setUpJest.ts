import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { uploadDeviceFile } from './mocks/deviceFiles';
import { resetNetInfo } from './mocks/netInfo';

jest.mock('@gorhom/bottom-sheet', () => require('./mocks/bottomSheet'));
jest.mock('@grpc/grpc-js', () => require('./mocks/grpc'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => require('./mocks/netInfo'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  require('./mocks/flashListLayout'),
);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: jest.fn(), useFonts: () => [true, null] }));
jest.mock('expo-image-manipulator', () => require('./mocks/expoImageManipulator'));
jest.mock('expo-image-picker', () => require('./mocks/expoImagePicker'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path: string) => `engawa://${path}`,
}));
jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageCode: 'en', languageTag: 'en-US' }];
  return { getLocales, useLocales: getLocales };
});
// jest-expo lacks its Android modules. renderApp hands in a fake notifier.
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-video', () => require('./mocks/expoVideo'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ __esModule: true, default: 'WebView', WebView: 'WebView' }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

File.prototype.upload = uploadDeviceFile;

// A screen test waits for the emulators, which can be slow on a busy computer.
configure({ asyncUtilTimeout: 20_000 });

// The query cache's five-minute garbage collection timers would keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  resetNetInfo();
  // The app of the previous test stopped listening before NetInfo was reset.
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
