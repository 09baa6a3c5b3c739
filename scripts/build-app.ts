import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseFirebaseConfig } from '@tafaddal/app/src/infrastructure/firebase/firebase-config';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../dev/paths';
import { exportApp } from './expo-cli';
import { runMain } from './run-main';

runMain(async () => {
  const projectDirectory = path.join(ROOT_DIRECTORY, 'app');
  const outputDirectory = path.join(BUILD_DIRECTORY, 'app');
  const environmentFile = path.join(projectDirectory, '.env');
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
  const { projectId } = parseFirebaseConfig(process.env.EXPO_PUBLIC_FIREBASE_CONFIG);

  // Metro's cache key omits the EXPO_PUBLIC_ values that it inlines, so a cached module could hold another config.
  const args = ['--platform', 'all', '--clear'];
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');

  console.log(`Exporting the web, iOS and Android bundles for the Firebase project ${projectId}…`);
  await exportApp({ projectDirectory, outputDirectory, args, treeShaking: true });
  console.log(`Built ${outputDirectory}`);
});
