import {
  getInactiveAssistantReason,
  isChannelError,
  type AiDisclosure,
  type Conversation,
  type DeliveryFailureCode,
  type Message,
} from '@tafaddal/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { RECORD_REMINDER_DELIVERY } from '@server/features/notices/tasks';
import { recordAiDelivery } from '@server/infrastructure/ai/record-delivery';
import { CHANNELS } from '@server/infrastructure/firestore/collections';
import type { Stored } from '@server/infrastructure/firestore/read';
import { getDocumentRef } from '@server/infrastructure/firestore/references';
import type { ProjectTransaction } from '@server/infrastructure/operations/context';
import { enqueueTask } from '@server/infrastructure/tasks/task';
import { applyConversationEvent } from '../apply-conversation-event';

/** Marks `message` as failed, and makes its conversation need an answer again. It reads nothing. */
export function applyDeliveryFailure(
  context: ProjectTransaction & { aiDisclosure: AiDisclosure },
  conversation: Stored<Conversation>,
  message: Stored<Message>,
  failureCode: DeliveryFailureCode,
): void {
  const { transaction, project, aiDisclosure } = context;
  const isLastMessage = conversation.lastMessageId === message.id;
  transaction.update(message.ref, { deliveryState: 'failed', failureCode });
  if (isChannelError(failureCode)) {
    transaction.update(getDocumentRef(project.ref, CHANNELS, conversation.channelId), { lastError: failureCode });
  }
  // A reminder answers nobody, so its failure marks the appointment and not the conversation.
  if (message.remindedAppointmentId) {
    return enqueueTask(context, RECORD_REMINDER_DELIVERY, { appointmentId: message.remindedAppointmentId });
  }

  if (isLastMessage) transaction.update(conversation.ref, { isLastMessageFailed: true });
  const isStopped = failureCode === 'assistant_stopped';
  if (!isStopped) transaction.update(conversation.ref, { failedMessageIds: FieldValue.arrayUnion(message.id) });
  recordAiDelivery(transaction, project.ref, message.aiRequestId, isStopped ? 'discarded' : 'undelivered');
  const isActiveAssistantReply = message.sender === 'assistant' && conversation.status === 'bot';
  // A newer message is either unanswered already, or a reply with an outcome of its own.
  const isSuperseded = !isLastMessage && !isActiveAssistantReply;
  if (isStopped && conversation.status === 'closed') return;
  const reason = isStopped ? getInactiveAssistantReason(project, aiDisclosure.disclosureId) : 'delivery_failed';
  applyConversationEvent(context, conversation, {
    type: 'reply_failed',
    reason,
    messageId: message.id,
    senderId: message.senderUserId,
    isSuperseded,
  });
}
