import { getProjectLink, isNotificationEnabled, type Project } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import pMap from 'p-map';
import { CONVERSATIONS } from '@server/infrastructure/firestore/collections';
import { createDocumentOnce } from '@server/infrastructure/firestore/create-once';
import { readDocument, readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { defineCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import { composeMail } from '@server/infrastructure/mail/compose-mail';
import { defineTaskHandler, type TaskContext } from '@server/infrastructure/tasks/task-handler';
import { composeAlertText } from './alert-texts';
import { CLAIM_LIFETIME_MS, DELIVERY_CONCURRENCY, notifyUser } from './notify-user';
import { readRecipients, type Recipient } from './recipients';
import { NOTIFY_WAIT_ALERTS, type AlertBatch } from './tasks';

/** One claim per batch and recipient, so that a repeated task mails nobody twice. */
const ALERT_DELIVERIES = defineCollection<{ expiresAt: Date }>('alertDeliveries');

type AlertContext = TaskContext<AlertBatch> & { project: Stored<Project> };

/** A mail that certainly failed releases its claim, so that the task's retry repeats only that mail. */
async function mailAlerts(context: AlertContext, { user, conversations }: Recipient): Promise<void> {
  if (!isNotificationEnabled(user.notificationSettings, 'waitAlertEmails')) return;
  const { project, payload, mailer, settings, clock } = context;
  const { email, locale } = user;
  const now = clock.now();
  const { title, lines, linkLabel, footnote } = composeAlertText(locale, {
    project,
    conversations,
    now,
  });
  const link = { label: linkLabel, url: settings.APP_URL + getProjectLink(project.id, '/waiting') };
  const mail = composeMail({ to: email, locale, subject: title, paragraphs: lines, link, footnote });

  const claimRef = getDocumentRef(project.ref, ALERT_DELIVERIES, createHashedId(payload.batchId, user.id, 'mail'));
  if (!(await createDocumentOnce(claimRef, { expiresAt: addMilliseconds(now, CLAIM_LIFETIME_MS) }))) return;
  try {
    await mailer.send(mail, { isBackground: true });
  } catch (error) {
    await claimRef.delete();
    throw error;
  }
}

async function pushAlerts(context: AlertContext, { user, conversations }: Recipient): Promise<void> {
  if (!isNotificationEnabled(user.notificationSettings, 'waitAlerts')) return;
  const request = { eventId: context.payload.batchId, kind: 'waitAlerts', project: context.project } as const;
  await pMap(conversations, (conversation) => notifyUser(context, user, { ...request, conversation }), {
    concurrency: DELIVERY_CONCURRENCY,
  });
}

export const notifyWaitAlerts = defineTaskHandler(NOTIFY_WAIT_ALERTS, async (context) => {
  const { projectRef, payload } = context;
  const [project, alertedConversations] = await Promise.all([
    readDocument(projectRef),
    readDocuments(payload.conversationIds.map((id) => getDocumentRef(projectRef, CONVERSATIONS, id))),
  ]);
  const conversations = alertedConversations.flatMap((conversation) =>
    conversation?.status === 'waiting' ? conversation : [],
  );
  if (!project || conversations.length === 0) return;

  const recipients = await readRecipients(context, conversations);
  // Pushes come first, so that a slow mail server delays none of them.
  const deliveries = [pushAlerts, mailAlerts].flatMap((deliver) =>
    recipients.map((recipient) => () => deliver({ ...context, project }, recipient)),
  );
  await pMap(deliveries, (deliver) => deliver(), { concurrency: DELIVERY_CONCURRENCY, stopOnError: false });
});
