import type { StaffSchedule } from '../appointments/staff-schedule';
import type { SessionVersioned } from '../auth/session';
import type { Revisioned } from '../operations/revision';
import type { StaffColorName } from '../theme/staff-colors';

export const PERMISSIONS = ['inbox', 'orders', 'appointments', 'analytics', 'settings', 'team'] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** `assigned` covers the member's own conversations and those in `waiting`. */
export const INBOX_SCOPES = ['all', 'assigned'] as const;
export type InboxScope = (typeof INBOX_SCOPES)[number];

export const INVITATION_LIFETIME_DAYS = 7;

export interface Grant {
  permissions: Permission[];
  inboxScope: InboxScope;
  /** The channels that `inbox` covers. Null or absent covers all, also those connected later. */
  channelIds?: string[] | null;
}

/** The document id is `userId` for an active member, and a hash of `invitedEmail` for an invitation. */
export interface Member extends Grant, Revisioned, SessionVersioned {
  projectId: string;
  userId: string | null;
  role: 'owner' | 'employee';
  status: 'invited' | 'active';
  invitedEmail: string;
  invitedBy: string | null;
  expiresAt: Date | null;
  /** When a transfer last made this member the owner. */
  ownershipReceivedAt?: Date;
  aiConsentAt: Date | null;
  aiDisclosureId: string | null;
  /** A copy from the `users` document, which colleagues cannot read. */
  deletionScheduledAt?: Date | null;
  createdAt: Date;
}

/** A person in the project: a member (id = `userId`), a former member, or staff without an account. */
export interface Staff extends Revisioned, StaffSchedule {
  displayName: string;
  hasAccount: boolean;
  active: boolean;
  /** The result of `isAssignable` for their member document. */
  assignable: boolean;
  /** A copy of the member's `channelIds`, for colleagues who cannot read `members`. */
  channelIds?: Grant['channelIds'];
  bookable: boolean;
  color?: StaffColorName;
}

/** Returns only the `Grant` fields of `source`. */
export function getGrant(source: Grant): Required<Grant> {
  return { permissions: source.permissions, inboxScope: source.inboxScope, channelIds: source.channelIds ?? null };
}

export function getFullGrant(): Required<Grant> {
  return { permissions: [...PERMISSIONS], inboxScope: 'all', channelIds: null };
}

export function isInvitationExpired({ expiresAt }: Pick<Member, 'expiresAt'>, now: Date): boolean {
  return expiresAt !== null && expiresAt <= now;
}
