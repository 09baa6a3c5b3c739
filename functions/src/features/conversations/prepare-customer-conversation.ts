import {
  CHANNEL_CAPABILITIES,
  OperationError,
  reachesPhone,
  type Channel,
  type Conversation,
  type Customer,
} from '@tafaddal/domain';
import { assertChannelConnected } from '@server/features/channels/require-channel';
import { getCustomerConversationsQuery } from '@server/features/customers/customer-conversations';
import { getIdentityRef } from '@server/features/customers/identities';
import { readDocuments, readQuery, type Stored } from '@server/infrastructure/firestore/read';
import { createHashedId } from '@server/infrastructure/hash';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { getConversationRef } from './conversation-ref';
import { createConversation } from './create-conversation';

type PreparedConversation =
  | { conversation: Stored<Conversation> }
  /** Call `writeConversation` after the transaction's last read, and queue a message in its result. */
  | { conversation: null; writeConversation(): Stored<Conversation> };

/** Finds the conversation in which `channel` reaches `customer`, or prepares one to their number. It only reads. */
export async function prepareCustomerConversation(
  context: ProjectTransaction,
  customer: Stored<Customer>,
  channel: Stored<Channel>,
): Promise<PreparedConversation> {
  const { transaction, project } = context;
  const { id: customerId, phone } = customer;
  const { id: channelId, kind: channelKind } = channel;
  assertChannelConnected(channel);
  if (!CHANNEL_CAPABILITIES[channelKind].hasTemplates) {
    throw new OperationError('invalid_input', `channelKind=${channelKind} cannot start a conversation`);
  }
  if (customer.blocked) throw new OperationError('customer_blocked', `customerId=${customerId} is blocked`);

  const conversations = (await readQuery(getCustomerConversationsQuery(project.ref, [customerId]), transaction))
    .filter((conversation) => conversation.channelId === channelId)
    .sort((first, second) => +second.lastMessageAt - +first.lastMessageAt);
  const latestConversation = conversations.find((conversation) => reachesPhone(conversation, phone));
  if (!phone) {
    if (latestConversation) return { conversation: latestConversation };
    throw new OperationError('customer_phone_required', `customerId=${customerId} has no phone`);
  }

  const customerExternalId = phone.slice(1);
  const digitsRef = getIdentityRef(project.ref, channelKind, customerExternalId);
  const phoneRef = getIdentityRef(project.ref, 'phone', phone);
  const identities = (await readDocuments([digitsRef, phoneRef], transaction)).map((identity) =>
    identity?.replacedAt ? null : identity,
  );
  const [digitsIdentity, phoneIdentity] = identities;
  const holder = digitsIdentity ?? { customerId, conversationKey: createHashedId(customerId, phone) };
  const ref = getConversationRef(project.ref, { ...holder, channelId });
  const conversation = conversations.find(({ id }) => id === ref.id) ?? latestConversation;
  if (conversation) return { conversation };
  // The reply would join the other customer.
  if (identities.some((identity) => identity && identity.customerId !== customerId)) {
    throw new OperationError('phone_in_use', `phone=${phone} belongs to another customer`);
  }

  function writeConversation(): Stored<Conversation> {
    if (!digitsIdentity) transaction.set(digitsRef, holder);
    if (!phoneIdentity) transaction.set(phoneRef, { customerId });
    transaction.update(customer.ref, { channelIds: [...new Set([...customer.channelIds, channelId])] });
    const participants = { channelId, channelKind, customerId, customerExternalId, startedWithPhone: phone };
    return createConversation(context, ref, participants, customer);
  }
  return { conversation: null, writeConversation };
}
