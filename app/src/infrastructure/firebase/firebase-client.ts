import { FUNCTIONS_REGION } from '@tafaddal/domain';
import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { FirestoreConnection } from '../firestore/sdk/firestore-connection';
import { authPersistence } from './auth-persistence';
import type { FirebaseConfig } from './firebase-config';

export interface LazyFirestore {
  /** Loads the SDK, which is a quarter of the app's code. After a failed download, the next call tries again. */
  connect(): Promise<FirestoreConnection>;
}

export interface FirebaseClient {
  auth: Auth;
  firestore: LazyFirestore;
  functions: Functions;
  /** The base URL of the callable and HTTP functions, without a trailing slash. */
  functionsUrl: string;
}

export function createFirebaseClient(
  config: FirebaseConfig,
  functionsUrl = `https://${FUNCTIONS_REGION}-${config.projectId}.cloudfunctions.net`,
  firestoreSettings: FirestoreSettings = {},
): FirebaseClient {
  const app = initializeApp(config);
  let connection: FirestoreConnection | undefined;
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: {
      async connect() {
        const { createConnection } = await import('../firestore/sdk/firestore-connection');
        return (connection ??= createConnection(app, firestoreSettings));
      },
    },
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl,
  };
}
