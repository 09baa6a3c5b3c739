import { listAuditEventTypes, type AuditCategory, type AuditEvent, type Member, type WithId } from '@tafaddal/domain';
import { getProjectCollection, type ProjectScope } from '@/infrastructure/firestore/collections';
import { orderBy, query, where } from '@/infrastructure/firestore/query-builder';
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

export interface AuditFilter {
  actorUserId?: string;
  category?: AuditCategory;
}

export function getAuditEventsQuery(
  scope: ProjectScope,
  filter: AuditFilter = {},
): QueryDefinition<WithId<AuditEvent>> {
  const conditions = [
    ...(filter.actorUserId ? [where('actorUserId', '==', filter.actorUserId)] : []),
    ...(filter.category ? [where('type', 'in', listAuditEventTypes(filter.category))] : []),
  ];
  return defineQuery(getProjectCollection(scope, 'auditEvents'), {
    parameters: ['newestFirst', filter],
    limit: AUDIT_PAGE_SIZE,
    build: (events) => query(events, ...conditions, orderBy('createdAt', 'desc')),
  });
}
