/** Why a conversation entered `waiting`. */
export type HandoverReason =
  | 'customer_request'
  | 'urgent'
  | 'needs_person'
  | 'appointment_change'
  | 'no_answer'
  | 'unverified_answer'
  | 'unsupported_content'
  | 'ai_unavailable'
  | 'ai_daily_limit'
  | 'assistant_off'
  | 'consent_withdrawn'
  | 'delivery_failed'
  | 'reply_overdue'
  | 'assignee_unavailable';

const CIRCUMSTANTIAL_REASONS: HandoverReason[] = [
  'ai_unavailable',
  'assistant_off',
  'consent_withdrawn',
  'delivery_failed',
  'reply_overdue',
  'assignee_unavailable',
];

/** Whether the assistant itself declined the messages, and so would decline them again. */
export function isAssistantDecision(reason: HandoverReason): boolean {
  return !CIRCUMSTANTIAL_REASONS.includes(reason);
}
