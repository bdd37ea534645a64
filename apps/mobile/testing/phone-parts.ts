// Stand-ins for the parts of a phone that Node lacks. The network is real.
/* eslint-disable @typescript-eslint/no-require-imports -- Jest's mock factories cannot import */
jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
  const getItem = async (key) => {
    const value = await storage.getItem(key);
    if (Buffer.byteLength(value ?? '') > 2e6) throw new Error('Row too big for Android');
    return value;
  };
  return { ...storage, getItem };
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { extra: { googleMaps: { ios: true, android: true } } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('expo-file-system', () => require('./files'));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true }],
  getLocales: () => [{ languageTag: 'en-DE', regionCode: 'DE' }],
}));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-network', () => require('./radio').expoNetwork);

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6, MAX: 7 },
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

// The build that phones get. In the one that Jest would pick, the gesture has no worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The sheet needs more of Reanimated than that library's stand-in has.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

jest.mock('expo-video', () => require('./video'));

jest.mock('react-native-maps', () => require('./maps'));
