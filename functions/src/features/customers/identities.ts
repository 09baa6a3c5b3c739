import type { ChannelKind, Project } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ChannelContact } from '@server/infrastructure/channels/inbound-event';
import { readQuery, type Stored } from '@server/infrastructure/firestore/read';
import {
  defineCollection,
  getCollection,
  getDocumentRef,
  type DocumentRef,
} from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';

export interface IdentityHolder {
  customerId: string;
  /** Read it with `getConversationKey`. */
  conversationKey?: string;
}

export interface Identity extends IdentityHolder {
  /** Set if only a number linked this id to the customer: the channel on which that happened. */
  matchedChannelId?: string;
  /** The time of the provider's notice that gave the customer this id. */
  adoptedAt?: Date;
  /** The time of the provider's notice that replaced this id. It still resolves delayed events. */
  replacedAt?: Date;
}

const IDENTITIES = defineCollection<Identity>('identities');

/**
 * With a channel's id, it determines a conversation's id. It differs from `customerId` after a merge and for a number to
 * which the business wrote first, so that each address of one customer has its own conversation.
 */
export function getConversationKey({ customerId, conversationKey = customerId }: IdentityHolder): string {
  return conversationKey;
}

export function toIdentityHolder({ customerId, conversationKey }: IdentityHolder): IdentityHolder {
  return { customerId, ...(conversationKey && { conversationKey }) };
}

/** `value` is a provider's customer id, or an E.164 number if `namespace` is `phone`. */
export function getIdentityRef(
  projectRef: DocumentRef<Project>,
  namespace: ChannelKind | 'phone',
  value: string,
): DocumentRef<Identity> {
  return getDocumentRef(projectRef, IDENTITIES, createHashedId(namespace, value));
}

/** Whether the provider names `contact` only by their number, which can pass to another person. */
export function isIdentifiedByNumber({ externalId, phone }: Omit<ChannelContact, 'name'>): boolean {
  return phone === `+${externalId}`;
}

/** The identities of `contact`: their id and, if they have a number, its digits as a provider's id and its E.164 form. */
export function getContactIdentityRefs(
  projectRef: DocumentRef<Project>,
  kind: ChannelKind,
  { externalId, phone }: ChannelContact,
): DocumentRef<Identity>[] {
  const numberRefs = phone
    ? [getIdentityRef(projectRef, kind, phone.slice(1)), getIdentityRef(projectRef, 'phone', phone)]
    : [];
  return [getIdentityRef(projectRef, kind, externalId), ...numberRefs];
}

export function findIdentities(
  { projectRef, customerId }: { projectRef: DocumentRef<Project>; customerId: string },
  transaction: Transaction,
): Promise<Stored<Identity>[]> {
  return readQuery(getCollection(projectRef, IDENTITIES).where('customerId', '==', customerId), transaction);
}
