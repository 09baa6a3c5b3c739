import { canManageMember, isInvitationExpired } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast.store';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useProjectFormatters } from '@/infrastructure/session/project-formatters.hook';
import { useMember, useProject } from '@/infrastructure/session/session.hook';
import { useGrantFormatter } from '../hooks/grant-formatter.hook';
import { getRoleName } from '../services/role-name';
import type { NamedMember } from '../services/team-list';
import { RoleBadge } from './role-badge';

function PermissionSummary({ member }: { member: NamedMember }): ReactNode {
  const { t } = useTranslation('team');
  const formatGrant = useGrantFormatter();
  return (
    <Text variant="caption" color="textMuted">
      {member.role === 'owner' ? t('list.allPermissions') : formatGrant(member)}
    </Text>
  );
}

function ExpiryBadge({ expiresAt }: { expiresAt: Date }): ReactNode {
  const { t } = useTranslation('team');
  const { formatDate } = useProjectFormatters();
  if (isInvitationExpired({ expiresAt }, new Date())) {
    return <Badge tone="danger" icon="alert-circle-outline" label={t('list.expired')} />;
  }
  return (
    <Badge tone="warning" icon="time-outline" label={t('list.expires', { date: formatDate(expiresAt, 'dayMonth') })} />
  );
}

function LockButton({ member, isSelf }: { member: NamedMember; isSelf: boolean }): ReactNode {
  const { t } = useTranslation('team');
  const employeeReason = isSelf ? 'self' : 'other';
  const message = t(`list.lockReasons.${member.role === 'owner' ? 'owner' : employeeReason}`);
  return (
    <IconButton
      icon="lock-closed-outline"
      color="textMuted"
      label={t('list.locked', { name: member.name })}
      onPress={() => showToast({ message, tone: 'neutral' })}
    />
  );
}

interface MemberRowProps {
  member: NamedMember;
  hasPendingAction: boolean;
  onEdit: () => void;
  onOpenMenu: () => void;
}

/** A member or an invitation. */
export function MemberRow({ member, hasPendingAction, onEdit, onOpenMenu }: MemberRowProps): ReactNode {
  const { t } = useTranslation('team');
  const { formatDate } = useProjectFormatters();
  const project = useProject();
  const currentMember = useMember();
  const isSelf = member.id === currentMember.id;
  const isManageable = canManageMember(currentMember, member);
  const roleBadge = <RoleBadge roleName={getRoleName(member, project.type)} />;
  return (
    <ListRow
      leading={<Avatar name={member.name} seed={member.id} />}
      onPress={isManageable ? onEdit : undefined}
      actions={
        isManageable ? (
          <IconButton
            icon="ellipsis-vertical"
            label={t('list.options', { name: member.name })}
            isLoading={hasPendingAction}
            onPress={onOpenMenu}
          />
        ) : (
          <LockButton member={member} isSelf={isSelf} />
        )
      }
    >
      <Row gap="xs" wrap>
        <Text variant="label">{member.name}</Text>
        {isSelf && (
          <Text variant="secondary" color="textMuted">
            {t('list.you')}
          </Text>
        )}
        {!member.expiresAt && roleBadge}
        {member.deletionScheduledAt && (
          <Badge
            tone="danger"
            icon="trash-outline"
            label={t('list.deletionPending', { date: formatDate(member.deletionScheduledAt, 'dayMonth') })}
          />
        )}
      </Row>
      {member.expiresAt ? (
        <Row gap="xs" wrap>
          {roleBadge}
          <ExpiryBadge expiresAt={member.expiresAt} />
        </Row>
      ) : (
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {member.invitedEmail}
        </Text>
      )}
      <PermissionSummary member={member} />
    </ListRow>
  );
}
