import type { InvitationSummary } from '@tafaddal/domain';
import { useEffect, useRef } from 'react';
import type { QueryResult } from '@/components/ui/query-state';
import { useOperationQuery } from '@/infrastructure/api/operation.hook';
import { useCurrentUser } from '@/infrastructure/session/session.hook';

/** The user's open invitations. An invitee cannot listen to them, so their own document signals a new one. */
export function useInvitations({ refetchOnMount = true } = {}): QueryResult<InvitationSummary[]> {
  const { data, error, refetch } = useOperationQuery(
    'listInvitations',
    {},
    { refetchOnMount, refetchOnWindowFocus: false },
  );
  const lastInvitedTime = useCurrentUser().lastInvitedAt?.getTime();
  const fetchedTimeRef = useRef(lastInvitedTime);

  useEffect(() => {
    if (fetchedTimeRef.current === lastInvitedTime) return;
    fetchedTimeRef.current = lastInvitedTime;
    void refetch();
  }, [lastInvitedTime, refetch]);

  return { data: data?.invitations, error, refetch };
}
