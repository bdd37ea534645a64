// Expo's settings for iOS, Android and the web console. docs/phone-app.md explains each input.
import 'tsx/cjs'; // Lets this file import TypeScript.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';
import { colors } from './constants/colors';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const appId = process.env.FLEET_APP_ID ?? 'org.example.fleet';

const mapKeys = {
  ios: process.env.FLEET_GOOGLE_MAPS_IOS_KEY,
  android: process.env.FLEET_GOOGLE_MAPS_ANDROID_KEY,
};

const ifPresent = (file: string) => (existsSync(join(__dirname, file)) ? `./${file}` : undefined);
const firebaseFiles = {
  ios: ifPresent('GoogleService-Info.plist'),
  android: ifPresent('google-services.json'),
};
const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const interFaces = ['400Regular', '600SemiBold', '700Bold'].map((face) => ({
  path: require.resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`),
  weight: parseInt(face),
}));

const config: ExpoConfig = {
  name: 'Fleet',
  slug: 'fleet',
  scheme: 'fleet',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.screen,
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles.android,
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: colors.accent,
    },
  },
  web: { bundler: 'metro', output: 'single' },
  extra: {
    googleMaps: { ios: Boolean(mapKeys.ios), android: Boolean(mapKeys.android) },
    crashReports: { ios: Boolean(firebaseFiles.ios), android: Boolean(firebaseFiles.android) },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 96, backgroundColor: colors.screen },
    ],
    [
      'expo-font',
      {
        ios: { fonts: interFaces.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Inter', fontDefinitions: interFaces }] },
      },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: mapKeys.ios, androidGoogleMapsApiKey: mapKeys.android },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: colors.accent }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Fleet uses the camera to photograph licenses and inspection papers.',
        photosPermission: 'Fleet attaches the photos that you choose to compliance records.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    'expo-video',
    '@react-native-community/datetimepicker',
    ...(firebaseFiles.ios || firebaseFiles.android ? firebasePlugins : []),
  ],
};

/** A large fleet's offline map would fill Android's default of 6 MB, and block queued actions. */
const withRoomyStorage = (base: ExpoConfig) =>
  withGradleProperties(base, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((line) => !('key' in line && line.key === key));
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '64' }] };
  });

/** Notifications are local, and a free Apple account cannot sign an app that claims remote ones. */
const withoutRemotePush = (base: ExpoConfig) =>
  withEntitlementsPlist(base, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutRemotePush(withRoomyStorage(config));
