import { parseFirebaseConfig } from '@tafaddal/app/src/infrastructure/firebase/firebase-config';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../dev/paths';
import { exportApp } from './expo-cli';
import { runMain } from './run-main';

runMain(async () => {
  const projectDirectory = path.join(ROOT_DIRECTORY, 'app');
  const outputDirectory = path.join(BUILD_DIRECTORY, 'app');
  const environmentFile = path.join(projectDirectory, '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
  const firebaseConfig = parseFirebaseConfig(process.env.EXPO_PUBLIC_FIREBASE_CONFIG);
  const privacyPolicyUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;
  if (privacyPolicyUrl && !/^https:\/\/\S+$/.test(privacyPolicyUrl)) {
    throw new Error(`EXPO_PUBLIC_PRIVACY_POLICY_URL=${privacyPolicyUrl} is invalid: expected an https URL`);
  }

  // Metro's cache key omits the EXPO_PUBLIC_ values that it inlines, so each config needs its own cache.
  const configJson = JSON.stringify([firebaseConfig, privacyPolicyUrl]);
  const configHash = createHash('sha256').update(configJson).digest('hex').slice(0, 16);
  const cacheDirectory = path.join(tmpdir(), `tafaddal-build-${configHash}`);
  mkdirSync(cacheDirectory, { recursive: true });

  const nativeArgs = ['--platform', 'ios', '--platform', 'android'];
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') nativeArgs.push('--no-bytecode');

  console.log(`Exporting the web, iOS and Android bundles for the Firebase project ${firebaseConfig.projectId}…`);
  const targets = {
    web: { args: ['--platform', 'web'], optimizeForWeb: true },
    // A phone does not download its bundle, so tree shaking is not worth its minutes there.
    native: { args: nativeArgs, optimizeForWeb: false },
  };
  for (const [name, target] of Object.entries(targets)) {
    await exportApp({ ...target, projectDirectory, cacheDirectory, outputDirectory: path.join(outputDirectory, name) });
  }
  console.log(`Built ${outputDirectory}`);
});
