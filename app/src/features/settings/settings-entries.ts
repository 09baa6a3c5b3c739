import type { IconName } from '@/components/ui/icon';
import type { StackParamList } from '@/navigation/routes';
import type { Tone } from '@/theme/theme';

export const SETTINGS_GROUPS = ['business', 'replies', 'team'] as const;

interface SettingsEntry {
  group: (typeof SETTINGS_GROUPS)[number];
  routeName: keyof StackParamList;
  icon: IconName;
  tone: Tone;
}

export const SETTINGS_ENTRIES = [
  { group: 'business', routeName: 'BusinessSettings', icon: 'storefront-outline', tone: 'primary' },
  { group: 'business', routeName: 'Catalog', icon: 'pricetags-outline', tone: 'primary' },
  { group: 'business', routeName: 'Channels', icon: 'chatbubbles-outline', tone: 'primary' },
  { group: 'replies', routeName: 'Faq', icon: 'help-circle-outline', tone: 'primary' },
  { group: 'replies', routeName: 'SavedReplies', icon: 'flash-outline', tone: 'primary' },
  { group: 'replies', routeName: 'AiSettings', icon: 'sparkles', tone: 'assistant' },
  { group: 'team', routeName: 'Team', icon: 'people-outline', tone: 'primary' },
  { group: 'team', routeName: 'AuditLog', icon: 'document-text-outline', tone: 'primary' },
  { group: 'team', routeName: 'Storage', icon: 'server-outline', tone: 'primary' },
] as const satisfies SettingsEntry[];

export type SettingsRouteName = 'Profile' | (typeof SETTINGS_ENTRIES)[number]['routeName'];

/** The menu entry that `routeName` belongs to, or undefined for a route outside Settings. */
export function findSettingsRoute(routeName: string): SettingsRouteName | undefined {
  if (routeName === 'Settings' || routeName === 'Profile') return 'Profile';
  if (routeName === 'AiActivity') return 'AiSettings';
  if (routeName === 'UnansweredQuestions') return 'Faq';
  return SETTINGS_ENTRIES.find((entry) => entry.routeName === routeName)?.routeName;
}
