export type AiRequestPurpose = 'customer_reply' | 'preview' | 'staff_assistant' | 'translation';
export type AiRequestOutcome = 'completed' | 'timeout' | 'rate_limited' | 'refused' | 'malformed' | 'failed';
export type AiFailureCause =
  'invalid_key' | 'no_credit' | 'unknown_model' | 'invalid_request' | 'service_error' | 'unreachable';
/** `delivered`: the answer reached the customer's channel, or the member who asked. */
export type AiDelivery = 'delivered' | 'discarded' | 'undelivered';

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
  /** Present if `outcome` is `failed`. */
  failureCause?: AiFailureCause;
  /** What became of a completed request's answer, once that is known. */
  delivery?: AiDelivery;
}
