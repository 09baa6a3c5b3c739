import { getLocalDate, type Project } from '@tafaddal/domain';
import type { ScheduledJob } from '@server/infrastructure/feature';
import { ANALYTICS_EVENTS, DAILY_STATS, getParentProjectRef } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument, readDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import {
  getCollection,
  getCollectionGroup,
  getDocumentRef,
  type DocumentRef,
} from '@server/infrastructure/firestore/references';
import { foldEvents } from './fold-events';

const BATCH_SIZE = 400;

/** Deletes the events in the transaction that counts them, so that each is counted once. Returns their number. */
async function foldBatch(project: Stored<Project>, cutoff: Date): Promise<number> {
  const batch = getCollection(project.ref, ANALYTICS_EVENTS).where('occurredAt', '<=', cutoff).limit(BATCH_SIZE);
  // A query inside the transaction would lock its range against the transactions that append events.
  const eventRefs = (await readQuery(batch)).map(({ ref }) => ref);
  await project.ref.firestore.runTransaction(async (transaction) => {
    const events = (await readDocuments(eventRefs, transaction)).filter((event) => event !== null);
    const dates = new Set(events.map(({ occurredAt }) => getLocalDate(occurredAt, project.timezone)));
    const dayRefs = [...dates].map((date) => getDocumentRef(project.ref, DAILY_STATS, date));
    const storedDays = (await readDocuments(dayRefs, transaction)).filter((day) => day !== null);
    for (const day of foldEvents(storedDays, events, project.timezone)) {
      transaction.set(getDocumentRef(project.ref, DAILY_STATS, day.date), day);
    }
    for (const event of events) transaction.delete(event.ref);
  });
  return eventRefs.length;
}

async function aggregateProject(projectRef: DocumentRef<Project>, cutoff: Date): Promise<void> {
  const project = await readDocument(projectRef);
  if (!project) return;
  let eventCount = BATCH_SIZE;
  while (eventCount === BATCH_SIZE) eventCount = await foldBatch(project, cutoff);
}

/** The current day is folded too, so that a report reads at most an hour of events. */
export const aggregateAnalytics: ScheduledJob = {
  name: 'aggregateAnalytics',
  schedule: 'every 1 hours',
  async run({ db, clock }) {
    const cutoff = clock.now();
    const visitedProjectIds = new Set<string>();
    const events = getCollectionGroup(db, ANALYTICS_EVENTS).where('occurredAt', '<=', cutoff).orderBy('occurredAt');
    await processDocuments(events, async (event) => {
      const projectRef = getParentProjectRef(event.ref);
      if (visitedProjectIds.has(projectRef.id)) return;
      visitedProjectIds.add(projectRef.id);
      await aggregateProject(projectRef, cutoff);
    });
  },
};
