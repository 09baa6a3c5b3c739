import type { OrderStatus } from '@tafaddal/domain';
import { assertProjectType } from '@server/features/projects/assert-project-type';
import { ORDERS } from '@server/infrastructure/firestore/collections';
import { requireDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';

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
