import {
  addLocalDays,
  getLocalDate,
  getLocalInstant,
  type DailyStats,
  type LocalDate,
  type Project,
} from '@tafaddal/domain';
import { ANALYTICS_EVENTS, DAILY_STATS } from '@server/infrastructure/firestore/collections';
import { readDocument, readQuery, selectFields, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef } from '@server/infrastructure/firestore/references';
import { createDailyStats, foldEvents } from './fold-events';

/** The `dayCount` days that end with today, oldest first. The large `countsByTime` is read only for `timedDate`. */
export async function readDailyStats(
  { project, now }: { project: Stored<Project>; now: Date },
  dayCount: number,
  timedDate?: LocalDate,
): Promise<DailyStats[]> {
  const today = getLocalDate(now, project.timezone);
  const getDate = (index: number): LocalDate => addLocalDays(today, index + 1 - dayCount);
  const daysQuery = selectFields(
    getCollection(project.ref, DAILY_STATS).where('date', '>=', getDate(0)).limit(dayCount),
    ['date', 'counts', 'firstResponseMsByUserId', 'revokedResponseMsByUserId'],
  );
  const periodStart = getLocalInstant(getDate(0), project.timezone);
  const eventsQuery = getCollection(project.ref, ANALYTICS_EVENTS).where('occurredAt', '>=', periodStart);

  // One snapshot, so that an event that is being folded is neither missed nor counted twice.
  const [untimedDays, events, timedDay] = await project.ref.firestore.runTransaction(
    (transaction) =>
      Promise.all([
        readQuery(daysQuery, transaction),
        readQuery(eventsQuery, transaction),
        timedDate ? readDocument(getDocumentRef(project.ref, DAILY_STATS, timedDate), transaction) : null,
      ]),
    { readOnly: true },
  );
  const storedDays = untimedDays.map((day) => (day.date === timedDay?.date ? timedDay : day));
  const days = [...storedDays, ...foldEvents(storedDays, events, project.timezone)];
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const dates = Array.from({ length: dayCount }, (_, index) => getDate(index));
  return dates.map((date) => daysByDate.get(date) ?? createDailyStats(date));
}
