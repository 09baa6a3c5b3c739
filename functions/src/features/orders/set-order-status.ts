import type { OrderStatus } from '@tafaddal/domain';
import { ORDERS } from '../../infrastructure/firestore/collections';
import { requireDocument } from '../../infrastructure/firestore/read';
import { getDocumentRef } from '../../infrastructure/firestore/references';
import type { MemberTransaction } from '../../infrastructure/operations/context';
import { defineMutation } from '../../infrastructure/operations/define-operation';
import { assertProjectType } from '../projects/assert-project-type';

/** Requires a caller authorized for `orders`. Reads and then writes, so it must follow the transaction's other reads. */
export async function updateOrderStatus(
  { project, transaction }: MemberTransaction,
  { orderId, status }: { orderId: string; status: OrderStatus },
): Promise<void> {
  assertProjectType(project, 'shop');
  const order = await requireDocument(getDocumentRef(project.ref, ORDERS, orderId), transaction);
  transaction.update(order.ref, { status });
}

export const setOrderStatus = defineMutation('setOrderStatus', (context) => updateOrderStatus(context, context.input));
