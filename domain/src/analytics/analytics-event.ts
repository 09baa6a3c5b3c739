export type CountedEventType =
  | 'conversation_opened'
  | 'customer_created'
  | 'handover'
  | 'assistant_resolved'
  /** Accompanies the `assistant_resolved` of a conversation in which a person also replied. */
  | 'assistant_resolved_with_staff';

/** A `first_response_revoked` repeats the fields of a `first_response` whose reply was not delivered. */
export interface ResponseEvent {
  type: 'first_response' | 'first_response_revoked';
  occurredAt: Date;
  userId: string;
  /** 0 if no customer was waiting for a person. */
  durationMs: number;
}

export type AnalyticsEvent = { type: CountedEventType; occurredAt: Date } | ResponseEvent;

/** An absent type has the count 0. */
export type EventCounts = Partial<Record<CountedEventType, number>>;

/**
 * The folded events of one day in the project's timezone. The document id is `date`. `analytics` alone may read it, so
 * it must hold nothing about orders or appointments.
 */
export interface DailyStats {
  date: string;
  counts: EventCounts;
  /** `counts` by local time as `HH:mm`. It lacks the events that release 1 folded. */
  countsByTime?: Record<string, EventCounts>;
  firstResponseMsByUserId: Record<string, number[]>;
  /** Each entry cancels an equal one in `firstResponseMsByUserId`, so events can be folded in any order. */
  revokedResponseMsByUserId?: Record<string, number[]>;
}
