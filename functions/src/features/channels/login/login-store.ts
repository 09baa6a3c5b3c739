import { MINUTE_MS, type MetaChannelKind, type Project } from '@tafaddal/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { randomBytes } from 'node:crypto';
import { defineCollection, getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';

/** Signing up for WhatsApp includes entering the business's details and verifying its number. */
const LOGIN_LIFETIME_MS = 60 * MINUTE_MS;

/**
 * A login has two secrets, and a document for each in turn. The `state` is known to whoever starts it. The `ticket` is
 * given only to the browser that returns from Meta. Connecting needs the ticket and the session of the member who
 * started, so a dialog link that is forwarded to somebody else connects nothing.
 */
export interface MetaLogin {
  userId: string;
  kind: MetaChannelKind;
  expiresAt: Date;
  /** An encrypted `MetaGrant`. Only an unused ticket has it. */
  grant?: string;
  /** The channel that a used ticket connected. */
  channelId?: string;
}

const META_LOGINS = defineCollection<MetaLogin>('metaLogins');

export function createLoginSecret(): string {
  return randomBytes(24).toString('hex');
}

export function getLoginExpiry(now: Date): Date {
  return addMilliseconds(now, LOGIN_LIFETIME_MS);
}

export function getLoginRef(
  projectRef: DocumentRef<Project>,
  type: 'state' | 'ticket',
  secret: string,
): DocumentRef<MetaLogin> {
  return getDocumentRef(projectRef, META_LOGINS, createHashedId(type, secret));
}
