import type { Alert, Conversation, WithId } from '@tafaddal/domain';

interface WaitingList {
  conversations: WithId<Pick<Conversation, 'waitingSince'>>[];
  hasMore: boolean;
}

/** The alerts that this device has not shown, and whose wait has not ended. */
export function selectPendingAlerts(
  alerts: WithId<Alert>[],
  shownIds: string[],
  waiting: WaitingList,
): WithId<Alert>[] {
  return alerts.filter((alert) => {
    if (shownIds.includes(alert.id)) return false;
    const waitingSince = waiting.conversations.find(({ id }) => id === alert.conversationId)?.waitingSince;
    return waitingSince ? waitingSince <= alert.createdAt : waiting.hasMore;
  });
}
