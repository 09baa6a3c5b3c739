import { isolateText, type InvitationSummary } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/infrastructure/i18n/formatters.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useInvitationResponse } from '../hooks/invitation-response.hook';
import { getRoleName } from '../services/role-name';
import { PermissionList } from './permission-list';
import { RoleBadge } from './role-badge';

interface InvitationCardProps {
  invitation: InvitationSummary;
  onSettled: () => unknown;
}

export function InvitationCard({ invitation, onSettled }: InvitationCardProps): ReactNode {
  const { t } = useTranslation('team');
  const { formatDate } = useFormatters();
  const { acceptInvitation, declineInvitation, isAccepting, isDeclining } = useInvitationResponse(
    invitation,
    onSettled,
  );
  const { projectId, projectName, projectType, inviterName } = invitation;
  const expiryDate = formatDate(new Date(invitation.expiresAt), invitation.projectTimezone, 'dayMonth');
  return (
    <Card>
      <Column gap="md" padding="xs">
        <Row gap="md">
          <Avatar name={projectName} seed={projectId} size={52} />
          <Column flex>
            <Text role="heading" aria-level={2} variant="heading">
              {projectName}
            </Text>
            <Text variant="secondary" color="textMuted">
              {t(`projectTypes.${projectType}`)} · {t('invitations.from', { name: isolateText(inviterName) })}
            </Text>
          </Column>
        </Row>
        <Row gap="xs" wrap>
          <RoleBadge roleName={getRoleName(invitation, projectType)} />
          <Badge icon="time-outline" label={t('list.expires', { date: expiryDate })} />
        </Row>
        <Divider />
        <Text variant="secondary" color="textMuted">
          {t('invitations.offered')}
        </Text>
        <PermissionList grant={invitation} channels={invitation.channels} />
        <Row gap="sm" wrap>
          <Button
            flex
            label={t('invitations.accept')}
            isLoading={isAccepting}
            disabled={isDeclining}
            onPress={acceptInvitation}
          />
          <Button
            variant="secondary"
            label={t('invitations.decline')}
            isLoading={isDeclining}
            disabled={isAccepting}
            onPress={declineInvitation}
          />
        </Row>
      </Column>
    </Card>
  );
}
