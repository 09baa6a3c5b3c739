import {
  calculateOrderTotal,
  createNameTokens,
  getOrderCurrency,
  MAX_ORDER_TOTAL,
  OperationError,
  roundMoney,
  type Order,
  type ParsedOperationInput,
} from '@tafaddal/domain';
import { prepareDraftClaim } from '@server/features/conversations/record-draft';
import { resolveCustomerLink } from '@server/features/customers/resolve-customer-link';
import { assertProjectType } from '@server/features/projects/assert-project-type';
import { ORDERS } from '@server/infrastructure/firestore/collections';
import { readDocument } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import { reviseFields } from '@server/infrastructure/firestore/revision';
import { defineMutation } from '@server/infrastructure/operations/define-operation';
import { allocateOrderNumber } from './order-number';
import { resolveOrderItems } from './resolve-order-items';

type OrderInput = Omit<ParsedOperationInput<'saveOrder'>, 'projectId'>;
type OptionalFields = Required<Pick<Order, 'dueAt' | 'fulfillment' | 'address' | 'paidAmount'>>;

/** A field that `input` omits keeps its stored value. A new order starts with `paidAmount` 0. */
function resolveOptionalFields(input: OrderInput, storedOrder: Order | null, currency: string): OptionalFields {
  const {
    dueAt = storedOrder?.dueAt ?? null,
    fulfillment = storedOrder?.fulfillment ?? null,
    address = storedOrder?.address,
    paidAmount = storedOrder ? (storedOrder.paidAmount ?? null) : 0,
  } = input;
  return { dueAt, fulfillment, address: address ?? '', paidAmount: paidAmount && roundMoney(paidAmount, currency) };
}

function assertAmounts({ total, paidAmount }: Pick<Order, 'total' | 'paidAmount'>, storedOrder: Order | null): void {
  if (total > MAX_ORDER_TOTAL) {
    throw new OperationError('order_total_too_large', `total=${total} exceeds the maximum of ${MAX_ORDER_TOTAL}`);
  }
  // Removing an item from a paid order is valid, and leaves an amount to refund.
  if ((paidAmount ?? 0) > Math.max(total, storedOrder?.paidAmount ?? 0)) {
    throw new OperationError('paid_amount_exceeds_total', `paidAmount=${paidAmount} exceeds total=${total}`);
  }
}

export const saveOrder = defineMutation('saveOrder', async (context) => {
  const { input, project, transaction, now } = context;
  const { notes, status, expectedRevision } = input;
  assertProjectType(project, 'shop');
  const ref = getDocumentRef(project.ref, ORDERS, input.orderId);
  const storedOrder = input.orderId ? await readDocument(ref, transaction) : null;
  const customerLink = await resolveCustomerLink(context, input, storedOrder);
  const items = await resolveOrderItems(context, input.items, storedOrder?.items);
  const claimDraft = await prepareDraftClaim(context, input, storedOrder);

  const currency = storedOrder ? getOrderCurrency(storedOrder, project) : project.currency;
  const total = calculateOrderTotal(items, currency, storedOrder);
  const optionalFields = resolveOptionalFields(input, storedOrder, currency);
  const fields = {
    ...reviseFields(storedOrder, { ...customerLink, ...optionalFields, items, total, notes, status }, expectedRevision),
    ...(input.draftId && { draftId: input.draftId }),
    currency,
    isUnpaid: (optionalFields.paidAmount ?? total) < total,
    customerNameTokens: createNameTokens(customerLink.customerName),
  };
  assertAmounts(fields, storedOrder);

  if (storedOrder) transaction.update(ref, fields);
  else {
    const number = await allocateOrderNumber(context);
    transaction.create(ref, { ...fields, projectId: project.id, number, createdAt: now });
  }
  claimDraft();
  if (fields.paidAmount && !project.hasPayments) transaction.update(project.ref, { hasPayments: true });
  return { orderId: ref.id, total };
});
