import { isolateText, type Grant, type InvitationSummary, type Permission } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useChannelLabel } from '@/infrastructure/i18n/channel-label.hook';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { PERMISSION_ICONS } from './permission-icons';

interface PermissionListProps {
  grant: Grant;
  /** Includes the channels of `grant`. */
  channels?: InvitationSummary['channels'];
}

/** Describes `grant` to the user who holds it or is offered it. */
export function PermissionList({ grant, channels = [] }: PermissionListProps): ReactNode {
  const { t } = useTranslation('team');
  const { formatList } = useFormatters();
  const getChannelLabel = useChannelLabel(channels);
  const channelLabels = channels.filter(({ id }) => grant.channelIds?.includes(id)).map(getChannelLabel);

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
            {permission === 'inbox' && channelLabels.length > 0 && (
              <Text variant="secondary" color="textMuted">
                {t('channels.only', { names: formatList(channelLabels.map(isolateText)) })}
              </Text>
            )}
          </Column>
        </Row>
      ))}
    </Column>
  );
}
