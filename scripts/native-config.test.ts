import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { expect, it } from 'vitest';
import { ROOT_DIRECTORY } from '../dev/paths';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './expo-cli';

// Introspection runs the config plugins of `expo prebuild` without writing the native projects.
const { ios, android, locales } = JSON.parse(
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(ROOT_DIRECTORY, 'app'),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    encoding: 'utf8',
  }),
);

function listUsageKeys(entries: object) {
  return Object.keys(entries)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

it('asks on iOS only for the camera, speech and photos, in both languages', () => {
  for (const entries of [ios.infoPlist, locales.ar.ios, locales.en.ios]) {
    expect(listUsageKeys(entries)).toEqual([
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  }
  expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
});

it('adds only the audio and network permissions on Android', () => {
  expect(new Set(android.permissions)).toEqual(
    new Set(['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO'].map((name) => `android.permission.${name}`)),
  );
});

it("leaves the layout direction to the app's language setting", () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.startsWith('ExpoLocalization_'))).toEqual([]);
});

it('adopts the UIScene life cycle', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toHaveProperty(
    'UIWindowSceneSessionRoleApplication',
  );
});
