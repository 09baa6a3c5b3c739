import { createFirebaseClient, type FirebaseClient } from '@tafaddal/app/src/infrastructure/firebase/firebase-client';
import { connectAuthEmulator } from 'firebase/auth';
import { DEV_API_KEY, DEV_PROJECT_ID } from '../ports';
import { devStack } from './dev-stack';

export function createEmulatorClient(): FirebaseClient {
  const { host, ports, urls } = devStack;
  const client = createFirebaseClient({ apiKey: DEV_API_KEY, projectId: DEV_PROJECT_ID }, urls.functions, {
    host: `${host}:${ports.firestore}`,
    ssl: false,
  });
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  return client;
}
