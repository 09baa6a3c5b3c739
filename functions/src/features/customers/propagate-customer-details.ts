import { createNameTokens, type CustomerLink } from '@tafaddal/domain';
import { APPOINTMENTS, CONVERSATIONS, CUSTOMERS, ORDERS } from '@server/infrastructure/firestore/collections';
import { processDocuments } from '@server/infrastructure/firestore/process-documents';
import { readDocument, readDocuments } from '@server/infrastructure/firestore/read';
import { getCollection, getDocumentRef, type CollectionDefinition } from '@server/infrastructure/firestore/references';
import { defineTaskHandler } from '@server/infrastructure/tasks/task-handler';
import { getConversationCopies } from './customer-conversations';
import { PROPAGATE_CUSTOMER_DETAILS } from './tasks';

const COLLECTIONS_WITH_COPIES: CollectionDefinition<Omit<CustomerLink, 'conversationId'>>[] = [
  CONVERSATIONS,
  ORDERS,
  APPOINTMENTS,
];

/** Also moves the records of the customers that were merged into this one. */
export const propagateCustomerDetails = defineTaskHandler(PROPAGATE_CUSTOMER_DETAILS, async (context) => {
  const { db, projectRef, payload } = context;
  const customerRef = getDocumentRef(projectRef, CUSTOMERS, payload.customerId);
  const customerIds = [customerRef.id, ...((await readDocument(customerRef))?.mergedIds ?? [])];
  for (const collection of COLLECTIONS_WITH_COPIES) {
    const records = getCollection(projectRef, collection).where('customerId', 'in', customerIds);
    // Each transaction reads the customer, so that the task of an earlier rename cannot overwrite a later one.
    await processDocuments(records, ({ ref }) =>
      db.runTransaction(async (transaction) => {
        const [customer, record] = await readDocuments([customerRef, ref], transaction);
        if (!customer || !record || !customerIds.includes(record.customerId)) return;
        const copies =
          collection === CONVERSATIONS
            ? getConversationCopies(customer)
            : { customerName: customer.name, customerPhone: customer.phone };
        const searchFields = collection === ORDERS && { customerNameTokens: createNameTokens(customer.name) };
        transaction.update(ref, { customerId: customer.id, ...copies, ...searchFields });
      }),
    );
  }
});
