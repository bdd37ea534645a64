// Expo's settings for iOS, Android and the web console.
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fleet',
  slug: 'fleet',
  scheme: 'fleet',
  userInterfaceStyle: 'dark',
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
};

export default config;
