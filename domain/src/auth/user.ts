import type { NotificationSettings } from '../alerts/notification';
import type { SessionVersioned } from './session';

export const DELETION_GRACE_DAYS = 7;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;

export const LOCALES = ['ar', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export interface User extends SessionVersioned {
  /** The only trusted source of the user's address; the Auth record is client-editable. */
  email: string;
  /** Empty until the user enters a name after the first sign-in. */
  displayName: string;
  locale: Locale;
  lastProjectId: string | null;
  notificationSettings: NotificationSettings;
  /** Set by each invitation to this address, so that a signed-in app refetches its invitations without polling. */
  lastInvitedAt?: Date;
  /** Keyed hashes of the device tokens and IP addresses of the latest sign-ins, newest first. */
  knownClientHashes?: string[];
  deletionScheduledAt: Date | null;
  createdAt: Date;
}
