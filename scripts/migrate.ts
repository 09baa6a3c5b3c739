import { systemClock } from '@tafaddal/functions/src/infrastructure/clock';
import { parseMigrationSettings } from '@tafaddal/functions/src/infrastructure/settings';
import { migrateDatabase } from '@tafaddal/functions/src/migration/migrate-database';
import { MIGRATION_STEPS } from '@tafaddal/functions/src/migration/migration-steps';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { runMain } from './run-main';

runMain(async () => {
  const settings = parseMigrationSettings(process.env);
  // The Admin SDK reads FIRESTORE_EMULATOR_HOST itself.
  const host = process.env.FIRESTORE_EMULATOR_HOST || 'Google Cloud';
  console.log(`Migrating GCLOUD_PROJECT=${settings.GCLOUD_PROJECT} on ${host}`);
  const db = getFirestore(initializeApp({ projectId: settings.GCLOUD_PROJECT }));
  await migrateDatabase({ db, clock: systemClock, settings }, { steps: MIGRATION_STEPS, reportProgress: console.log });
  await db.terminate();
});
