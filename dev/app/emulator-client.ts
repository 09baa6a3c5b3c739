import { createFirebaseClient, type FirebaseClient } from '@tafaddal/app/src/infrastructure/firebase/firebase-client';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { DEV_API_KEY, DEV_PROJECT_ID } from '../ports';
import { devStack } from './dev-stack';

export function createEmulatorClient(): FirebaseClient {
  const { host, ports, urls } = devStack;
  const client = createFirebaseClient({ apiKey: DEV_API_KEY, projectId: DEV_PROJECT_ID }, urls.functions);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  return client;
}
