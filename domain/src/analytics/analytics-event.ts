export type CountedEventType = 'conversation_opened' | 'customer_created' | 'handover' | 'assistant_resolved';

export type AnalyticsEvent =
  | { type: CountedEventType; occurredAt: Date }
  | { type: 'first_response'; occurredAt: Date; userId: string; durationMs: number };

/** The folded events of one day in the project's timezone. The document id is `date`. */
export interface DailyStats {
  date: string;
  counts: Record<CountedEventType, number>;
  firstResponseMsByUserId: Record<string, number[]>;
}
