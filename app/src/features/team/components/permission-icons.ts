import type { Permission } from '@tafaddal/domain';
import type { IconName } from '@/components/ui/icon';

export const PERMISSION_ICONS: Record<Permission, IconName> = {
  inbox: 'chatbubbles-outline',
  orders: 'bag-handle-outline',
  appointments: 'calendar-outline',
  analytics: 'stats-chart-outline',
  settings: 'settings-outline',
  team: 'people-outline',
};
