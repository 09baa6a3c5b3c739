import { INITIAL_CONVERSATION_STATE, type Conversation } from '@tafaddal/domain';
import { getConversationCopies, type CopiedCustomer } from '@server/features/customers/customer-conversations';
import type { Stored } from '@server/infrastructure/firestore/read';
import type { DocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';

type Participants = Pick<
  Conversation,
  'channelId' | 'channelKind' | 'customerId' | 'customerExternalId' | 'startedWithPhone'
>;

/** The same transaction must append a message, which sets the `last…` fields. */
export function createConversation(
  { transaction, project }: ProjectTransaction,
  ref: DocumentRef<Conversation>,
  participants: Participants,
  customer: CopiedCustomer,
): Stored<Conversation> {
  const conversation: Conversation = {
    ...INITIAL_CONVERSATION_STATE,
    ...participants,
    ...getConversationCopies(customer),
    ...(customer.blocked && { isBlocked: true }),
    projectId: project.id,
    lastMessageId: '',
    lastMessageAt: new Date(0),
    lastPreview: '',
    lastContentType: 'text',
    lastSender: 'customer',
    lastSenderUserId: null,
    isLastMessageFailed: false,
    lastCustomerMessageAt: null,
  };
  transaction.create(ref, conversation);
  return { ...conversation, id: ref.id, ref };
}
