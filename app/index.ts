import { createFirebaseClient } from './src/infrastructure/firebase/firebase-client';
import { parseFirebaseConfig } from './src/infrastructure/firebase/firebase-config';
import { registerApp } from './src/register-app';

registerApp({
  firebase: createFirebaseClient(parseFirebaseConfig(process.env.EXPO_PUBLIC_FIREBASE_CONFIG)),
  pushGateway: null,
});
