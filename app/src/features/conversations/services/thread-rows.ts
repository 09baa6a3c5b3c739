import { getLocalDate, type Activity, type WithId } from '@tafaddal/domain';
import type { QueuedSend } from './send-queue';
import type { TimelineEntry } from './timeline';

export interface ActivityItem {
  activity: WithId<Activity>;
  /** Set while a note exists only in the send queue. */
  send?: QueuedSend;
}

export type ThreadRow = (TimelineEntry | ActivityItem) & { id: string; startsDay: boolean };

function getTime(item: TimelineEntry | ActivityItem): Date {
  return 'activity' in item ? item.activity.createdAt : item.message.sentAt;
}

/** Within one instant an event comes first, then its note, then the reply that caused it. Queued items come last. */
export function buildThreadRows(entries: TimelineEntry[], activities: ActivityItem[], timezone: string): ThreadRow[] {
  const items = [
    ...activities
      .map((item) => ({ ...item, id: `activity-${item.activity.id}` }))
      .sort((first, second) => Number(first.activity.type === 'note') - Number(second.activity.type === 'note')),
    ...entries.map((entry) => ({ ...entry, id: entry.message.id })),
  ].sort((first, second) => Number(!!first.send) - Number(!!second.send) || +getTime(first) - +getTime(second));
  const dates = items.map((item) => getLocalDate(getTime(item), timezone));
  return items.map((item, index) => ({ ...item, startsDay: dates[index] !== dates[index - 1] }));
}
