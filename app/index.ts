import { createWebPushReceiver } from './src/features/alerts/services/web-push-receiver';
import { createFirebaseClient } from './src/infrastructure/firebase/firebase-client';
import { parseFirebaseConfig } from './src/infrastructure/firebase/firebase-config';
import { registerApp } from './src/register-app';

const firebase = createFirebaseClient(parseFirebaseConfig(process.env.EXPO_PUBLIC_FIREBASE_CONFIG));

registerApp({
  firebase,
  pushGateway: createWebPushReceiver(firebase),
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
});
