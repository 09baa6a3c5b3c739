import { isCustomerErased, OperationError, type Customer, type CustomerLink, type WithId } from '@tafaddal/domain';
import type { MemberRead } from '@server/infrastructure/operations/context';
import { requireConversation } from '@server/shared/require-conversation';
import { requireCustomer } from './require-customer';

interface CustomerLinkInput {
  customerId: string;
  /** Undefined keeps the stored conversation while the customer is unchanged; null removes it. */
  conversationId?: string | null;
}

async function resolveConversationId(
  context: MemberRead,
  { id: customerId, mergedIds = [] }: WithId<Customer>,
  { conversationId }: CustomerLinkInput,
  storedLink: CustomerLink | null,
): Promise<string | null> {
  const storedId =
    storedLink && [customerId, ...mergedIds].includes(storedLink.customerId) ? storedLink.conversationId : null;
  // The stored id is not authorized again, because a member without `inbox` may edit the record.
  if (conversationId === undefined || conversationId === storedId) return storedId;
  if (conversationId === null) return null;

  const conversation = await requireConversation(context, conversationId);
  if (conversation.customerId !== customerId) {
    throw new OperationError(
      'invalid_input',
      `conversationId=${conversationId} does not belong to customerId=${customerId}`,
    );
  }
  return conversationId;
}

/** Resolves the customer and conversation of an order or appointment inside the project and the caller's scope. */
export async function resolveCustomerLink(
  context: MemberRead,
  input: CustomerLinkInput,
  storedLink: CustomerLink | null,
): Promise<CustomerLink> {
  if (storedLink && isCustomerErased(storedLink) && isCustomerErased(input)) {
    return { customerId: input.customerId, customerName: null, customerPhone: null, conversationId: null };
  }
  const customer = await requireCustomer(context, input.customerId);
  const conversationId = await resolveConversationId(context, customer, input, storedLink);
  return { customerId: customer.id, customerName: customer.name, customerPhone: customer.phone, conversationId };
}
