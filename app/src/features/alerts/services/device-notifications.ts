import { getNotificationTag, type PushPayload } from '@tafaddal/domain';
import * as Notifications from 'expo-notifications';
import { i18n } from '@/infrastructure/i18n/i18n';
import type { DevicePermission } from './device-notifications.types';

/** The phone app has no push, and shows its own notifications while it runs. */
export const HAS_LOCAL_NOTIFICATIONS: boolean = true;

Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isAudible = request.content.data?.priority !== 'silent';
    return { shouldShowBanner: isAudible, shouldPlaySound: isAudible, shouldShowList: true, shouldSetBadge: false };
  },
});

/** Android takes the sound from the channel, and asks for permission only once a channel exists. */
async function createChannels(): Promise<void> {
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync('audible', {
    name: i18n.t('alerts:channels.audible'),
    importance: HIGH,
  });
  await Notifications.setNotificationChannelAsync('silent', {
    name: i18n.t('alerts:channels.silent'),
    importance: LOW,
  });
}

export async function getPermission(): Promise<DevicePermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestPermission(): Promise<void> {
  await createChannels();
  await Notifications.requestPermissionsAsync();
}

export async function announceNotification(payload: PushPayload): Promise<void> {
  const isAudible = payload.priority !== 'silent';
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: getNotificationTag(payload),
    content: { title: payload.title, body: payload.body, sound: isAudible, data: { ...payload } },
    trigger: { channelId: isAudible ? 'audible' : 'silent' },
  });
}

/** Returns the function that removes `callback`. */
export function onLocalNotificationOpened(callback: (payload: PushPayload) => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
    callback(notification.request.content.data as unknown as PushPayload),
  );
  return () => subscription.remove();
}

export function dismissNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
