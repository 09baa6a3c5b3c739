import { parseSettings } from '@tafaddal/functions/src/infrastructure/settings';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../dev/paths';
import { runChecks } from './deployment/run-checks';
import { runMain } from './run-main';

runMain(async () => {
  // A variable that is already set is kept, so the project's file overrides `.env` as it does in a deployment.
  for (const name of [`.env.${process.env.GCLOUD_PROJECT}`, '.env']) {
    const filePath = path.join(ROOT_DIRECTORY, 'functions', name);
    if (existsSync(filePath)) process.loadEnvFile(filePath);
  }
  for (const [name, { state, message }] of Object.entries(await runChecks(parseSettings(process.env)))) {
    console.log(`${state.toUpperCase().padEnd(8)}${name.padEnd(16)}${message}`);
    if (state === 'failed') process.exitCode = 1;
  }
});
