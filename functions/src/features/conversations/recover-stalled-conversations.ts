import type { Dependencies } from '@server/infrastructure/dependencies';
import type { ScheduledJob } from '@server/infrastructure/feature';
import { CONVERSATIONS, getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { processByProject } from '@server/infrastructure/firestore/process-by-project';
import { getCollectionGroup, getDocumentRef } from '@server/infrastructure/firestore/references';
import { applyDeadlines } from './apply-deadlines';
import { deliverMessages } from './outbox/deliver-messages';
import { OUTBOXES } from './outbox/outbox';

/** An outbox exists only while it has messages, so the query needs no filter. */
function resumeOutboxes(dependencies: Dependencies): Promise<void> {
  const options = { clock: dependencies.clock, concurrencyPerProject: 4 };
  return processByProject(getCollectionGroup(dependencies.db, OUTBOXES), options, ({ ref, channelId }) =>
    deliverMessages(dependencies, { ref: getDocumentRef(getParentProjectRef(ref), CONVERSATIONS, ref.id), channelId }),
  );
}

export function handOverOverdueConversations(dependencies: Dependencies): Promise<void> {
  return applyDeadlines(dependencies, 'replyDueAt', { type: 'handover', reason: 'reply_overdue' });
}

export const recoverStalledConversations: ScheduledJob = {
  name: 'recoverStalledConversations',
  schedule: 'every 1 minutes',
  run: (dependencies) => handOverOverdueConversations(dependencies).finally(() => resumeOutboxes(dependencies)),
};
