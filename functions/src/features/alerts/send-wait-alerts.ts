import { DAY_MS } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import { applyConversationEvent } from '@server/features/conversations/apply-conversation-event';
import { handOverOverdueConversations } from '@server/features/conversations/recover-stalled-conversations';
import type { Dependencies } from '@server/infrastructure/dependencies';
import type { ScheduledJob } from '@server/infrastructure/feature';
import { ALERTS, CONVERSATIONS, PROJECTS } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, readQuery } from '@server/infrastructure/firestore/read';
import { getCollection, getCollectionGroup, getDocumentRef } from '@server/infrastructure/firestore/references';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { NOTIFY_WAIT_ALERTS } from './tasks';

const PAGE_SIZE = 100;
/** The rest of a project's due alerts fire in the following runs, the oldest first. */
const MAX_ALERTS_PER_PROJECT = 100;
const PROJECT_CONCURRENCY = 16;
const ALERT_LIFETIME_MS = 30 * DAY_MS;

/** Each page starts after the previous page's last project, so one project's backlog reads at most one page. */
async function* listDueProjectIds(db: Firestore, now: Date): AsyncGenerator<string> {
  let page = getCollectionGroup(db, CONVERSATIONS)
    .where('status', '==', 'waiting')
    .where('alertDueAt', '<=', now)
    .orderBy('projectId')
    .orderBy('alertDueAt')
    .limit(PAGE_SIZE);
  for (;;) {
    const projectIds = (await readQuery(page)).map(({ projectId }) => projectId);
    yield* new Set(projectIds);
    if (projectIds.length < PAGE_SIZE) return;
    page = page.startAfter(projectIds.at(-1));
  }
}

async function fireProjectAlerts({ db, clock }: Dependencies, projectId: string): Promise<void> {
  const now = clock.now();
  const projectRef = getDocumentRef(db, PROJECTS, projectId);
  const dueQuery = getCollection(projectRef, CONVERSATIONS).where('alertDueAt', '<=', now).orderBy('alertDueAt');
  const candidateRefs = (await readQuery(dueQuery.limit(MAX_ALERTS_PER_PROJECT))).map(({ ref }) => ref);

  await db.runTransaction(async (transaction) => {
    const project = await readDocument(projectRef, transaction);
    // An overlapping run, or an employee, may have cleared `alertDueAt` since the query.
    const conversations = (await readDocuments(candidateRefs, transaction)).flatMap((conversation) =>
      conversation?.alertDueAt && conversation.alertDueAt <= now ? conversation : [],
    );
    if (!project || conversations.length === 0) return;
    const context = { transaction, project, now };
    const timestamps = { createdAt: now, expiresAt: addMilliseconds(now, ALERT_LIFETIME_MS) };
    for (const conversation of conversations) {
      applyConversationEvent(context, conversation, { type: 'alert_fired' });
      transaction.create(getDocumentRef(projectRef, ALERTS), {
        conversationId: conversation.id,
        channelId: conversation.channelId,
        ...timestamps,
      });
    }
    enqueueTask(context, NOTIFY_WAIT_ALERTS, {
      batchId: randomUUID(),
      conversationIds: conversations.map(({ id }) => id),
    });
  });
}

async function fireDueAlerts(dependencies: Dependencies): Promise<void> {
  const projectIds = listDueProjectIds(dependencies.db, dependencies.clock.now());
  await pMap(projectIds, (projectId) => fireProjectAlerts(dependencies, projectId), {
    concurrency: PROJECT_CONCURRENCY,
    stopOnError: false,
  });
}

export const sendWaitAlerts: ScheduledJob = {
  name: 'sendWaitAlerts',
  schedule: 'every 1 minutes',
  // An overdue assigned conversation is due for its alert as soon as it is handed over, and jobs run in no fixed order.
  run: (dependencies) => handOverOverdueConversations(dependencies).finally(() => fireDueAlerts(dependencies)),
};
