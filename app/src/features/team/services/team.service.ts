import type { AuditEvent, Member, WithId } from '@tafaddal/domain';
import { orderBy, query } from 'firebase/firestore';
import { getProjectCollection, type ProjectScope } from '@/infrastructure/firestore/collections';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

const AUDIT_PAGE_SIZE = 30;

/** Members and invitations, of which a project has at most `memberLimit`. */
export function getMembersQuery(scope: ProjectScope, memberLimit: number): QueryDefinition<WithId<Member>> {
  return defineQuery(getProjectCollection(scope, 'members'), {
    parameters: ['all', memberLimit],
    limit: memberLimit,
    build: (members) => query(members, orderBy('createdAt')),
  });
}

export function getAuditEventsQuery(scope: ProjectScope): QueryDefinition<WithId<AuditEvent>> {
  return defineQuery(getProjectCollection(scope, 'auditEvents'), {
    parameters: ['newestFirst'],
    limit: AUDIT_PAGE_SIZE,
    build: (events) => query(events, orderBy('createdAt', 'desc')),
  });
}
