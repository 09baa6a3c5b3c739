import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import type { RoleName } from '../services/role-name';

const ROLE_ICONS: Record<RoleName, IconName> = {
  owner: 'key',
  manager: 'shield-checkmark',
  sales: 'bag-handle',
  reception: 'calendar',
  agent: 'headset',
  custom: 'options',
};

export function RoleBadge({ roleName }: { roleName: RoleName }): ReactNode {
  const { t } = useTranslation('team');
  return (
    <Badge
      label={t(`roles.${roleName}`)}
      icon={ROLE_ICONS[roleName]}
      tone={roleName === 'owner' ? 'success' : 'primary'}
    />
  );
}
