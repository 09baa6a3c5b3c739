import { FUNCTIONS_REGION } from '@tafaddal/domain';
import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { authPersistence } from './auth-persistence';
import type { FirebaseConfig } from './firebase-config';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The base URL of the callable and HTTP functions, without a trailing slash. */
  functionsUrl: string;
}

export function createFirebaseClient(
  config: FirebaseConfig,
  functionsUrl = `https://${FUNCTIONS_REGION}-${config.projectId}.cloudfunctions.net`,
): FirebaseClient {
  const app = initializeApp(config);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl,
  };
}
