import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { hasErrorReason } from '../api/operation-error';
import { useFirebase } from '../dependencies';
import { useLiveDocument, useLiveQuery } from '../firestore/live-query.hook';
import { ServerReachabilityContext } from '../network/server-reachability';
import { useSignOut } from './account.hook';
import { SessionFallback } from './session-fallback';
import { UserSessionContext } from './session.hook';
import { getMembershipsQuery, getUserReference } from './session.service';

export function UserSessionProvider({ userId, children }: PropsWithChildren<{ userId: string }>): ReactNode {
  const { firestore } = useFirebase();
  const signOut = useSignOut();
  const userQuery = useLiveDocument(getUserReference(firestore, userId));
  const membershipsQuery = useLiveQuery(getMembershipsQuery(firestore, userId));
  const { data: user } = userQuery;
  const { data: memberships } = membershipsQuery;
  const session = useMemo(() => (user && memberships ? { user, memberships } : null), [user, memberships]);

  // The account has been deleted, or `signOutEverywhere` has revoked this session.
  const hasSessionEnded = user === null || hasErrorReason(userQuery.error, 'permission_denied');
  useEffect(() => {
    if (hasSessionEnded) void signOut();
  }, [hasSessionEnded, signOut]);

  if (!session) return <SessionFallback query={user ? membershipsQuery : userQuery} />;
  return (
    <UserSessionContext value={session}>
      <ServerReachabilityContext value={!hasErrorReason(membershipsQuery.error, 'unavailable')}>
        {children}
      </ServerReachabilityContext>
    </UserSessionContext>
  );
}
