import { useNavigation } from '@react-navigation/native';
import { isolateText, type Member } from '@tafaddal/domain';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useInvitations } from '@/features/team/hooks/invitations.hook';
import { getRoleName } from '@/features/team/services/role-name';
import { useFirebase } from '@/infrastructure/dependencies';
import { useLiveDocument } from '@/infrastructure/firestore/live-query.hook';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { openProject } from '@/infrastructure/session/project-selection.store';
import { useMemberships, useProject } from '@/infrastructure/session/session.hook';
import { getProjectReference } from '@/infrastructure/session/session.service';

function ProjectRow({ membership, onSelect }: { membership: Member; onSelect: () => void }): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const { firestore } = useFirebase();
  const { projectId } = membership;
  const isCurrent = useProject().id === projectId;
  const { data: project, isError } = useLiveDocument(getProjectReference({ firestore, projectId }));
  if (!project) {
    return (
      <ListRow
        subtitle={isError ? t('switcher.unavailable') : t('common:states.loading')}
        leading={<Avatar name={null} seed={projectId} />}
      />
    );
  }
  return (
    <ListRow
      title={project.name}
      subtitle={`${t(`projectTypes.${project.type}`)} · ${t(`roles.${getRoleName(membership, project.type)}`)}`}
      leading={<Avatar name={project.name} seed={projectId} />}
      trailing={isCurrent && <Icon name="checkmark" color="primary" />}
      isSelected={isCurrent}
      onPress={() => {
        onSelect();
        if (!isCurrent) openProject(projectId);
      }}
    />
  );
}

/** The user's projects, their invitations, and the action to create a project. */
export function ProjectList({ onSelect }: { onSelect: () => void }): ReactNode {
  const { t } = useTranslation(['team', 'navigation']);
  const navigation = useNavigation();
  const memberships = useMemberships();
  const { data: invitations = [] } = useInvitations();

  function openRoute(routeName: 'Invitations' | 'CreateProject'): void {
    onSelect();
    navigation.navigate(routeName);
  }

  return (
    <>
      {memberships.map((membership) => (
        <ProjectRow key={membership.projectId} membership={membership} onSelect={onSelect} />
      ))}
      {invitations.map(({ projectId, projectName, inviterName }) => (
        <ListRow
          key={projectId}
          title={projectName}
          subtitle={t('invitations.from', { name: isolateText(inviterName) })}
          leading={<Avatar name={projectName} seed={projectId} />}
          trailing={<Badge tone="warning" icon="mail-unread-outline" label={t('switcher.invitation')} />}
          onPress={() => openRoute('Invitations')}
        />
      ))}
      <ListRow
        title={t('navigation:titles.CreateProject')}
        titleColor="primary"
        leading={<IconTile icon="add" size={44} />}
        hasDivider={false}
        onPress={() => openRoute('CreateProject')}
      />
    </>
  );
}
