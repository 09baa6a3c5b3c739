import { createFirebaseClient, type FirebaseClient } from '@tafaddal/app/src/infrastructure/firebase/firebase-client';
import { FUNCTIONS_REGION } from '@tafaddal/domain';
import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { Platform } from 'react-native';
import { DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '../ports';

/** The machine that served the app also runs the emulators. */
export const devHost =
  Platform.OS === 'web' ? location.hostname : (Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST);

export const devPorts = getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0));

export function createEmulatorClient(): FirebaseClient {
  const client = createFirebaseClient(
    { apiKey: 'emulator', projectId: DEV_PROJECT_ID },
    `http://${devHost}:${devPorts.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`,
  );
  connectAuthEmulator(client.auth, `http://${devHost}:${devPorts.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, devHost, devPorts.firestore);
  return client;
}
