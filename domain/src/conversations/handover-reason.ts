/** Why a conversation entered `waiting`. */
export type HandoverReason =
  | 'customer_request'
  | 'needs_person'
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
