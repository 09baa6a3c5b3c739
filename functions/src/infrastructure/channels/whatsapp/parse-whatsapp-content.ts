import { parseReminderPayload, type MessageReferral } from '@tafaddal/domain';
import * as z from 'zod';
import {
  createListSchema,
  createOptionalSchema,
  externalIdSchema,
  joinTexts,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
  textSchema,
  urlSchema,
} from '../graph/webhook-fields';
import { addQuote, addReferral, createTextContent, UNSUPPORTED_CONTENT, type InboundContent } from '../inbound-event';
import { cartSchema } from './parse-cart';
import { parseFlowResponse } from './parse-flow-response';

function createMediaSchema(contentType: InboundContent['contentType']): z.ZodType<InboundContent> {
  return z
    .object({ id: externalIdSchema.optional(), mime_type: labelSchema, caption: textSchema, filename: labelSchema })
    .transform(({ id, mime_type: mime, caption, filename }) => ({
      contentType,
      text: caption,
      media: id ? [{ source: id, mime: mime || 'application/octet-stream', fileName: filename || null }] : [],
    }));
}

const locationSchema = z
  .object({ latitude: latitudeSchema, longitude: longitudeSchema, name: labelSchema, address: labelSchema })
  .transform(({ name, address, ...coordinates }): InboundContent => ({
    contentType: 'location',
    text: '',
    location: { ...coordinates, label: joinTexts([name, address], ' – ') || null },
  }));

const contactCardSchema = z
  .object({
    name: createOptionalSchema({ formatted_name: labelSchema }),
    phones: createListSchema(z.object({ phone: labelSchema })),
  })
  .transform(({ name, phones }) => joinTexts([name?.formatted_name, ...phones.map(({ phone }) => phone)]));

const buttonSchema = z.object({ text: textSchema, payload: textSchema }).transform(({ text, payload }) => ({
  ...createTextContent(text),
  ...(parseReminderPayload(payload) && { buttonPayload: payload }),
}));

const replySchema = createOptionalSchema({ title: textSchema });

const interactiveSchema = z
  .object({
    button_reply: replySchema,
    list_reply: replySchema,
    nfm_reply: createOptionalSchema({ response_json: textSchema }),
  })
  .transform(({ button_reply: button, list_reply: listItem, nfm_reply: flow }) =>
    flow ? parseFlowResponse(flow.response_json) : createTextContent((button ?? listItem)?.title ?? ''),
  );

const CONTENT_SCHEMAS = new Map<string, z.ZodType<InboundContent>>([
  ['text', z.object({ body: textSchema }).transform(({ body }) => createTextContent(body))],
  ['button', buttonSchema],
  ['interactive', interactiveSchema],
  ['image', createMediaSchema('image')],
  ['video', createMediaSchema('video')],
  ['audio', createMediaSchema('audio')],
  ['document', createMediaSchema('document')],
  ['sticker', createMediaSchema('sticker')],
  ['location', locationSchema],
  [
    'contacts',
    createListSchema(contactCardSchema).transform((cards) => ({ contentType: 'contact', text: joinTexts(cards) })),
  ],
  ['order', cartSchema],
]);

const typedMessageSchema = z.looseObject({
  type: z.string(),
  referral: createOptionalSchema({ headline: labelSchema, body: textSchema, source_url: urlSchema }),
  context: createOptionalSchema({
    id: externalIdSchema.optional(),
    referred_product: createOptionalSchema({ product_retailer_id: labelSchema }),
  }),
});

function getReferral({ referral, context }: z.infer<typeof typedMessageSchema>): Partial<MessageReferral> | undefined {
  const product = context?.referred_product;
  if (!referral && !product) return undefined;
  return { ...referral, link: referral?.source_url, productId: product?.product_retailer_id };
}

/** A message holds its content in the property that its `type` names. */
export function parseWhatsAppContent(message: unknown): InboundContent {
  const { data } = typedMessageSchema.safeParse(message);
  if (!data) return UNSUPPORTED_CONTENT;
  const content = CONTENT_SCHEMAS.get(data.type)?.safeParse(data[data.type]).data ?? UNSUPPORTED_CONTENT;
  return addReferral(addQuote(content, data.context?.id), getReferral(data));
}
