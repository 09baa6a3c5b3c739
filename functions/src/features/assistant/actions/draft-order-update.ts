import { getRevision, OPEN_ORDER_STATUSES } from '@tafaddal/domain';
import { UnresolvedRequestError, type AssistantRequest } from '../assistant-request';
import { findOrders } from '../lookup/find-orders';
import { selectTarget } from './select-target';
import { getActionCustomer, type ActionDraft } from './stored-action';

export async function draftOrderUpdate(request: AssistantRequest): Promise<ActionDraft> {
  const { intent, texts } = request;
  const order = await selectTarget(request, 'order', async (filter) => {
    if (intent.orderNumber !== null || intent.only) return findOrders(request, filter);
    const openOrders = await findOrders(
      request,
      filter,
      OPEN_ORDER_STATUSES.filter((status) => status !== intent.orderStatus),
    );
    return openOrders.records.length > 0 ? openOrders : findOrders(request, filter);
  });
  const cards = [{ kind: 'order' as const, id: order.id }];
  if (!intent.orderStatus || intent.orderStatus === 'open') {
    throw new UnresolvedRequestError(texts.askOrderStatus, { cards, followUp: 'detail' });
  }
  if (intent.orderStatus === order.status) throw new UnresolvedRequestError(texts.orderUnchanged, { cards });
  return {
    kind: 'update_order',
    payload: {
      ...getActionCustomer(order),
      recordId: order.id,
      orderNumber: order.number,
      before: order.status,
      after: intent.orderStatus,
    },
    recordVersion: getRevision(order),
  };
}
