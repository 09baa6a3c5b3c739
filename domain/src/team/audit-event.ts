import type { Grant } from './member';

export type AuditEventType =
  | 'project_created'
  | 'member_invited'
  | 'invitation_updated'
  | 'invitation_resent'
  | 'invitation_revoked'
  /** Its inviter, who is `actorUserId`, could no longer issue it. */
  | 'invitation_voided'
  /** It had expired, and a new invitation needed its slot in `limits.members`. */
  | 'invitation_evicted'
  | 'invitation_accepted'
  | 'invitation_declined'
  | 'member_updated'
  | 'member_removed'
  | 'member_left'
  | 'ownership_transferred'
  | 'ai_consent_granted'
  | 'ai_consent_withdrawn'
  | 'member_ai_consent_granted'
  | 'member_ai_consent_withdrawn'
  | 'channel_connected'
  | 'channel_disconnected'
  | 'channel_assistant_enabled'
  | 'channel_assistant_disabled';

export interface AuditEvent {
  type: AuditEventType;
  actorUserId: string;
  /** Set when the subject is a member; their name is in `staff`. */
  subjectUserId: string | null;
  /** The subject's e-mail address, channel name or AI provider name. Never a secret. */
  subjectLabel: string | null;
  before: Grant | null;
  after: Grant | null;
  createdAt: Date;
}
