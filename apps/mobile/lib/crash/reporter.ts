// Firebase Crashlytics, in a build that has Firebase's files.
import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function loadReporter() {
  if (!Constants.expoConfig?.extra?.crashReports?.[Platform.OS]) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws at import without its native module
  const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  return (error: Error) => firebase.recordError(crashlytics, error);
}
