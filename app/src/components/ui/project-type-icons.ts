import type { ProjectType } from '@tafaddal/domain';
import type { IconName } from './icon';

export const PROJECT_TYPE_ICONS: Record<ProjectType, IconName> = {
  shop: 'storefront-outline',
  clinic: 'medkit-outline',
};
