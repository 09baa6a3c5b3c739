import { createMessage, type Conversation, type HandoverReason, type Message, type WithId } from '@tafaddal/domain';
import type { QueuedSend } from './send-queue';

export interface TimelineEntry {
  message: WithId<Message>;
  /** Set while the message exists only in the send queue. */
  send?: QueuedSend;
  /** The message that `message.quotedExternalId` identifies, if it is loaded. */
  quotedMessage?: Message;
  /** The reason for a handover that followed this message. */
  handoverReason: HandoverReason | null;
}

interface TimelineSource {
  conversation: Pick<Conversation, 'handoverReason' | 'waitingSince'>;
  messages: WithId<Message>[];
  sends: QueuedSend[];
  userId: string;
}

function toPendingMessage(send: QueuedSend, userId: string): WithId<Message> {
  const message = createMessage({
    conversationId: send.conversationId,
    sender: 'employee',
    senderUserId: userId,
    text: send.text,
    sentAt: new Date(send.queuedAtMs),
    deliveryState: send.state === 'failed' ? 'failed' : 'queued',
  });
  return { ...message, id: send.messageId };
}

// WhatsApp's timestamps have a resolution of one second, so the order of arrival breaks ties.
function compareMessages(first: Message, second: Message): number {
  return +first.sentAt - +second.sentAt || (first.inboundSequence ?? 0) - (second.inboundSequence ?? 0);
}

/** Returns the stored messages, oldest first, followed by the sends that are not stored yet. */
export function buildTimeline({ conversation, messages, sends, userId }: TimelineSource): TimelineEntry[] {
  const storedIds = new Set(messages.map((message) => message.id));
  const items = [
    ...[...messages].sort(compareMessages).map((message) => ({ message })),
    ...sends
      .filter((send) => !storedIds.has(send.messageId))
      .map((send) => ({ send, message: toPendingMessage(send, userId) })),
  ];
  const messagesByExternalId = new Map<string | null | undefined, Message>(
    messages.flatMap((message) => message.externalIds?.map((externalId) => [externalId, message] as const) ?? []),
  );
  const entries = items.map((item) => ({
    ...item,
    quotedMessage: messagesByExternalId.get(item.message.quotedExternalId),
    handoverReason: item.message.handoverReason,
  }));

  // A handover without a holding line, as when the assistant is off, is recorded only on the conversation.
  const { waitingSince, handoverReason } = conversation;
  const hasHoldingLine = (since: Date): boolean =>
    messages.some((message) => message.sentAt >= since && message.handoverReason === handoverReason);
  if (waitingSince && !hasHoldingLine(waitingSince)) {
    const precedingEntry = entries.findLast(({ message }) =>
      handoverReason === 'delivery_failed' ? message.failureCode : message.sentAt <= waitingSince,
    );
    if (precedingEntry) precedingEntry.handoverReason = handoverReason;
  }
  return entries;
}
