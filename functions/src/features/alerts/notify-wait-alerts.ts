import { DAY_MS, hasAccess, LIMITS, SECOND_MS, type PushGateway, type PushPayload, type User } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { setTimeout as sleep } from 'node:timers/promises';
import pMap from 'p-map';
import { CONVERSATIONS, MEMBERS, USERS } from '@server/infrastructure/firestore/collections';
import { hasGrpcStatus } from '@server/infrastructure/firestore/grpc-status';
import { readDocument, readDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { defineCollection, getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import { composeMail } from '@server/infrastructure/mail/compose-mail';
import { defineTaskHandler, type TaskContext } from '@server/infrastructure/tasks/task-handler';
import { composeAlertText } from './alert-texts';
import { NOTIFY_WAIT_ALERTS, type AlertBatch } from './tasks';

const PUSH_TIMEOUT_MS = 10 * SECOND_MS;
const DELIVERY_CONCURRENCY = 16;
/** Longer than a task's retries. */
const CLAIM_LIFETIME_MS = 2 * DAY_MS;

/** One claim per batch, recipient and medium, so that a repeated task notifies nobody twice. */
const ALERT_DELIVERIES = defineCollection<{ expiresAt: Date }>('alertDeliveries');

interface AlertDelivery {
  userId: string;
  medium: 'push' | 'mail';
  send(): Promise<void>;
}

/** Every inbox scope covers waiting conversations, so `inbox` alone decides who may be notified of them. */
async function readRecipients({ db, projectRef }: TaskContext<AlertBatch>): Promise<Stored<User>[]> {
  const activeMembers = getCollection(projectRef, MEMBERS).where('status', '==', 'active');
  const members = await readQuery(activeMembers.limit(LIMITS.memberCount));
  const userRefs = members
    .filter((member) => hasAccess(member, 'inbox'))
    .map(({ id }) => getDocumentRef(db, USERS, id));
  return (await readDocuments(userRefs)).flatMap((user) => (user && !user.deletionScheduledAt ? user : []));
}

/** Never rejects: a push that is refused or slow is dropped, since the app shows the alert anyway. */
async function sendPush(gateway: Pick<PushGateway, 'send'>, userId: string, payload: PushPayload): Promise<void> {
  const sending = gateway.send(userId, payload).catch(() => logger.warn('Push gateway refused an alert', { userId }));
  await Promise.race([sending, sleep(PUSH_TIMEOUT_MS, undefined, { ref: false })]);
}

/** A failed delivery releases its claim, so that the task's retry repeats only that delivery. */
async function deliverAlertOnce(
  { projectRef, payload, clock }: TaskContext<AlertBatch>,
  { userId, medium, send }: AlertDelivery,
): Promise<void> {
  const claimRef = getDocumentRef(projectRef, ALERT_DELIVERIES, createHashedId(payload.batchId, userId, medium));
  try {
    await claimRef.create({ expiresAt: addMilliseconds(clock.now(), CLAIM_LIFETIME_MS) });
  } catch (error) {
    if (hasGrpcStatus(error, GrpcStatus.ALREADY_EXISTS)) return;
    throw error;
  }
  try {
    await send();
  } catch (error) {
    await claimRef.delete();
    throw error;
  }
}

export const notifyWaitAlerts = defineTaskHandler(NOTIFY_WAIT_ALERTS, async (context) => {
  const { projectRef, payload, pushGateway, mailer, settings, clock } = context;
  const [project, alertedConversations, recipients] = await Promise.all([
    readDocument(projectRef),
    readDocuments(payload.conversationIds.map((id) => getDocumentRef(projectRef, CONVERSATIONS, id))),
    readRecipients(context),
  ]);
  const conversations = alertedConversations.flatMap((conversation) =>
    conversation?.status === 'waiting' ? conversation : [],
  );
  const [oldestConversation] = conversations;
  if (!project || !oldestConversation) return;

  const deliveries: AlertDelivery[] = [];
  for (const { id: userId, email, locale, notificationSettings } of recipients) {
    const { title, lines, linkLabel, footnote } = composeAlertText(locale, {
      projectName: project.name,
      conversations,
      now: clock.now(),
    });
    if (pushGateway && notificationSettings.waitAlerts) {
      const push = { projectId: project.id, conversationId: oldestConversation.id, title, body: lines.join('\n') };
      deliveries.push({ userId, medium: 'push', send: () => sendPush(pushGateway, userId, push) });
    }
    if (notificationSettings.waitAlertEmails) {
      const link = { label: linkLabel, url: `${settings.APP_URL}/waiting` };
      const mail = composeMail({ to: email, locale, subject: title, paragraphs: lines, link, footnote });
      deliveries.push({ userId, medium: 'mail', send: () => mailer.send(mail) });
    }
  }
  await pMap(deliveries, (delivery) => deliverAlertOnce(context, delivery), {
    concurrency: DELIVERY_CONCURRENCY,
    stopOnError: false,
  });
});
