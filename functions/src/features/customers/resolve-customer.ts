import type { ChannelKind, Conversation, CustomerDetails, Project } from '@tafaddal/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments } from '@server/infrastructure/firestore/read';
import { getDocumentRef, type DocumentRef } from '@server/infrastructure/firestore/references';
import { createHashedId } from '@server/infrastructure/hash';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { mergeReportedDetails } from './fill-customer-details';
import { getIdentityRef, type Identity } from './identities';
import { createCustomer, updateCustomerDetails } from './write-customer';

/** A customer as a channel reports them. The provider must have verified `phone`. */
interface CustomerProfile extends CustomerDetails {
  channelId: string;
  channelKind: ChannelKind;
  /** The provider's ids for this customer, the most stable first. */
  externalIds: string[];
}

interface ResolvedCustomer {
  customerId: string;
  /** If true, `customerId` is a new id that nothing refers to yet. */
  isNew: boolean;
  profile: CustomerProfile;
  missingIdentityRefs: DocumentRef<Identity>[];
}

/** The id of a customer whose first message matched no identity. */
export function deriveCustomerId({
  channelKind,
  externalIds,
}: Pick<CustomerProfile, 'channelKind' | 'externalIds'>): string {
  return createHashedId('customer', channelKind, ...externalIds);
}

/**
 * A number does not identify a customer who already writes on this channel under another id: staff may have saved it
 * for them, and two senders in one conversation would receive each other's replies.
 */
async function matchByPhone(
  projectRef: DocumentRef<Project>,
  { channelId }: CustomerProfile,
  identity: Identity | null | undefined,
  transaction?: Transaction,
): Promise<string | undefined> {
  if (!identity) return undefined;
  const customer = await readDocument(getDocumentRef(projectRef, CUSTOMERS, identity.customerId), transaction);
  return customer?.channelIds.includes(channelId) ? undefined : customer?.id;
}

/** Takes one round trip for a customer who has written before. */
export async function resolveCustomer(
  projectRef: DocumentRef<Project>,
  profile: CustomerProfile,
  transaction?: Transaction,
): Promise<ResolvedCustomer> {
  const refs = [...new Set(profile.externalIds)].map((id) => getIdentityRef(projectRef, profile.channelKind, id));
  const phoneIndex = refs.length;
  if (profile.phone) refs.push(getIdentityRef(projectRef, 'phone', profile.phone));
  const identities = await readDocuments(refs, transaction);
  const customerId =
    identities.slice(0, phoneIndex).find((identity) => identity !== null)?.customerId ??
    (await matchByPhone(projectRef, profile, identities[phoneIndex], transaction));
  return {
    customerId: customerId ?? deriveCustomerId(profile),
    isNew: customerId === undefined,
    profile,
    missingIdentityRefs: refs.filter((_ref, index) => identities[index] === null),
  };
}

/**
 * Returns the customer's resulting details, and `writeCustomer`, to be called after the transaction's last read. The customer
 * is read only if they have no `conversation` on this channel yet, or if their profile adds a detail to it.
 */
export async function prepareCustomerUpsert(
  context: ProjectTransaction,
  { customerId, isNew, profile, missingIdentityRefs }: ResolvedCustomer,
  conversation: Pick<Conversation, 'customerName' | 'customerPhone'> | null,
): Promise<CustomerDetails & { writeCustomer(): void }> {
  const { transaction, project } = context;
  const ref = getDocumentRef(project.ref, CUSTOMERS, customerId);
  const copiedDetails = conversation && { name: conversation.customerName, phone: conversation.customerPhone };
  const { name, phone } = mergeReportedDetails(copiedDetails, profile);
  const isUnchanged = name === copiedDetails?.name && phone === copiedDetails.phone;
  const customer = isNew || isUnchanged ? null : await readDocument(ref, transaction);
  const details = mergeReportedDetails(customer ?? copiedDetails, profile);

  function writeCustomer(): void {
    for (const identityRef of missingIdentityRefs) transaction.create(identityRef, { customerId });
    if (isNew) createCustomer(context, ref, { ...details, channelIds: [profile.channelId] });
    if (!customer) return;
    updateCustomerDetails(context, customer, details);
    if (!customer.channelIds.includes(profile.channelId)) {
      transaction.update(ref, { channelIds: [...customer.channelIds, profile.channelId] });
    }
  }
  return { ...details, writeCustomer };
}
