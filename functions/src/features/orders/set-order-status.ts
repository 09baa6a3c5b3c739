import type { ParsedOperationInput } from '@tafaddal/domain';
import { assertProjectType } from '@server/features/projects/assert-project-type';
import { ORDERS } from '@server/infrastructure/firestore/collections';
import { requireDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import type { MemberTransaction } from '@server/infrastructure/operations/context';
import { defineMutation } from '@server/infrastructure/operations/define-operation';

/** Requires a caller authorized for `orders`. Reads and then writes, so it must follow the transaction's other reads. */
export async function updateOrderStatus(
  { project, transaction }: MemberTransaction,
  { orderId, status, expectedRevision }: Omit<ParsedOperationInput<'setOrderStatus'>, 'projectId'>,
): Promise<void> {
  assertProjectType(project, 'shop');
  const order = await requireDocument(getDocumentRef(project.ref, ORDERS, orderId), transaction);
  transaction.update(order.ref, reviseFields(order, { status }, expectedRevision));
}

export const setOrderStatus = defineMutation('setOrderStatus', (context) => updateOrderStatus(context, context.input));
