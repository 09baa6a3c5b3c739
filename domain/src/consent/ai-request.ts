export type AiRequestPurpose = 'customer_reply' | 'preview' | 'staff_assistant';
export type AiRequestOutcome = 'completed' | 'timeout' | 'rate_limited' | 'refused' | 'malformed' | 'failed';

/** The log entry of one request to the AI service. It holds no message text. */
export interface AiRequest {
  purpose: AiRequestPurpose;
  providerName: string;
  model: string;
  userId: string | null;
  channelId: string | null;
  conversationId: string | null;
  messageIds: string[];
  createdAt: Date;
  /** Null until the request ends. */
  durationMs: number | null;
  outcome: AiRequestOutcome | null;
}
