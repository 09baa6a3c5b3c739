import type { AuditEvent, WithId } from '@tafaddal/domain';
import { useMemo } from 'react';
import {
  useLiveQuery,
  usePagedLiveQuery,
  type LiveResult,
  type PagedResult,
} from '@/infrastructure/firestore/live-query.hook';
import { useStaff, useStaffNames } from '@/infrastructure/session/directory.hook';
import { useProject, useProjectScope } from '@/infrastructure/session/session.hook';
import { createTeamList, type TeamListItem } from '../services/team-list';
import { getAuditEventsQuery, getMembersQuery } from '../services/team.service';

export function useTeamList(searchText: string): LiveResult<TeamListItem[]> & { hasOnlyOwner: boolean } {
  const { data: members, ...state } = useLiveQuery(getMembersQuery(useProjectScope(), useProject().limits.members));
  const staffNames = useStaffNames();
  const data = useMemo(
    () => members && createTeamList(members, staffNames, searchText),
    [members, staffNames, searchText],
  );
  return { ...state, data, hasOnlyOwner: members?.length === 1 };
}

export function useAuditEvents(): PagedResult<WithId<AuditEvent>> {
  const events = usePagedLiveQuery(getAuditEventsQuery(useProjectScope()));
  // Without the directory, every actor would be shown as a former member.
  return useStaff().isPending ? { ...events, data: undefined } : events;
}
