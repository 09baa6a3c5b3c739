import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useFirebase } from '../dependencies';
import { useLiveDocument, useLiveQuery } from '../firestore/live-query.hook';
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

  useEffect(() => {
    // The account has been deleted.
    if (user === null) void signOut();
  }, [user, signOut]);

  if (!session) return <SessionFallback query={user ? membershipsQuery : userQuery} />;
  return <UserSessionContext value={session}>{children}</UserSessionContext>;
}
