import { createSearchTokens, type Customer } from '@tafaddal/domain';
import { appendAnalyticsEvent } from '@server/features/analytics/append-analytics-event';
import type { Stored } from '@server/infrastructure/firestore/read';
import type { DocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { PROPAGATE_CUSTOMER_DETAILS } from './tasks';

export interface CreationOptions {
  /** An imported customer is not new to the business, so analytics does not count them. */
  isImported?: boolean;
}

export function createCustomer(
  context: ProjectTransaction,
  ref: DocumentRef<Customer>,
  { name, phone, note, channelIds }: Pick<Customer, 'name' | 'phone' | 'note' | 'channelIds'>,
  { isImported }: CreationOptions = {},
): void {
  const { transaction, project, now } = context;
  const searchTokens = createSearchTokens({ name, phone });
  transaction.create(ref, {
    projectId: project.id,
    name,
    phone,
    ...(note && { note }),
    channelIds,
    searchTokens,
    firstSeenAt: now,
  });
  if (!isImported) appendAnalyticsEvent(context, { type: 'customer_created', occurredAt: now });
}

export function updateCustomerDetails(
  context: ProjectTransaction,
  customer: Stored<Customer>,
  { name, phone, note = customer.note }: Pick<Customer, 'name' | 'phone' | 'note'>,
): void {
  const isNoteChanged = (note ?? '') !== (customer.note ?? '');
  if (name === customer.name && phone === customer.phone && !isNoteChanged) return;
  const fields = reviseFields(customer, { name, phone, ...(isNoteChanged && { note }) });
  const mergedPhones = customer.mergedPhones?.filter((mergedPhone) => mergedPhone !== phone);
  const searchTokens = createSearchTokens({ name, phone, mergedPhones });
  context.transaction.update(customer.ref, { ...fields, searchTokens, ...(mergedPhones && { mergedPhones }) });
  enqueueTask(context, PROPAGATE_CUSTOMER_DETAILS, { customerId: customer.id });
}
