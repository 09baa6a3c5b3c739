import type { Grant, Permission } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { PERMISSION_ICONS } from './permission-icons';

/** Describes `grant` to the user who holds it or is offered it. */
export function PermissionList({ grant }: { grant: Grant }): ReactNode {
  const { t } = useTranslation('team');

  function getDescription(permission: Permission): string {
    if (permission === 'inbox' && grant.inboxScope === 'assigned') return t('invitations.assignedScope');
    return permission === 'team' ? t('invitations.teamPermission') : t(`permissions.${permission}.description`);
  }

  if (grant.permissions.length === 0) return <Text color="textMuted">{t('invitations.basics')}</Text>;
  return (
    <Column gap="sm">
      {grant.permissions.map((permission) => (
        <Row key={permission} gap="md">
          <IconTile icon={PERMISSION_ICONS[permission]} />
          <Column flex>
            <Text variant="label">{t(`permissions.${permission}.label`)}</Text>
            <Text variant="secondary" color="textMuted">
              {getDescription(permission)}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
