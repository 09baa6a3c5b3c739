import type { AuditEvent, Member, WithId } from '@tafaddal/domain';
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
import { getAuditEventsQuery, getMembersQuery, type AuditFilter } from '../services/team.service';

export function useMembers(): LiveResult<WithId<Member>[]> {
  return useLiveQuery(getMembersQuery(useProjectScope(), useProject().limits.members));
}

export function useTeamList(searchText: string): LiveResult<TeamListItem[]> & { hasOnlyOwner: boolean } {
  const { data: members, ...state } = useMembers();
  const staffNames = useStaffNames();
  const data = useMemo(
    () => members && createTeamList(members, staffNames, searchText),
    [members, staffNames, searchText],
  );
  return { ...state, data, hasOnlyOwner: members?.length === 1 };
}

export function useAuditEvents(filter: AuditFilter): PagedResult<WithId<AuditEvent>> {
  const events = usePagedLiveQuery(getAuditEventsQuery(useProjectScope(), filter));
  // Without the directory, an event without `actor` would name a former member.
  return useStaff().isPending ? { ...events, data: undefined } : events;
}
