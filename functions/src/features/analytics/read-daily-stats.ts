import {
  addLocalDays,
  getLocalDate,
  getLocalInstant,
  type DailyStats,
  type LocalDate,
  type Project,
} from '@tafaddal/domain';
import { ANALYTICS_EVENTS, DAILY_STATS } from '@server/infrastructure/firestore/collections';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { getCollection } from '@server/infrastructure/firestore/references';
import { createDailyStats, foldEvents } from './fold-events';

/** The `dayCount` days that end with today in the project's timezone, oldest first. */
export async function readDailyStats(
  { project, now }: { project: Stored<Project>; now: Date },
  dayCount: number,
): Promise<DailyStats[]> {
  const today = getLocalDate(now, project.timezone);
  const getDate = (index: number): LocalDate => addLocalDays(today, index + 1 - dayCount);
  const daysQuery = getCollection(project.ref, DAILY_STATS).where('date', '>=', getDate(0)).limit(dayCount);
  const periodStart = getLocalInstant(getDate(0), project.timezone);
  const eventsQuery = getCollection(project.ref, ANALYTICS_EVENTS).where('occurredAt', '>=', periodStart);

  // One snapshot, so that an event that is being folded is neither missed nor counted twice.
  const [storedDays, events] = await project.ref.firestore.runTransaction(
    (transaction) => Promise.all([readQuery(daysQuery, transaction), readQuery(eventsQuery, transaction)]),
    { readOnly: true },
  );
  const daysByDate = new Map(foldEvents(storedDays, events, project.timezone).map((day) => [day.date, day]));
  const dates = Array.from({ length: dayCount }, (_, index) => getDate(index));
  return dates.map((date) => daysByDate.get(date) ?? createDailyStats(date));
}
