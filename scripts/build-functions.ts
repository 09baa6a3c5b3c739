import { copyFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../dev/paths';
import { bundleFunctions, PRODUCTION_FUNCTIONS_BUILD } from './bundle-functions';
import { runMain } from './run-main';

const SETTINGS_FILE_NAME = /^\.env(?!\.example$)/;

/** The Firebase CLI reads a deployment's settings from the directory that it deploys. */
async function copySettingsFiles(outputDirectory: string): Promise<void> {
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'functions');
  for (const name of await readdir(sourceDirectory)) {
    if (SETTINGS_FILE_NAME.test(name)) {
      await copyFile(path.join(sourceDirectory, name), path.join(outputDirectory, name));
    }
  }
}

runMain(async () => {
  const { outputDirectory } = PRODUCTION_FUNCTIONS_BUILD;
  await bundleFunctions(PRODUCTION_FUNCTIONS_BUILD);
  await copySettingsFiles(outputDirectory);
  console.log(`Built ${outputDirectory}`);
});
