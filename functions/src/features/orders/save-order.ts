import { calculateItemsTotal, MAX_ORDER_TOTAL, OperationError } from '@tafaddal/domain';
import { resolveCustomerLink } from '@server/features/customers/resolve-customer-link';
import { assertProjectType } from '@server/features/projects/assert-project-type';
import { ORDERS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { allocateOrderNumber } from './order-number';

export const saveOrder = defineMutation('saveOrder', async (context) => {
  const { input, project, transaction, now } = context;
  const { items, notes, status } = input;
  assertProjectType(project, 'shop');
  const total = calculateItemsTotal(items, project.currency);
  if (total > MAX_ORDER_TOTAL) {
    throw new OperationError('order_total_too_large', `total=${total} exceeds the maximum of ${MAX_ORDER_TOTAL}`);
  }

  const ref = getDocumentRef(project.ref, ORDERS, input.orderId);
  const storedOrder = input.orderId ? await readDocument(ref, transaction) : null;
  const customerLink = await resolveCustomerLink(context, input, storedOrder);
  const fields = reviseFields(storedOrder, { ...customerLink, items, total, notes, status }, input.expectedRevision);
  if (storedOrder) {
    transaction.update(ref, fields);
  } else {
    const number = await allocateOrderNumber(context);
    transaction.create(ref, { ...fields, projectId: project.id, number, createdAt: now });
  }
  return { orderId: ref.id, total };
});
