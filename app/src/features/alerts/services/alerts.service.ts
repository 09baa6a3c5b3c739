import type { Alert, WithId } from '@tafaddal/domain';
import { orderBy, query } from 'firebase/firestore';
import { getProjectCollection, type ProjectScope } from '@/infrastructure/firestore/collections';
import { defineQuery, type QueryDefinition } from '@/infrastructure/firestore/query-definition';

// Simultaneous alerts are announced together, so a few documents are enough.
const RECENT_ALERT_LIMIT = 5;

export function getRecentAlertsQuery(scope: ProjectScope): QueryDefinition<WithId<Alert>> {
  return defineQuery(getProjectCollection(scope, 'alerts'), {
    parameters: ['recent'],
    limit: RECENT_ALERT_LIMIT,
    build: (alerts) => query(alerts, orderBy('createdAt', 'desc')),
  });
}
