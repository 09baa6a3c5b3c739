import * as z from 'zod';
import type { HandoverReason } from '../conversations/handover-reason';
import type { Message } from '../conversations/message';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';

export const autoReplyOperations = {
  previewAssistantReply: defineOperation('settings', {
    text: z.string().trim().min(1).max(LIMITS.messageTextLength),
  }).withOutput<
    { reply?: string; handoverReason?: HandoverReason } & Pick<Message, 'sourceFaqIds' | 'sources' | 'boldLines'>
  >(),
};
