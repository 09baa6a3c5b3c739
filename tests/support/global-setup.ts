import { getAdminEnvironment, startEmulators } from '@tafaddal/dev/launcher/emulators';
import { getPortOffset } from '@tafaddal/dev/port-offset';

export default async function setUpEmulators() {
  // Set when the emulators are already running, as under `firebase emulators:exec`.
  if (process.env.FIRESTORE_EMULATOR_HOST) return;
  const portOffset = getPortOffset('server');
  const emulators = await startEmulators({ portOffset, only: ['auth', 'firestore'] });
  Object.assign(process.env, getAdminEnvironment(portOffset));
  return () => emulators.stop();
}
