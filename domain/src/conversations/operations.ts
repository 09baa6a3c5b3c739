import * as z from 'zod';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';
import { createLineSchema, idSchema } from '../operations/fields';
import type { DeliveryState } from './message';

const templateUseSchema = z.object({
  name: z.string().regex(/^\w{1,512}$/),
  language: z.string().regex(/^[\w-]{2,15}$/),
  parameters: z.array(createLineSchema(1, 500)).max(20).default([]),
});

const conversationShape = { conversationId: idSchema };

const noteSchema = z.object({ noteId: idSchema, text: z.string().trim().min(1).max(LIMITS.messageTextLength) });

/** The conversation's `inboundSequence` as the caller's screen showed it. */
const lastSeenSequenceSchema = z.int().min(0).optional();

export const conversationsOperations = {
  sendMessage: defineOperation('inbox', {
    ...conversationShape,
    messageId: idSchema,
    text: z.string().trim().max(LIMITS.messageTextLength),
    attachmentIds: z.array(idSchema).max(LIMITS.attachmentsPerMessage).optional(),
    /** A message that the channel does not have, or no longer has, is not quoted. */
    quotedMessageId: idSchema.optional(),
    template: templateUseSchema.optional(),
    lastSeenSequence: lastSeenSequenceSchema,
    /** Set by the app's send queue: a stored message is left as it is, because only a person may retry a failed one. */
    skipIfStored: z.boolean().optional(),
  }).withOutput<{ deliveryState: DeliveryState }>(),
  /** Sends a template to a customer's number. `text` is its rendering. */
  startConversation: defineOperation('inbox', {
    customerId: idSchema,
    channelId: idSchema,
    messageId: idSchema,
    text: z.string().trim().max(LIMITS.messageTextLength),
    template: templateUseSchema,
  }).withOutput<{ conversationId: string; deliveryState: DeliveryState }>(),
  /** The messages stay `failed`, and no longer mark their conversation. */
  dismissDeliveryFailures: defineOperation('inbox', {
    ...conversationShape,
    messageIds: z.array(idSchema).min(1).max(LIMITS.failuresPerDismissal),
  }),
  /** Also requires the permission of the project's records. */
  dismissRecordDraft: defineOperation('inbox', { ...conversationShape, draftId: idSchema }),
  takeOverConversation: defineOperation('inbox', conversationShape),
  assignConversation: defineOperation('inbox', {
    ...conversationShape,
    assigneeId: idSchema,
    note: noteSchema.optional(),
  }),
  addNote: defineOperation('inbox', { ...conversationShape, ...noteSchema.shape }),
  returnConversationToAssistant: defineOperation('inbox', conversationShape),
  closeConversation: defineOperation('inbox', { ...conversationShape, lastSeenSequence: lastSeenSequenceSchema }),
  /** `skippedIds` stay as they are: each has an unseen message, or is no longer available to the caller. */
  closeConversations: defineOperation('inbox', {
    conversations: z
      .array(z.object({ ...conversationShape, lastSeenSequence: lastSeenSequenceSchema.unwrap() }))
      .min(1)
      .max(LIMITS.conversationsPerClose),
  }).withOutput<{ skippedIds: string[] }>(),
  markConversationRead: defineOperation('inbox', { ...conversationShape, lastSeenSequence: lastSeenSequenceSchema }),
};
