import { OperationError } from '@tafaddal/domain';
import { CUSTOMERS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { getIdentityRef } from './identities';
import { parseOptionalPhone } from './phone';
import { assertCanReadCustomer } from './require-customer';
import { createCustomer, updateCustomerDetails } from './write-customer';

/** Reads and then writes, so it must follow the transaction's other reads. */
async function movePhoneIdentity(
  { transaction, project }: ProjectTransaction,
  customerId: string,
  { oldPhone, newPhone }: { oldPhone: string | null; newPhone: string | null },
): Promise<void> {
  if (oldPhone === newPhone) return;
  const [oldRef, newRef] = [oldPhone, newPhone].map((phone) =>
    phone ? getIdentityRef(project.ref, 'phone', phone) : null,
  );
  const [oldIdentity, newIdentity] = await Promise.all(
    [oldRef, newRef].map((ref) => ref && readDocument(ref, transaction)),
  );
  if (newIdentity && newIdentity.customerId !== customerId) {
    throw new OperationError('phone_in_use', `phone=${newPhone} belongs to another customer`);
  }
  if (oldIdentity?.customerId === customerId) transaction.delete(oldIdentity.ref);
  // The identity of a merged number keeps its `conversationKey`.
  if (newRef && !newIdentity) transaction.set(newRef, { customerId });
}

export const saveCustomer = defineMutation('saveCustomer', async (context) => {
  const { input, project, transaction } = context;
  const name = input.name || null;
  const phone = parseOptionalPhone(input.phone, project.timezone);
  const ref = getDocumentRef(project.ref, CUSTOMERS, input.customerId);
  const customer = input.customerId ? await readDocument(ref, transaction) : null;
  if (customer) await assertCanReadCustomer(context, customer.id);
  // A web visitor may have neither, and can still be given a note.
  const isAnonymousNote = customer && !customer.name && !customer.phone && input.note !== undefined;
  if (!name && !phone && !isAnonymousNote) {
    throw new OperationError('customer_name_or_phone_required', 'name and phone are both empty');
  }
  const fields = { name, phone, ...(input.note !== undefined && { note: input.note }) };
  const details = reviseFields(customer && { note: '', ...customer }, fields, input.expectedRevision);
  await movePhoneIdentity(context, ref.id, { oldPhone: customer?.phone ?? null, newPhone: phone });
  if (customer) updateCustomerDetails(context, customer, details);
  else createCustomer(context, ref, { ...details, channelIds: [] });
  return { customerId: ref.id };
});
