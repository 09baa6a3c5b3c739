import type { ChannelKind } from '@tafaddal/domain';
import type { ContactChangeEvent } from '@server/infrastructure/channels/inbound-event';
import { CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { readDocument, readDocuments, readQuery } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { getCustomerConversationsQuery } from './customer-conversations';
import { getContactIdentityRefs, toIdentityHolder, type IdentityHolder } from './identities';
import { prepareSenderPhoneRelease } from './sender-phone';
import { updateCustomerDetails } from './write-customer';

/** Moves a customer's identities, number and reply address to `newContact`. Idempotent; reads and then writes. */
export async function changeCustomerContact(
  context: ProjectTransaction,
  { holder, kind }: { holder: IdentityHolder; kind: ChannelKind },
  { contact, newContact, occurredAt }: ContactChangeEvent,
): Promise<void> {
  const { transaction, project } = context;
  const { customerId } = holder;
  const newRefs = getContactIdentityRefs(project.ref, kind, newContact);
  const [customer, conversations, oldIdentities, [newIdentity], releaseSenderPhones] = await Promise.all([
    readDocument(getDocumentRef(project.ref, CUSTOMERS, customerId), transaction),
    readQuery(getCustomerConversationsQuery(project.ref, [customerId]), transaction),
    readDocuments(getContactIdentityRefs(project.ref, kind, contact), transaction),
    readDocuments(newRefs, transaction),
    prepareSenderPhoneRelease(context, [contact.phone, newContact.phone]),
  ]);
  if (!customer || (newIdentity?.adoptedAt && newIdentity.adoptedAt >= occurredAt)) return;

  releaseSenderPhones();
  const [ownIdentity, digitsIdentity, phoneIdentity] = oldIdentities.map((identity) =>
    identity?.customerId === customerId ? identity : null,
  );
  for (const alias of [ownIdentity, digitsIdentity]) {
    if (alias) transaction.update(alias.ref, { replacedAt: occurredAt });
  }
  if (phoneIdentity) transaction.delete(phoneIdentity.ref);
  // These writes come last, so an id or number that both contacts have stays current.
  for (const ref of newRefs) transaction.set(ref, { ...toIdentityHolder(holder), adoptedAt: occurredAt });

  // Another number, which staff saved, is kept.
  if (customer.phone === null || customer.phone === contact.phone) {
    updateCustomerDetails(context, customer, { name: customer.name, phone: newContact.phone });
  }
  const oldIds = [contact.externalId, contact.phone?.slice(1)];
  for (const { ref, customerExternalId } of conversations) {
    if (!oldIds.includes(customerExternalId)) continue;
    transaction.update(ref, { customerExternalId: newContact.externalId, startedWithPhone: null });
  }
}
