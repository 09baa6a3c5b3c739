import type { CustomerDetails } from '@tafaddal/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import { APPOINTMENTS, CONVERSATIONS, CUSTOMERS, ORDERS } from '../../infrastructure/firestore/collections';
import { processDocuments } from '../../infrastructure/firestore/process-documents';
import { readDocument } from '../../infrastructure/firestore/read';
import { getCollection, getDocumentRef, type CollectionDefinition } from '../../infrastructure/firestore/references';
import { defineTaskHandler } from '../../infrastructure/tasks/task-handler';
import { PROPAGATE_CUSTOMER_DETAILS } from './tasks';

export const propagateCustomerDetails = defineTaskHandler(
  PROPAGATE_CUSTOMER_DETAILS,
  async ({ db, projectRef, payload }) => {
    const customerRef = getDocumentRef(projectRef, CUSTOMERS, payload.customerId);

    function updateCopies(
      collection: CollectionDefinition<DocumentData>,
      selectFields: (customer: CustomerDetails) => DocumentData,
    ): Promise<void> {
      const records = getCollection(projectRef, collection).where('customerId', '==', customerRef.id);
      // Each transaction reads the customer, so that the task of an earlier rename cannot overwrite a later one.
      return processDocuments(records, ({ ref }) =>
        db.runTransaction(async (transaction) => {
          const customer = await readDocument(customerRef, transaction);
          if (customer) transaction.update(ref, selectFields(customer));
        }),
      );
    }

    await Promise.all([
      updateCopies(CONVERSATIONS, ({ name, phone }) => ({ customerName: name, customerPhone: phone })),
      updateCopies(ORDERS, ({ name }) => ({ customerName: name })),
      updateCopies(APPOINTMENTS, ({ name }) => ({ customerName: name })),
    ]);
  },
);
