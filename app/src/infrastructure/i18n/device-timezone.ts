import { getCalendars } from 'expo-localization';

export function getDeviceTimezone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
