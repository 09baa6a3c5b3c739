import {
  addLocalDays,
  CHANNEL_CAPABILITIES,
  getCurrentReminder,
  getLocalInstant,
  getRemindedDate,
  type Project,
} from '@tafaddal/domain';
import pMap, { pMapSkip } from 'p-map';
import { isTemplateApproved, logTemplateError } from '@server/features/channels/notice-templates';
import { deliverMessages } from '@server/features/conversations/outbox/deliver-messages';
import type { Dependencies } from '@server/infrastructure/dependencies';
import type { ScheduledJob } from '@server/infrastructure/feature';
import { APPOINTMENTS, PROJECTS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { runExclusively } from '@server/infrastructure/run-exclusively';
import { queueReminder } from './queue-reminder';
import { readConnectedChannels } from './template-channels';

const CONCURRENCY_PER_PROJECT = 4;

async function sendProjectReminders(dependencies: Dependencies, listedProject: Stored<Project>): Promise<void> {
  const { db, clock } = dependencies;
  const { ref: projectRef, timezone } = listedProject;
  const date = getRemindedDate(listedProject, clock.now());
  if (!date) return;
  const bookedAppointments = await readQuery(
    getCollection(projectRef, APPOINTMENTS)
      .where('status', '==', 'booked')
      .where('start', '>=', getLocalInstant(date, timezone))
      .where('start', '<', getLocalInstant(addLocalDays(date, 1), timezone)),
  );
  const dueAppointments = bookedAppointments.filter((appointment) => !getCurrentReminder(appointment)?.messageId);
  if (dueAppointments.length === 0) return;

  const channels = await pMap(await readConnectedChannels(listedProject), async (channel) => {
    if (!CHANNEL_CAPABILITIES[channel.kind].hasTemplates) return pMapSkip;
    const isApproved = await isTemplateApproved(dependencies, channel, 'appointment_reminder').catch(logTemplateError);
    return isApproved ? channel : pMapSkip;
  });
  await pMap(
    dueAppointments,
    async ({ ref }) => {
      // Two appointments can share a conversation, so only the deliveries run concurrently.
      const conversation = await runExclusively(`${projectRef.path}/reminders`, () =>
        db.runTransaction(async (transaction) => {
          const [project, appointment] = await readDocuments([projectRef, ref], transaction);
          return (
            project && appointment && queueReminder({ transaction, project, now: clock.now() }, appointment, channels)
          );
        }),
      );
      if (conversation) await deliverMessages(dependencies, conversation);
    },
    { concurrency: CONCURRENCY_PER_PROJECT, stopOnError: false },
  );
}

export const sendReminders: ScheduledJob = {
  name: 'sendReminders',
  schedule: 'every 60 minutes',
  run(dependencies) {
    const projects = getCollection(dependencies.db, PROJECTS).where('remindersEnabled', '==', true);
    return processDocuments(projects, (project) => sendProjectReminders(dependencies, project));
  },
};
