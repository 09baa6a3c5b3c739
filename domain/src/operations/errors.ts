type ErrorCode =
  | 'unauthenticated'
  | 'permission-denied'
  | 'invalid-argument'
  | 'not-found'
  | 'failed-precondition'
  | 'resource-exhausted'
  | 'unavailable';

/** Maps each stable `details.reason` to its callable error code. */
type ErrorTable = Record<string, ErrorCode>;

export const commonErrors = {
  unauthenticated: 'unauthenticated',
  permission_denied: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  edit_conflict: 'failed-precondition',
  rate_limited: 'resource-exhausted',
  unavailable: 'unavailable',
} satisfies ErrorTable;

export const alertsErrors = {
  push_service_unsupported: 'failed-precondition',
  push_unavailable: 'unavailable',
} satisfies ErrorTable;

export const analyticsErrors = { export_too_large: 'resource-exhausted' } satisfies ErrorTable;

export const appointmentsErrors = {
  appointment_in_past: 'failed-precondition',
  appointment_not_booked: 'failed-precondition',
  appointment_not_started: 'failed-precondition',
  appointment_overlap: 'failed-precondition',
  appointment_past_closing: 'failed-precondition',
  outside_business_hours: 'failed-precondition',
  patient_double_booked: 'failed-precondition',
  staff_in_use: 'failed-precondition',
  staff_limit_reached: 'resource-exhausted',
  staff_name_taken: 'failed-precondition',
  staff_not_bookable: 'failed-precondition',
  staff_unavailable: 'failed-precondition',
} satisfies ErrorTable;

export const assistantErrors = {
  action_expired: 'failed-precondition',
  action_record_changed: 'failed-precondition',
  action_not_pending: 'failed-precondition',
} satisfies ErrorTable;

export const authErrors = {
  code_incorrect: 'invalid-argument',
  code_expired: 'failed-precondition',
  code_attempts_exceeded: 'resource-exhausted',
  mail_unavailable: 'unavailable',
  account_deletion_pending: 'failed-precondition',
  grace_period_ended: 'failed-precondition',
} satisfies ErrorTable;

export const catalogErrors = {
  catalog_item_duplicate: 'failed-precondition',
  catalog_limit_reached: 'resource-exhausted',
} satisfies ErrorTable;

export const savedRepliesErrors = {
  shortcut_taken: 'failed-precondition',
  saved_reply_limit_reached: 'resource-exhausted',
} satisfies ErrorTable;

export const channelsErrors = {
  channel_credentials_invalid: 'invalid-argument',
  channel_already_connected: 'failed-precondition',
  channel_disconnected: 'failed-precondition',
  channel_limit_reached: 'resource-exhausted',
  channel_provider_unavailable: 'unavailable',
  channel_still_connected: 'failed-precondition',
  channel_pin_incorrect: 'invalid-argument',
  channel_registration_limited: 'resource-exhausted',
  channel_registration_refused: 'failed-precondition',
  meta_login_expired: 'failed-precondition',
  meta_login_refused: 'failed-precondition',
  meta_login_unavailable: 'failed-precondition',
  stored_channel_limit_reached: 'resource-exhausted',
} satisfies ErrorTable;

export const consentErrors = {
  ai_consent_required: 'failed-precondition',
  member_ai_consent_required: 'failed-precondition',
  ai_disclosure_outdated: 'failed-precondition',
  ai_daily_limit_reached: 'resource-exhausted',
  assistant_unavailable: 'unavailable',
} satisfies ErrorTable;

export const conversationsErrors = {
  invalid_transition: 'failed-precondition',
  unseen_customer_message: 'failed-precondition',
  channel_assistant_off: 'failed-precondition',
  assignee_not_eligible: 'failed-precondition',
  reply_window_closed: 'failed-precondition',
  draft_closed: 'failed-precondition',
  draft_replaced: 'failed-precondition',
  message_empty: 'invalid-argument',
  attachment_too_large: 'invalid-argument',
  attachment_type_unsupported: 'invalid-argument',
  /** A queued photo's local file is gone, or a failed message's photo was deleted. */
  attachment_unreadable: 'invalid-argument',
  photo_limit_reached: 'resource-exhausted',
  attachment_storage_full: 'resource-exhausted',
} satisfies ErrorTable;

export const customersErrors = {
  phone_invalid: 'invalid-argument',
  phone_in_use: 'failed-precondition',
  customer_blocked: 'failed-precondition',
  customer_outside_scope: 'permission-denied',
  customer_merge_limit_reached: 'resource-exhausted',
  customer_notes_too_long: 'failed-precondition',
  customer_phone_required: 'failed-precondition',
  customer_name_or_phone_required: 'invalid-argument',
} satisfies ErrorTable;

export const importsErrors = {
  import_column_missing: 'invalid-argument',
  import_columns_ambiguous: 'invalid-argument',
  import_encoding_not_utf8: 'invalid-argument',
  import_file_empty: 'invalid-argument',
  import_file_too_large: 'invalid-argument',
  import_file_unreadable: 'invalid-argument',
  import_too_many_rows: 'invalid-argument',
  import_unpacked_too_large: 'invalid-argument',
  import_xls_unsupported: 'invalid-argument',
} satisfies ErrorTable;

export const knowledgeErrors = {
  faq_entry_limit_reached: 'resource-exhausted',
  faq_length_limit_reached: 'resource-exhausted',
} satisfies ErrorTable;

export const noticesErrors = {
  notice_outdated: 'failed-precondition',
  notice_unreachable: 'failed-precondition',
} satisfies ErrorTable;

export const ordersErrors = {
  order_total_too_large: 'invalid-argument',
  paid_amount_exceeds_total: 'invalid-argument',
} satisfies ErrorTable;

export const projectsErrors = {
  project_deletion_pending: 'failed-precondition',
  project_limit_reached: 'resource-exhausted',
  wrong_project_type: 'failed-precondition',
} satisfies ErrorTable;

export const teamErrors = {
  cannot_invite_self: 'invalid-argument',
  already_member: 'failed-precondition',
  member_limit_reached: 'resource-exhausted',
  invitation_limit_reached: 'resource-exhausted',
  grant_not_allowed: 'permission-denied',
  member_not_manageable: 'permission-denied',
  owner_protected: 'failed-precondition',
  invitation_not_found: 'not-found',
  invitation_expired: 'failed-precondition',
  invitation_changed: 'failed-precondition',
} satisfies ErrorTable;

export const ERROR_CODES = {
  ...commonErrors,
  ...alertsErrors,
  ...analyticsErrors,
  ...appointmentsErrors,
  ...assistantErrors,
  ...authErrors,
  ...catalogErrors,
  ...savedRepliesErrors,
  ...channelsErrors,
  ...consentErrors,
  ...conversationsErrors,
  ...customersErrors,
  ...importsErrors,
  ...knowledgeErrors,
  ...noticesErrors,
  ...ordersErrors,
  ...projectsErrors,
  ...teamErrors,
};

export type ErrorReason = keyof typeof ERROR_CODES;

/** An expected refusal. The app translates `reason`; `message` is for developers. */
export class OperationError extends Error {
  readonly reason: ErrorReason;

  constructor(reason: ErrorReason, message: string) {
    super(message);
    this.name = 'OperationError';
    this.reason = reason;
  }
}

export class RateLimitError extends OperationError {
  readonly retryAfterMs: number;

  constructor(reason: ErrorReason, message: string, retryAfterMs: number) {
    super(reason, message);
    this.retryAfterMs = retryAfterMs;
  }
}
