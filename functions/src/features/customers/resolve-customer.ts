import type { ChannelKind, Conversation, Customer, Project } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ChannelContact } from '@server/infrastructure/channels/inbound-event';
import { CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, type Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import {
  getContactIdentityRefs,
  getConversationKey,
  isIdentifiedByNumber,
  toIdentityHolder,
  type Identity,
  type IdentityHolder,
} from './identities';

/** A customer as a channel reports them at `occurredAt`. */
interface CustomerProfile extends ChannelContact {
  channelId: string;
  channelKind: ChannelKind;
  occurredAt: Date;
}

interface ResolutionContext {
  projectRef: DocumentRef<Project>;
  transaction?: Transaction;
  /** The conversation of `holder` on the profile's channel. */
  getConversationRef(holder: IdentityHolder): DocumentRef<Conversation>;
}

export interface ResolvedCustomer extends IdentityHolder {
  /** If true, `customerId` is a new id that nothing refers to yet. */
  isNew: boolean;
  /** Has no `phone` if the customer has since given that number up. */
  profile: CustomerProfile;
  identityWrites: { ref: DocumentRef<Identity>; identity: Identity }[];
  /** The customer who wrote from this number before, under another id. */
  formerHolder?: Stored<Customer> | null;
  /** `profile.phone`, if after `identityWrites` that number resolves to the customer's conversation. */
  heldPhone?: string | null;
  /** Absent if the resolution did not read it. */
  conversation?: Stored<Conversation> | null;
}

/** The first of `candidates` who has no other id on this channel: two senders would receive each other's replies. */
async function matchCandidate(
  { transaction, getConversationRef }: ResolutionContext,
  { externalId, phone }: CustomerProfile,
  candidates: (Identity | null)[],
): Promise<Identity | undefined> {
  for (const identity of candidates) {
    if (!identity || identity !== candidates.find((other) => other?.customerId === identity.customerId)) continue;
    const senderId = (await readDocument(getConversationRef(identity), transaction))?.customerExternalId;
    if (!senderId || senderId === externalId || isIdentifiedByNumber({ externalId: senderId, phone })) {
      return identity;
    }
  }
  return undefined;
}

/** For a customer who writes from the same number again, it reads only their own identity and their conversation. */
export async function resolveCustomer(context: ResolutionContext, profile: CustomerProfile): Promise<ResolvedCustomer> {
  const { projectRef, transaction } = context;
  const { channelId, channelKind, occurredAt, phone } = profile;
  const refs = getContactIdentityRefs(projectRef, channelKind, profile);
  const [alias = null] = await readDocuments(refs.slice(0, 1), transaction);
  if (alias?.replacedAt && (occurredAt < alias.replacedAt || !isIdentifiedByNumber(profile))) {
    return { ...toIdentityHolder(alias), isNew: false, profile: { ...profile, phone: null }, identityWrites: [] };
  }

  const isConfirmed = alias && !alias.replacedAt && (alias.matchedChannelId ?? channelId) === channelId;
  const conversation =
    isConfirmed && phone ? await readDocument(context.getConversationRef(alias), transaction) : undefined;
  if (alias && conversation?.senderPhone === phone && conversation.customerPhone === phone) {
    return { ...toIdentityHolder(alias), isNew: false, profile, identityWrites: [], heldPhone: phone, conversation };
  }

  const storedIdentities = [alias, ...(await readDocuments(refs.slice(1), transaction))];
  const identities = storedIdentities.map((identity) => (identity?.replacedAt ? null : identity));
  const [ownIdentity, digitsIdentity] = identities;
  const match = isConfirmed ? alias : await matchCandidate(context, profile, identities);
  const holder = toIdentityHolder(match ?? { customerId: getDocumentRef(projectRef, CUSTOMERS).id });
  const formerHolderId = match ? undefined : (digitsIdentity ?? ownIdentity)?.customerId;
  const identityWrites = refs.flatMap((ref, index) => {
    const holderId = identities[index]?.customerId;
    const isOwnId = index === 0;
    if (holderId && holderId !== formerHolderId && (match || !isOwnId)) return [];
    return { ref, identity: { ...holder, ...(match && isOwnId && { matchedChannelId: channelId }) } };
  });
  const formerHolder = formerHolderId
    ? await readDocument(getDocumentRef(projectRef, CUSTOMERS, formerHolderId), transaction)
    : null;
  const digitsHolder = identityWrites.find(({ ref }) => ref === refs[1])?.identity ?? digitsIdentity;
  const heldPhone = digitsHolder && getConversationKey(digitsHolder) === getConversationKey(holder) ? phone : null;
  return { ...holder, isNew: !match, profile, identityWrites, formerHolder, heldPhone, conversation };
}
