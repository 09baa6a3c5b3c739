import { createNameTokens, type CustomerLink } from '@tafaddal/domain';
import { APPOINTMENTS, CONVERSATIONS, CUSTOMERS, ORDERS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef, type CollectionDefinition } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { PROPAGATE_CUSTOMER_DETAILS } from './tasks';

const COLLECTIONS_WITH_COPIES: CollectionDefinition<Omit<CustomerLink, 'conversationId'>>[] = [
  CONVERSATIONS,
  ORDERS,
  APPOINTMENTS,
];

export const propagateCustomerDetails = defineTaskHandler(PROPAGATE_CUSTOMER_DETAILS, async (context) => {
  const { db, projectRef, payload } = context;
  const customerRef = getDocumentRef(projectRef, CUSTOMERS, payload.customerId);
  for (const collection of COLLECTIONS_WITH_COPIES) {
    const records = getCollection(projectRef, collection).where('customerId', '==', customerRef.id);
    // Each transaction reads the customer, so that the task of an earlier rename cannot overwrite a later one.
    await processDocuments(records, ({ ref }) =>
      db.runTransaction(async (transaction) => {
        const customer = await readDocument(customerRef, transaction);
        if (!customer) return;
        const searchFields = collection === ORDERS && { customerNameTokens: createNameTokens(customer.name) };
        transaction.update(ref, { customerName: customer.name, customerPhone: customer.phone, ...searchFields });
      }),
    );
  }
});
