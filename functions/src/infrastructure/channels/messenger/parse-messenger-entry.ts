import * as z from 'zod';
import type { ReportIssue, WebhookEntry } from '../channel-adapter';
import {
  createListSchema,
  createOptionalSchema,
  createTimestampSchema,
  externalIdSchema,
  labelSchema,
  parseList,
  textSchema,
  urlSchema,
} from '../graph/webhook-fields';
import { addQuote, addReferral, createTextContent, type InboundEvent } from '../inbound-event';
import { messageContentShape, parseMessengerContent } from './parse-messenger-content';

const timestampSchema = createTimestampSchema(1);
const flagSchema = z.boolean().catch(false);
const partySchema = createOptionalSchema({ id: externalIdSchema });

const receiptSchema = createOptionalSchema({
  watermark: timestampSchema,
  mid: externalIdSchema.optional(),
  mids: createListSchema(externalIdSchema),
});

/** A referral from an m.me link names neither an ad nor a product, and is dropped. */
const referralSchema = createOptionalSchema({
  source: labelSchema,
  ads_context_data: createOptionalSchema({ ad_title: labelSchema, photo_url: urlSchema, video_url: urlSchema }),
  product: createOptionalSchema({ id: externalIdSchema }),
}).transform((referral) => {
  const { source, ads_context_data: ad, product } = referral ?? {};
  if (source !== 'ADS' && !ad && !product) return undefined;
  return { headline: ad?.ad_title, link: ad?.video_url ?? ad?.photo_url, productId: product?.id };
});

const messagingEventSchema = z.object({
  sender: partySchema,
  recipient: partySchema,
  timestamp: timestampSchema,
  message: z
    .object({
      mid: externalIdSchema,
      is_echo: flagSchema,
      is_deleted: flagSchema,
      referral: referralSchema,
      ...messageContentShape,
    })
    .nullish(),
  postback: z.object({ mid: externalIdSchema.optional(), title: textSchema, referral: referralSchema }).nullish(),
  message_edit: z.object({ mid: externalIdSchema, text: textSchema }).nullish(),
  reaction: z.object({ mid: externalIdSchema, action: labelSchema, emoji: labelSchema }).nullish(),
  referral: referralSchema,
  delivery: receiptSchema,
  read: receiptSchema,
});

const entrySchema = z.looseObject({ id: externalIdSchema, time: timestampSchema });

function parseMessagingEvent(
  event: z.infer<typeof messagingEventSchema>,
  defaultTime: Date,
  reportIssue?: ReportIssue,
): InboundEvent[] {
  const { message, postback, message_edit: edit, reaction, referral } = event;
  const customer = message?.is_echo ? event.recipient : event.sender;
  if (!customer) {
    if (message ?? postback ?? edit ?? reaction ?? referral) reportIssue?.('messaging.sender: missing');
    return [];
  }
  const occurredAt = event.timestamp ?? defaultTime;
  const base = { contact: { externalId: customer.id, phone: null, name: null }, occurredAt };

  if (message?.is_deleted) return [{ ...base, type: 'deletion', externalId: message.mid }];
  if (message) {
    const type = message.is_echo ? 'echo' : 'message';
    const content = addQuote(parseMessengerContent(message), message.reply_to?.mid);
    return [{ ...base, type, externalId: message.mid, content: addReferral(content, message.referral) }];
  }
  if (postback) {
    const externalId = postback.mid ?? `postback.${occurredAt.getTime()}`;
    return [
      {
        ...base,
        type: 'message',
        externalId,
        content: addReferral(createTextContent(postback.title), postback.referral),
      },
    ];
  }
  if (referral) {
    const content = addReferral({ contentType: 'referral', text: '' }, referral);
    return [{ ...base, type: 'message', externalId: `referral.${occurredAt.getTime()}`, content }];
  }
  if (edit?.text) return [{ ...base, type: 'edit', externalId: edit.mid, text: edit.text }];
  if (reaction) {
    const emoji = reaction.action === 'unreact' ? null : reaction.emoji || null;
    return [{ ...base, type: 'reaction', externalId: reaction.mid, emoji }];
  }

  const receipt = event.read ?? event.delivery;
  if (!receipt) return [];
  const deliveryState = event.read ? 'seen' : 'delivered';
  const externalIds = receipt.mid ? [receipt.mid] : receipt.mids;
  const receipts = externalIds.map((externalId): InboundEvent => ({
    ...base,
    type: 'receipt',
    externalId,
    deliveryState,
  }));
  if (!receipt.watermark) return receipts;
  return [...receipts, { ...base, type: 'watermark', deliveryState, occurredAt: receipt.watermark }];
}

/** Messenger and Instagram share this format. */
export function parseMessengerEntry(entry: unknown, receivedAt: Date, reportIssue?: ReportIssue): WebhookEntry[] {
  return parseList(entrySchema, [entry], 'entry', reportIssue).map(({ id, time = receivedAt, messaging }) => ({
    channelExternalId: id,
    events: parseList(messagingEventSchema, messaging, 'messaging', reportIssue)
      .flatMap((event) => parseMessagingEvent(event, time, reportIssue))
      .filter(({ contact }) => contact.externalId !== id),
  }));
}
