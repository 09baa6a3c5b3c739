import type { Conversation } from '@tafaddal/domain';
import { CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import type { CopiedCustomer } from './customer-conversations';
import { mergeReportedDetails } from './fill-customer-details';
import type { ResolvedCustomer } from './resolve-customer';
import { prepareSenderPhoneRelease } from './sender-phone';
import { createCustomer, updateCustomerDetails, type CreationOptions } from './write-customer';

/**
 * Returns the customer's resulting details, and `writeCustomer`, to be called after the transaction's last read. The customer
 * is read only if they have no `conversation` on this channel yet, or if their profile adds a detail to it.
 */
export async function prepareCustomerUpsert(
  context: ProjectTransaction,
  { customerId, isNew, profile, identityWrites, formerHolder }: ResolvedCustomer,
  conversation: Pick<Conversation, 'customerName' | 'customerPhone'> | null,
): Promise<CopiedCustomer & { writeCustomer(options?: CreationOptions): void }> {
  const { transaction, project } = context;
  const ref = getDocumentRef(project.ref, CUSTOMERS, customerId);
  const copiedDetails = conversation && { name: conversation.customerName, phone: conversation.customerPhone };
  const { name, phone } = mergeReportedDetails(copiedDetails, profile);
  const isUnchanged = name === copiedDetails?.name && phone === copiedDetails.phone;
  const customer = isNew || isUnchanged ? null : await readDocument(ref, transaction);
  const details = mergeReportedDetails(customer ?? copiedDetails, profile);
  const releaseSenderPhone = await prepareSenderPhoneRelease(context, formerHolder ? [profile.phone] : []);

  function writeCustomer(options?: CreationOptions): void {
    releaseSenderPhone();
    for (const write of identityWrites) transaction.set(write.ref, write.identity);
    if (formerHolder?.phone === profile.phone) {
      updateCustomerDetails(context, formerHolder, { name: formerHolder.name, phone: null });
    }
    if (isNew) createCustomer(context, ref, { ...details, channelIds: [profile.channelId] }, options);
    if (!customer) return;
    updateCustomerDetails(context, customer, details);
    if (!customer.channelIds.includes(profile.channelId)) {
      transaction.update(ref, { channelIds: [...customer.channelIds, profile.channelId] });
    }
  }
  return { ...customer, ...details, writeCustomer };
}
