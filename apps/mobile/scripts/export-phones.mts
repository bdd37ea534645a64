// Proves, with no platform SDK, that the phone app bundles and that its config plugins apply.
import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { appFolder, expo } from './expo.mjs';

// Hermes's compiler does not run on every processor, and bundling is what finds faults.
expo(['export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', 'dist/phones']);

/** Generates the native projects in a copy, since prebuild also rewrites package.json. */
function prebuild(firebaseFiles: Record<string, string>) {
  const copy = join(appFolder, '../../.cache/prebuild');
  rmSync(copy, { recursive: true, force: true });
  mkdirSync(copy, { recursive: true });
  for (const name of ['app.config.ts', 'package.json', 'assets', 'constants']) {
    cpSync(join(appFolder, name), join(copy, name), { recursive: true });
  }
  for (const [name, text] of Object.entries(firebaseFiles)) writeFileSync(join(copy, name), text);
  const keys = {
    FLEET_GOOGLE_MAPS_IOS_KEY: 'ios-key',
    FLEET_GOOGLE_MAPS_ANDROID_KEY: 'android-key',
  };
  expo(['prebuild', '--no-install'], { ...keys, CI: '1', EXPO_NO_GIT_STATUS: '1' }, copy);
  const read = (file: string) => readFileSync(join(copy, file), 'utf8');
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /geo\.API_KEY" android:value="android-key"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(read('ios/Fleet/Info.plist'), /Inter_700Bold\.ttf/);
  assert.match(read('android/gradle.properties'), /AsyncStorage_db_size_in_MB=64/);
  assert.doesNotMatch(read('ios/Fleet/Fleet.entitlements'), /aps-environment/);
  const appDelegate = read('ios/Fleet/AppDelegate.swift');
  assert.match(appDelegate, /provideAPIKey\("ios-key"\)/);
  const startsFirebase = {
    ios: appDelegate.includes('FirebaseApp.configure()'),
    android: read('android/app/build.gradle').includes('firebase.crashlytics'),
  };
  rmSync(copy, { recursive: true });
  return startsFirebase;
}

assert.deepEqual(prebuild({}), { ios: false, android: false });
assert.deepEqual(
  prebuild({
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
  }),
  { ios: true, android: true },
);
