import type { AnalyticsEvent } from '@tafaddal/domain';
import { ANALYTICS_EVENTS } from '../../infrastructure/firestore/collections';
import { getDocumentRef } from '../../infrastructure/firestore/references';
import type { ProjectTransaction } from '../../infrastructure/operations/context';

export function appendAnalyticsEvent({ transaction, project }: ProjectTransaction, event: AnalyticsEvent): void {
  transaction.create(getDocumentRef(project.ref, ANALYTICS_EVENTS), event);
}
