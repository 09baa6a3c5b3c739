import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SignedInAccount } from '@/features/auth/components/signed-in-account';
import { isolateLtr } from '@/infrastructure/i18n/direction';
import { useTranslation } from '@/infrastructure/i18n/translation.hook';
import { useCurrentUser, useOptionalProject } from '@/infrastructure/session/session.hook';
import { useBackAction } from '@/navigation/hooks/back-action.hook';
import { useFirstProjectRedirect } from '@/navigation/hooks/first-project-redirect.hook';
import type { StackScreenProps } from '@/navigation/routes';
import { InvitationCard } from '../components/invitation-card';
import { useInvitations } from '../hooks/invitations.hook';

export function InvitationsScreen({ navigation }: StackScreenProps<'Invitations'>): ReactNode {
  const { t } = useTranslation(['team', 'navigation']);
  const { email } = useCurrentUser();
  const hasProject = useOptionalProject() !== null;
  const invitationsQuery = useInvitations();
  const goBack = useBackAction();
  useFirstProjectRedirect();
  return (
    <Screen
      width="form"
      header={
        <ScreenHeader
          title={t('navigation:titles.Invitations')}
          subtitle={hasProject ? email : undefined}
          onBack={goBack}
        />
      }
      footer={
        !hasProject && (
          <Button
            flex
            variant="text"
            icon="add"
            label={t('invitations.createProject')}
            onPress={() => navigation.navigate('CreateProject', undefined, { pop: true })}
          />
        )
      }
    >
      <QueryState query={invitationsQuery}>
        {(invitations) =>
          invitations.length === 0 ? (
            <EmptyState
              icon="mail-open-outline"
              title={t('invitations.emptyTitle')}
              message={t('invitations.emptyMessage', { email: isolateLtr(email) })}
            />
          ) : (
            invitations.map((invitation) => (
              <InvitationCard key={invitation.projectId} invitation={invitation} onSettled={invitationsQuery.refetch} />
            ))
          )
        }
      </QueryState>
      {!hasProject && <SignedInAccount onOpenProfile={() => navigation.navigate('Profile')} />}
    </Screen>
  );
}
