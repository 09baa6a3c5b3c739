import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Conversation, ConversationState } from './conversation';
import type { ConversationEvent } from './transition';

export type ActivityType =
  'note' | 'assigned' | 'taken_over' | 'reopened' | 'returned_to_assistant' | 'closed' | 'blocked' | 'unblocked';

/** A private note or a thread event. It is stored apart from messages, so only members ever receive it. */
export interface Activity {
  type: ActivityType;
  /** Null if the conversation closed itself. */
  actorUserId: string | null;
  assigneeId?: string;
  /** Only of a note. */
  text?: string;
  createdAt: Date;
}

/** A provider's clock may be ahead of `now`, and an activity must sort after the messages that preceded it. */
export function getActivityTime({ lastMessageAt }: Pick<Conversation, 'lastMessageAt'>, now: Date): Date {
  return now > lastMessageAt ? now : addMilliseconds(lastMessageAt, 1);
}

function getActivityType(
  before: ConversationState,
  event: ConversationEvent,
  actorId: string | null,
): ActivityType | null {
  const isClosed = before.status === 'closed';
  const assigneeId = before.status === 'assigned' ? before.assigneeId : null;
  switch (event.type) {
    case 'assign':
      if (event.assigneeId === assigneeId) return null;
      if (event.assigneeId !== actorId) return 'assigned';
      return isClosed ? 'reopened' : 'taken_over';
    case 'employee_message':
      return event.userId && event.userId !== assigneeId && !isClosed ? 'taken_over' : null;
    case 'return_to_assistant':
      return before.status === 'bot' ? null : 'returned_to_assistant';
    case 'close':
      return isClosed ? null : 'closed';
    case 'block':
      return before.isBlocked ? null : 'blocked';
    case 'unblock':
      return before.isBlocked ? 'unblocked' : null;
    default:
      return null;
  }
}

/** What the thread shows of `event`. Null for one that changes nothing, so a repeated request is recorded once. */
export function deriveActivity(
  before: ConversationState & Pick<Conversation, 'lastMessageAt'>,
  event: ConversationEvent,
  { actorUserId, now }: Pick<Activity, 'actorUserId'> & { now: Date },
): Activity | null {
  const type = getActivityType(before, event, actorUserId);
  const assignment = event.type === 'assign' && { assigneeId: event.assigneeId };
  return type && { type, actorUserId, ...assignment, createdAt: getActivityTime(before, now) };
}
