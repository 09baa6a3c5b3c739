import { SECOND_MS, type PushPayload } from '@tafaddal/domain';
import type { DevicePermission } from './device-notifications.types';

/** In a browser the service worker shows the notifications, and the page only plays a sound. */
export const HAS_LOCAL_NOTIFICATIONS = false;

const CHIME_FREQUENCIES_HZ = [880, 1175];
const NOTE_INTERVAL_S = 0.14;
const NOTE_DURATION_S = 0.5;

export async function getPermission(): Promise<DevicePermission> {
  if ('PushManager' in window && 'serviceWorker' in navigator) {
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  }
  // Only Safari defines `standalone`; it is false in a tab.
  return 'standalone' in navigator && !navigator.standalone ? 'needs_install' : 'unsupported';
}

export async function requestPermission(): Promise<void> {
  await Notification.requestPermission();
}

/** A browser mutes the chime until the user has interacted with the page. */
export async function announceNotification({ priority }: PushPayload): Promise<void> {
  if (priority === 'silent') return;
  const context = new AudioContext();
  CHIME_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = index * NOTE_INTERVAL_S;
    const oscillator = new OscillatorNode(context, { frequency });
    const envelope = new GainNode(context);
    envelope.gain.setValueAtTime(0.25, startTime).exponentialRampToValueAtTime(0.001, startTime + NOTE_DURATION_S);
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start(startTime);
    oscillator.stop(startTime + NOTE_DURATION_S);
  });
  setTimeout(() => void context.close(), 2 * SECOND_MS);
}

export function onLocalNotificationOpened(): () => void {
  return () => undefined;
}

export async function dismissNotifications(): Promise<void> {
  if ((await getPermission()) !== 'granted') return;
  const registration = await navigator.serviceWorker.getRegistration();
  for (const notification of (await registration?.getNotifications()) ?? []) notification.close();
}
