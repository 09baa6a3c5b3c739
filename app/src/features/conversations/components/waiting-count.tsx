import type { ReactNode } from 'react';
import { CountBadge } from '../../../components/ui/count-badge';
import { usePagedLiveQuery } from '../../../infrastructure/firestore/live-query.hook';
import { useProjectScope } from '../../../infrastructure/session/session.hook';
import { getWaitingQuery } from '../services/conversations.service';

export function WaitingCount(): ReactNode {
  const { data: conversations } = usePagedLiveQuery(getWaitingQuery(useProjectScope()));
  return conversations?.length ? <CountBadge count={conversations.length} tone="danger" /> : null;
}
