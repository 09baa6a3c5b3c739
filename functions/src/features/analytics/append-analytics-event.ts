import type { AnalyticsEvent } from '@tafaddal/domain';
import { ANALYTICS_EVENTS } from '@server/infrastructure/firestore/collections';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';

export function appendAnalyticsEvent({ transaction, project }: ProjectTransaction, event: AnalyticsEvent): void {
  transaction.create(getDocumentRef(project.ref, ANALYTICS_EVENTS), event);
}
