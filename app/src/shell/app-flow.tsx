import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { LoadingState } from '@/components/ui/loading-state';
import { useEndNotifications } from '@/features/alerts/hooks/end-notifications.hook';
import { useLocaleSync } from '@/features/auth/hooks/locale-sync.hook';
import { useInboxPrefetch } from '@/features/conversations/hooks/conversation.hook';
import { createQueryClient } from '@/infrastructure/api/query-client';
import { useAuthUserId } from '@/infrastructure/session/auth-state.store';
import { ProjectSessionProvider } from '@/infrastructure/session/project-session-provider';
import { useCurrentUser } from '@/infrastructure/session/session.hook';
import { UserSessionProvider } from '@/infrastructure/session/user-session-provider';
import { PersistedQueryProvider } from '@/infrastructure/storage/persisted-query-provider';
import { createLazyComponent } from '@/navigation/lazy-component';
import { NavigationRoot } from './navigation-root';

const SignInScreen = createLazyComponent('SignInScreen');
const DisplayNameScreen = createLazyComponent('DisplayNameScreen');
const AccountDeletionScreen = createLazyComponent('AccountDeletionScreen');

function SignedOutFlow(): ReactNode {
  const [client] = useState(createQueryClient);
  useEndNotifications(client);
  return (
    <QueryClientProvider client={client}>
      <SignInScreen />
    </QueryClientProvider>
  );
}

function SignedInFlow(): ReactNode {
  const user = useCurrentUser();
  const prefetchInbox = useInboxPrefetch();
  useLocaleSync();
  if (!user.displayName) return <DisplayNameScreen />;
  if (user.deletionScheduledAt) return <AccountDeletionScreen />;
  return (
    <ProjectSessionProvider onProjectLoading={prefetchInbox}>
      <NavigationRoot />
    </ProjectSessionProvider>
  );
}

/** The screens before the navigator are not routes, so a deep link's URL is still there after sign-in. */
export function AppFlow(): ReactNode {
  const userId = useAuthUserId();
  if (userId === undefined) return <LoadingState />;
  if (userId === null) return <SignedOutFlow />;
  return (
    <PersistedQueryProvider key={userId} userId={userId}>
      <UserSessionProvider userId={userId}>
        <SignedInFlow />
      </UserSessionProvider>
    </PersistedQueryProvider>
  );
}
