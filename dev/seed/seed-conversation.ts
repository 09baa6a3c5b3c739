import {
  type ConversationEvent,
  type ConversationState,
  INITIAL_CONVERSATION_STATE,
  type Message,
  MINUTE_MS,
  transitionConversation,
} from '@tafaddal/domain';
import {
  ANALYTICS_EVENTS,
  CONVERSATIONS,
  MESSAGES,
} from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import type { SampleConversation, SampleStep } from './sample-business';
import type { SeedContext } from './seed-context';

function toEvent(step: SampleStep, state: ConversationState, isAssistantActive: boolean): ConversationEvent {
  switch (step.type) {
    case 'customer':
      return { type: 'customer_message', isAssistantActive };
    case 'answer':
      return { type: 'assistant_answer', answeredSequence: state.inboundSequence };
    case 'employee':
      return { type: 'employee_message', userId: step.userId };
    default:
      return step;
  }
}

function getMessageFields({ business }: SeedContext, step: SampleStep): Partial<Message> | null {
  switch (step.type) {
    case 'customer':
      return {
        text: step.text,
        location: step.location ?? null,
        contentType: step.location ? 'location' : step.media === 'photo' ? 'image' : step.media ? 'audio' : 'text',
        deliveryState: 'delivered',
      };
    case 'answer':
      return { sender: 'assistant', text: business.faq[step.faqEntryId]?.answer, sourceFaqIds: [step.faqEntryId] };
    case 'handover':
      return {
        sender: 'assistant',
        text: 'شكراً لتواصلك. سيتابع معك أحد موظفينا بعد قليل.',
        handoverReason: step.reason,
      };
    case 'employee':
      return {
        sender: 'employee',
        senderUserId: step.userId,
        text: step.text,
        linkPreview: step.linkTitle
          ? { url: /https:\S+/.exec(step.text)?.[0] ?? '', title: step.linkTitle, image: null }
          : null,
      };
    case 'close':
      return null;
  }
}

export function seedConversation(context: SeedContext, sample: SampleConversation): void {
  const { business, project, batch, now } = context;
  const ref = getDocumentRef(project.ref, CONVERSATIONS, sample.id);
  const isAssistantActive = business.channels.some(
    ({ kind, assistantEnabled }) => kind === sample.kind && assistantEnabled,
  );
  const state = { ...INITIAL_CONVERSATION_STATE };
  const messages: Message[] = [];
  sample.steps.forEach((step, index) => {
    const sentAt = new Date(now.getTime() - (sample.ageMin + sample.steps.length - 1 - index) * MINUTE_MS);
    const transition = transitionConversation(state, toEvent(step, state, isAssistantActive), {
      ...project,
      now: sentAt,
    });
    Object.assign(state, transition.changes);
    for (const event of transition.analyticsEvents) batch.create(getDocumentRef(project.ref, ANALYTICS_EVENTS), event);
    const fields = getMessageFields(context, step);
    if (!fields) return;
    const message: Message = {
      conversationId: ref.id,
      sender: 'customer',
      senderUserId: null,
      contentType: 'text',
      text: '',
      attachments: [],
      location: null,
      linkPreview: null,
      reaction: null,
      sentAt,
      editedAt: null,
      deliveryState: 'seen',
      failureCode: null,
      externalId: null,
      inboundSequence: step.type === 'customer' ? state.inboundSequence : null,
      sourceFaqIds: [],
      handoverReason: null,
      ...fields,
    };
    batch.create(getDocumentRef(ref, MESSAGES, `message-${messages.push(message)}`), message);
  });
  const lastMessage = messages.at(-1) as Message;
  batch.create(ref, {
    ...state,
    projectId: project.id,
    channelId: sample.kind,
    channelKind: sample.kind,
    customerId: sample.id,
    customerName: sample.name,
    customerPhone: sample.phone ?? null,
    customerExternalId: sample.id,
    lastMessageId: `message-${messages.length}`,
    lastMessageAt: lastMessage.sentAt,
    lastPreview: lastMessage.text,
    lastContentType: lastMessage.contentType,
    lastSender: lastMessage.sender,
    lastSenderUserId: lastMessage.senderUserId,
    lastCustomerMessageAt: messages.findLast(({ sender }) => sender === 'customer')?.sentAt ?? null,
    topicSourceIds: lastMessage.sourceFaqIds,
  });
}
