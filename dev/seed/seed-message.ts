import {
  createMessage,
  findFirstLink,
  splitPassages,
  type ChannelKind,
  type Conversation,
  type Message,
} from '@tafaddal/domain';
import { createInboundAttachments } from '@tafaddal/functions/src/features/attachments/message-attachments';
import { composeReply } from '@tafaddal/functions/src/features/auto-reply/compose/compose-reply';
import { EMPTY_PLAN, type ReplyPlan } from '@tafaddal/functions/src/features/auto-reply/reply-plan';
import { recordUnansweredQuestion } from '@tafaddal/functions/src/features/knowledge/unanswered/unanswered-questions';
import { AI_REQUESTS, MESSAGES } from '@tafaddal/functions/src/infrastructure/firestore/collections';
import { type DocumentRef, getDocumentRef } from '@tafaddal/functions/src/infrastructure/firestore/references';
import { readSample } from '../fakes/graph/webhook-sender';
import type { SampleStep } from './sample-business';
import type { SeedContext } from './seed-context';

/** `now` is the time of the message. */
interface MessageContext extends SeedContext {
  conversationRef: DocumentRef<Conversation>;
  channelId: ChannelKind;
  messageId: string;
  previousMessageId: string;
  inboundSequence: number;
}

type MessageStep = Exclude<SampleStep, { type: 'close' | 'note' }>;

/** The functions download the file from the fake Graph API, as they would after a webhook. */
function seedMedia(context: MessageContext, type: 'photo' | 'voice'): Partial<Message> {
  const { graphApi, channels, channelId, conversationRef, messageId } = context;
  const file = readSample(type);
  const mediaId = graphApi.addMedia(channels[channelId].externalId, file);
  const source = channelId === 'whatsapp' ? mediaId : graphApi.getMediaUrl(mediaId);
  const messageKey = { channelId, conversationId: conversationRef.id, messageId };
  return {
    contentType: type === 'photo' ? 'image' : 'audio',
    attachments: createInboundAttachments(context, messageKey, [{ source, mime: file.mime, fileName: null }]),
  };
}

function composeMessage(
  { business, project, now }: MessageContext,
  choices: Partial<ReplyPlan>,
): Pick<Message, 'sender' | 'text'> {
  const faqEntries = Object.entries(business.faq).map(([id, entry]) => ({ id, ...entry }));
  const catalogItems = Object.entries(business.catalog).map(([id, item]) => ({
    id,
    unit: '',
    available: true,
    ...item,
  }));
  const plan = { ...EMPTY_PLAN, promptPassages: splitPassages(project.businessInfo), ...choices };
  return { sender: 'assistant', ...composeReply(plan, { project, faqEntries, catalogItems, now }).message };
}

function getMessageFields(
  context: MessageContext,
  step: MessageStep,
): Pick<Message, 'sender' | 'text'> & Partial<Message> {
  const { inboundSequence } = context;
  switch (step.type) {
    case 'customer':
      return {
        sender: 'customer',
        text: step.text,
        inboundSequence,
        deliveryState: 'delivered',
        ...(step.location && { contentType: 'location', location: step.location }),
        ...(step.media && seedMedia(context, step.media)),
      };
    case 'answer':
      return composeMessage(context, step.choices);
    case 'handover':
      return composeMessage(context, { handoverReason: step.reason, draft: step.draft ?? null });
    case 'employee': {
      const url = findFirstLink(step.text);
      const linkPreview = url && step.linkTitle ? { url, title: step.linkTitle, image: null } : null;
      return { sender: 'employee', senderUserId: step.userId, text: step.text, linkPreview };
    }
  }
}

function hasAiRequest(step: MessageStep): boolean {
  return step.type === 'answer' || (step.type === 'handover' && ['needs_person', 'no_answer'].includes(step.reason));
}

function seedAiRequest(context: MessageContext): void {
  context.transaction.create(getDocumentRef(context.project.ref, AI_REQUESTS), {
    purpose: 'customer_reply',
    providerName: context.settings.AI_PROVIDER_NAME,
    model: context.settings.AI_MODEL,
    userId: null,
    channelId: context.channelId,
    conversationId: context.conversationRef.id,
    messageIds: [context.previousMessageId],
    createdAt: context.now,
    durationMs: Math.round(context.random.getNumber(600, 2200)),
    outcome: 'completed',
    delivery: 'delivered',
  });
}

export function seedMessage(context: MessageContext, step: MessageStep): Message {
  const { transaction, conversationRef, messageId, now } = context;
  const fields = getMessageFields(context, step);
  const message = createMessage({ conversationId: conversationRef.id, sentAt: now, deliveryState: 'seen', ...fields });
  transaction.create(getDocumentRef(conversationRef, MESSAGES, messageId), message);
  if (hasAiRequest(step)) seedAiRequest(context);
  if (message.handoverReason === 'no_answer') {
    recordUnansweredQuestion(context, { id: conversationRef.id, channelId: context.channelId }, [
      context.previousMessageId,
    ]);
  }
  return message;
}
