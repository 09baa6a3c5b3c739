import * as z from 'zod';
import type { DeliveryState } from '../conversations/message';
import { LIMITS } from '../limits';
import { defineOperation } from '../operations/definition';
import { idSchema } from '../operations/fields';
import type { NoticeKind, TemplateStatus } from './notice-templates';

export type NoticeObstacle = 'no_channel' | 'no_access' | 'template_not_approved' | 'customer_blocked';

/** How a message would reach the customer now, or why none can. */
export type NoticeRoute =
  | { type: 'text'; channelId: string; conversationId: string }
  | { type: 'template'; channelId: string }
  | { type: 'none'; obstacle: NoticeObstacle };

export interface NoticePreview {
  text: string;
  /** Identifies the recipient and `text`. */
  noticeId: string;
  route: NoticeRoute;
  customerName: string | null;
  customerPhone: string | null;
}

/** `recordId` is a shop's order or a clinic's appointment, whose permission is required too. */
export const noticesOperations = {
  previewRecordNotice: defineOperation('inbox', { recordId: idSchema }).withOutput<NoticePreview>(),
  sendRecordNotice: defineOperation('inbox', {
    recordId: idSchema,
    /** From the preview. The request is refused if the record's message has changed since. */
    noticeId: idSchema.optional(),
    /** Replaces the prefilled text, which a template does not allow. */
    text: z.string().trim().min(1).max(LIMITS.messageTextLength).optional(),
    /** Of the record's own conversation. Without it the message answers nothing that the customer wrote. */
    lastSeenSequence: z.int().min(0).optional(),
  }).withOutput<{ deliveryState: DeliveryState }>(),
  /** Creates the templates that the channel's account lacks, and returns the status of each. */
  syncNoticeTemplates: defineOperation('settings', { channelId: idSchema }).withOutput<{
    templates: { kind: NoticeKind; status: TemplateStatus }[];
  }>(),
  setRemindersEnabled: defineOperation('owner', { enabled: z.boolean() }),
  setCustomerReminders: defineOperation('appointments', { customerId: idSchema, enabled: z.boolean() }),
};
