import type { LinkPreview, MessageContentType } from '@tafaddal/domain';
import { basename } from 'node:path/posix';
import { unescape } from 'node:querystring';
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
import { createTextContent, type InboundContent, type InboundMedia } from '../inbound-event';

const MAX_MEDIA_COUNT = 30;

const CONTENT_TYPES = new Map<string, MessageContentType>([
  ['image', 'image'],
  ['video', 'video'],
  ['audio', 'audio'],
  ['file', 'document'],
  ['sticker', 'sticker'],
  ['location', 'location'],
  ['ig_story', 'story'],
  ['story_mention', 'story'],
  ['fallback', 'share'],
  ['template', 'share'],
  ['share', 'share'],
  ['post', 'share'],
  ['reel', 'share'],
  ['ig_post', 'share'],
  ['ig_reel', 'share'],
]);

/** The content that is copied. Meta forbids storing a story's media, and a shared post is only linked. */
const MEDIA_MIME_TYPES: Partial<Record<MessageContentType, string>> = {
  image: 'image/*',
  sticker: 'image/*',
  video: 'video/*',
  audio: 'audio/*',
  document: 'application/octet-stream',
};

const elementsSchema = createListSchema(z.object({ title: labelSchema }));

const attachmentSchema = z
  .object({
    type: labelSchema,
    url: urlSchema,
    title: labelSchema,
    payload: createOptionalSchema({
      url: urlSchema,
      story_media_url: urlSchema,
      title: labelSchema,
      sticker_id: z.unknown().optional(),
      coordinates: createOptionalSchema({ lat: latitudeSchema, long: longitudeSchema }),
      elements: elementsSchema,
      product: createOptionalSchema({ elements: elementsSchema }),
    }),
  })
  .transform(({ type, url, title, payload }) => {
    const elements = payload?.product?.elements ?? payload?.elements ?? [];
    return {
      isLink: type === 'fallback',
      contentType: payload?.sticker_id ? 'sticker' : (CONTENT_TYPES.get(type) ?? 'unsupported'),
      url: payload?.url ?? payload?.story_media_url ?? url,
      title: payload?.title || title || joinTexts(elements.map((element) => element.title)),
      coordinates: payload?.coordinates,
    };
  });

type ParsedAttachment = z.infer<typeof attachmentSchema>;

export const messageContentShape = {
  text: textSchema,
  attachments: createListSchema(attachmentSchema),
  reply_to: createOptionalSchema({ mid: externalIdSchema.optional(), story: createOptionalSchema({ url: urlSchema }) }),
};

function createLink(url: string | undefined, title = ''): { linkPreview?: LinkPreview } {
  return url ? { linkPreview: { url, title: title || new URL(url).hostname, image: null } } : {};
}

function listMedia(attachments: ParsedAttachment[]): InboundMedia[] {
  // A sticker may be listed twice, as `sticker` and as `image`.
  const mediaByUrl = new Map<string, InboundMedia>();
  for (const { contentType, url } of attachments.slice(0, MAX_MEDIA_COUNT)) {
    const mime = MEDIA_MIME_TYPES[contentType];
    if (!mime || !url) continue;
    const fileName = contentType === 'document' ? labelSchema.parse(unescape(basename(new URL(url).pathname))) : '';
    mediaByUrl.set(url, { source: url, mime, fileName: fileName || null });
  }
  return [...mediaByUrl.values()];
}

export function parseMessengerContent(message: z.infer<z.ZodObject<typeof messageContentShape>>): InboundContent {
  const { text, reply_to: replyTo } = message;
  // A link that the customer typed is repeated as an attachment.
  const attachments = message.attachments.filter(({ isLink }) => !isLink || !text);
  const media = listMedia(attachments);
  const attachment = attachments.find(({ url }) => url && url === media[0]?.source) ?? attachments[0];
  if (replyTo?.story) return { contentType: 'story', text, media, ...createLink(replyTo.story.url) };
  if (!attachment) return createTextContent(text);

  const { contentType, url, title, coordinates } = attachment;
  if (contentType === 'story' || contentType === 'share') {
    return { contentType, text: text || (url ? '' : title), ...createLink(url, title) };
  }
  if (contentType !== 'location') return { contentType, text, media };
  if (!coordinates) return { contentType: 'unsupported', text };
  return {
    contentType,
    text,
    location: { latitude: coordinates.lat, longitude: coordinates.long, label: title || null },
  };
}
