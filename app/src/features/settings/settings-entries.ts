import type { IconName } from '@/components/ui/icon';
import type { StackParamList } from '@/navigation/routes';
import type { Tone } from '@/theme/theme';

export const SETTINGS_ENTRIES = [
  { routeName: 'BusinessSettings', icon: 'storefront-outline', tone: 'primary' },
  { routeName: 'Catalog', icon: 'pricetags-outline', tone: 'primary' },
  { routeName: 'Faq', icon: 'help-circle-outline', tone: 'primary' },
  { routeName: 'SavedReplies', icon: 'flash-outline', tone: 'primary' },
  { routeName: 'Channels', icon: 'chatbubbles-outline', tone: 'primary' },
  { routeName: 'AiSettings', icon: 'sparkles', tone: 'assistant' },
  { routeName: 'Team', icon: 'people-outline', tone: 'primary' },
  { routeName: 'AuditLog', icon: 'document-text-outline', tone: 'primary' },
  { routeName: 'Storage', icon: 'server-outline', tone: 'primary' },
] as const satisfies { routeName: keyof StackParamList; icon: IconName; tone: Tone }[];

export type SettingsRouteName = 'Profile' | (typeof SETTINGS_ENTRIES)[number]['routeName'];

/** The menu entry that `routeName` belongs to, or undefined for a route outside Settings. */
export function findSettingsRoute(routeName: string): SettingsRouteName | undefined {
  if (routeName === 'Settings' || routeName === 'Profile') return 'Profile';
  if (routeName === 'AiActivity') return 'AiSettings';
  if (routeName === 'UnansweredQuestions') return 'Faq';
  return SETTINGS_ENTRIES.find((entry) => entry.routeName === routeName)?.routeName;
}
